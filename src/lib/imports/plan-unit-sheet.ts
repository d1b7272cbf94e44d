import { INPUT_LIMITS } from '@contract/input-limits';
import type { Saved } from '@contract/records/table';
import { countModels, fitProgress, type Progress, startingProgress } from '@contract/records/unit-progress';
import type { Currency, Status } from '@contract/vocabulary';

import { STATUS_LABELS } from '@/constants/labels';
import { unitKey } from '@/lib/armies/stock';
import type { UnitCatalogue } from '@/lib/catalogue/catalogue';
import { dayLabel } from '@/lib/dates/labels';
import { groupBy } from '@/lib/lists/group-by';
import { memoise } from '@/lib/lists/memoise';
import type { UnitMatcher } from '@/lib/matching/match-unit';
import { formatAmount } from '@/lib/money/format-money';
import type { ColumnChoice } from '@/lib/sheets/guess-columns';
import {
  type Conventions,
  findConventions,
  type Question,
  type StageWord,
  stageWordsOf,
} from '@/lib/sheets/questions';
import type { Sheet } from '@/lib/sheets/sheet';
import { stageKey } from '@/lib/sheets/stage-words';
import { currencyNamed, readDetails } from '@/lib/sheets/unit-details';
import { readUnitRows, type UnitRow } from '@/lib/sheets/unit-rows';
import { type RowSize, separateStages, sizeOf } from '@/lib/sheets/unit-size';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

import {
  describeIdentity,
  entryOf,
  identify,
  type ImportedUnit,
  ownPick,
  type PlannedRow,
  type Picks,
} from './plan';

export interface SheetChoices {
  picks: Picks;
  columns: ColumnChoice;
  answers: Partial<Conventions>;
  /** By `StageWord.key`. */
  stages: ReadonlyMap<string, Status>;
}

export interface Collector {
  units: readonly Saved<'ownedUnit'>[];
  currency: Currency;
  hasNicknames: boolean;
}

export interface UnitSheetRow extends PlannedRow {
  models: number;
  /** Null while its stage word is not understood. */
  status: Status | null;
  unit: ImportedUnit | null;
}

export interface UnitSheetPlan {
  /** Ticked as they are by default. */
  rows: UnitSheetRow[];
  questions: Question[];
  stageWords: StageWord[];
  /** The questions and stage words that the import waits for. */
  unanswered: number;
}

interface Reader {
  catalogue: UnitCatalogue;
  conventions: Conventions;
  collector: Collector;
  picks: Picks;
  statusOf(word: string): Status | null;
  labelOfDay(day: string): string;
}

function progressOf(
  { counts }: UnitRow,
  status: Status,
  models: number,
  { stageCounting }: Conventions,
): Progress | null {
  if (counts.models === 0 || (counts.quantity === 0 && !counts.models))
    return startingProgress('wishlist', models);
  if (!counts.stages || status === 'wishlist') return startingProgress(status, models);
  const stages = separateStages(counts.stages, stageCounting, models);
  return countModels(stages) > models ? null : fitProgress({ status, stages, finishes: [] }, models);
}

function faultOf({ quantity, models }: RowSize, progress: Progress | null): string | null {
  if (models > INPUT_LIMITS.models) return `A row holds at most ${formatCount(INPUT_LIMITS.models)} models`;
  if (quantity > INPUT_LIMITS.quantity) return `A row holds at most ${INPUT_LIMITS.quantity} copies`;
  return progress ? null : `Its stages add up to more than its ${counted(models, 'model')}`;
}

function planRow(row: UnitRow, index: number, reader: Reader): UnitSheetRow {
  const { catalogue, conventions, collector } = reader;
  const entry = entryOf(row.name, row.system, row.faction);
  const pick =
    reader.picks.get(entry.key) ?? (row.isOwn && row.faction ? ownPick(row.faction, row.role) : undefined);
  const datasheet = identify(entry, row.match, pick, catalogue);
  const listed = catalogue.unit(datasheet?.catalogUnitId ?? null);
  const size = sizeOf(row.counts, listed, conventions.quantityMeaning, conventions.stageCounting);
  const stated = row.cell('status') ? reader.statusOf(row.cell('status')) : 'unbuilt';
  const progress = progressOf(row, stated ?? 'unbuilt', size.models, conventions);
  const status = stated && (progress?.status ?? stated);
  const sizeFacts = joinFacts(
    size.quantity > 1 && counted(size.quantity, 'unit'),
    counted(size.models, 'model'),
    status && STATUS_LABELS[status],
  );
  const shown = {
    index,
    name: row.written || `Row ${row.number}`,
    models: size.models,
    status,
    uses: size.quantity,
  };
  const skipped = { guessed: false, ticked: null, unit: null, ...shown };

  const fault = row.fault ?? faultOf(size, progress);
  if (fault) return { ...skipped, state: 'faulty', facts: `Row ${row.number}`, notes: [fault] };
  if (!datasheet)
    return { ...skipped, state: 'unknown', facts: joinFacts(row.faction?.name, sizeFacts), notes: [], entry };

  const { fields, warnings } = readDetails(row, conventions, collector.currency);
  const {
    pricePaid = null,
    currency = collector.currency,
    acquiredOn,
    location,
    customName,
    finishes,
  } = fields;
  const dated = progress && finishes ? fitProgress({ ...progress, finishes }, size.models) : progress;
  const losesNickname = Boolean(customName) && !collector.hasNicknames;
  return {
    entry,
    ...shown,
    state: 'new',
    ticked: true,
    guessed: !pick && Boolean(row.match?.guessed),
    facts: joinFacts(
      describeIdentity(entry, datasheet),
      sizeFacts,
      location,
      pricePaid !== null && formatAmount(pricePaid, currency),
      acquiredOn && reader.labelOfDay(acquiredOn),
    ),
    notes: losesNickname
      ? [...warnings, 'Its custom name is left out, as those are part of the Hero plan']
      : warnings,
    // Spreading this many objects took a fifth of a large sheet's time.
    unit: Object.assign({}, datasheet, losesNickname ? { ...fields, customName: undefined } : fields, {
      ...size,
      ...dated,
    }),
  };
}

/** Each row that the user holds accounts for one row of the sheet, so a sheet that has grown adds only its new rows. */
function flagDuplicates(rows: readonly UnitSheetRow[], units: Collector['units']): UnitSheetRow[] {
  const keyOf = (unit: ImportedUnit): string => `${unit.status === 'wishlist'} ${unitKey(unit)}`;
  const held = groupBy(units, keyOf);
  return rows.map((row) =>
    row.unit && held.get(keyOf(row.unit))?.pop()
      ? {
          ...row,
          state: 'duplicate',
          ticked: false,
          notes: ['You have this. Tick it to add another.', ...row.notes],
        }
      : row,
  );
}

function currencyInHeaders({ headers }: Sheet, columns: ColumnChoice, usual: Currency): Currency {
  const priceHeaders = headers.filter(
    (_, index) => columns[index] === 'pricePaid' || columns[index] === 'listPrice',
  );
  const signs = priceHeaders.flatMap((header) => header.split(/[\s()[\]_]+/).filter(Boolean));
  return signs.flatMap((sign) => currencyNamed(sign, usual) ?? [])[0] ?? usual;
}

export function planUnitSheet(
  sheet: Sheet,
  matcher: UnitMatcher,
  collector: Collector,
  choices: SheetChoices,
): UnitSheetPlan {
  const { columns, answers, picks } = choices;
  const unitRows = readUnitRows(sheet, columns, matcher);
  const { conventions, questions } = findConventions(unitRows);
  const stageWords = stageWordsOf(unitRows, choices.stages);
  const statuses = new Map(stageWords.map(({ key, status }) => [key, status]));
  const reader: Reader = {
    catalogue: matcher,
    conventions: {
      ...conventions,
      ...Object.fromEntries(questions.map(({ topic }) => [topic, answers[topic] ?? conventions[topic]])),
    },
    collector: { ...collector, currency: currencyInHeaders(sheet, columns, collector.currency) },
    picks,
    statusOf: memoise((word: string) => statuses.get(stageKey(word)) ?? null, String),
    labelOfDay: memoise(dayLabel, String),
  };
  return {
    rows: flagDuplicates(
      unitRows.map((row, index) => planRow(row, index, reader)),
      collector.units,
    ),
    questions,
    stageWords,
    unanswered:
      questions.filter(({ topic }) => !answers[topic]).length +
      stageWords.filter(({ status }) => !status).length,
  };
}

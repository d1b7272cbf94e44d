import { UnreadableFileError } from '@/lib/files/unreadable';
import { paintMatcherPart } from '@/lib/matching/match-paint';
import type { UnitMatcher } from '@/lib/matching/match-unit';
import type { Roster } from '@/lib/rosters/roster';
import { guessTarget } from '@/lib/sheets/columns';
import { guessColumns, hasNameColumn } from '@/lib/sheets/guess-columns';
import type { Sheet } from '@/lib/sheets/sheet';

import { openImport } from './open-import';
import { type ImportedPaint, planPaintSheet } from './plan-paint-sheet';
import { planRoster, suggestedName } from './plan-roster';
import { planUnitSheet } from './plan-unit-sheet';
import type { Reading } from './read-import';

interface UnitSummary {
  name: string;
  models: number | null;
  points: number | null;
  catalogUnitId: string | null;
  status?: string | null;
  /** Cells that could not be read. */
  notes?: string[];
}

/** What the preview first shows someone with an empty collection. */
export interface Summary extends Pick<Roster, 'faction' | 'name' | 'points'> {
  format: Roster['format'] | 'sheet' | 'backup';
  system: Roster['system'] | null;
  units: UnitSummary[];
  /** What the preview would ask before importing. */
  questions?: string[];
  paints?: ImportedPaint[];
  records?: number;
}

const NOTHING_STATED = { system: null, faction: null, name: null, points: null, units: [] };

function summariseRoster(roster: Roster, matcher: UnitMatcher): Summary {
  const { format, system, faction, name, points } = roster;
  const { rows } = planRoster(
    roster,
    matcher,
    { units: [], armies: [] },
    { picks: new Map(), armyName: suggestedName(roster), joinAs: 'wishlist' },
  );
  const units = rows.map(({ source, unit }) => ({
    name: source.name,
    models: unit?.models ?? source.models,
    points: source.points,
    catalogUnitId: unit?.catalogUnitId ?? null,
  }));
  return { format, system, faction, name, points, units };
}

async function summariseSheet(sheet: Sheet, matcher: UnitMatcher): Promise<Summary> {
  const target = guessTarget(sheet.headers);
  const columns = guessColumns(sheet, target, matcher);
  if (!hasNameColumn({ target, columns })) {
    throw new UnreadableFileError(
      'No column is headed “Unit” or “Paint”. Head one so, or choose it in the preview.',
    );
  }
  if (target === 'paints') {
    const rows = planPaintSheet(sheet, await paintMatcherPart.load(), [], columns);
    return { format: 'sheet', ...NOTHING_STATED, paints: rows.map(({ paint }) => paint) };
  }

  const collector = { units: [], currency: 'USD', hasNicknames: true } as const;
  const plan = planUnitSheet(sheet, matcher, collector, {
    picks: new Map(),
    columns,
    answers: {},
    stages: new Map(),
  });
  const questions = [
    ...plan.questions.map(({ text }) => text),
    ...plan.stageWords.flatMap(({ word, status }) => (status ? [] : `Which stage is “${word}”?`)),
  ];
  const units = plan.rows.map(({ name, models, status, state, notes, unit }) => ({
    name,
    models: state === 'faulty' ? null : models,
    points: null,
    catalogUnitId: unit?.catalogUnitId ?? null,
    status,
    ...(unit?.pricePaid !== undefined && { pricePaid: unit.pricePaid, currency: unit.currency }),
    ...(unit?.acquiredOn && { acquiredOn: unit.acquiredOn }),
    ...(notes.length > 0 && { notes }),
  }));
  return { format: 'sheet', ...NOTHING_STATED, units, ...(questions.length > 0 && { questions }) };
}

export async function summarise(reading: Reading): Promise<Summary> {
  const opened = await openImport(reading);
  if (opened.kind === 'backup')
    return { format: 'backup', ...NOTHING_STATED, records: opened.backup.records.length };
  return opened.kind === 'roster'
    ? summariseRoster(opened.roster, opened.matcher)
    : summariseSheet(opened.sheets[0], opened.matcher);
}

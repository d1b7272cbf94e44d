import { countModels } from '@contract/records/unit-progress';
import { STAGES, type Status } from '@contract/vocabulary';

import { dayLabel } from '@/lib/dates/labels';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import { type DecimalMark, parseAmount } from '@/lib/money/parse-amount';

import { type DateOrder, dateOrderOf, decimalMarkOf, readDay } from './cell-values';
import type { Column } from './columns';
import { guessStatus, stageKey } from './stage-words';
import type { UnitRow } from './unit-rows';
import type { QuantityMeaning, StageCounting } from './unit-size';

/** How a sheet writes things. Its own cells settle each where they can, and otherwise the user is asked. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  quantityMeaning: QuantityMeaning;
  stageCounting: StageCounting;
}

export interface Question {
  topic: keyof Conventions;
  text: string;
  options: { label: string; answer: Partial<Conventions> }[];
}

export interface StageWord {
  key: string;
  word: string;
  rows: number;
  /** Null until the user says. */
  status: Status | null;
}

type Finding = Partial<Conventions> | Question;

function valuesOf(rows: readonly UnitRow[], ...columns: Column[]): string[] {
  return [...new Set(rows.flatMap(({ cell }) => columns.map(cell)))].filter(Boolean);
}

function findDateOrder(rows: readonly UnitRow[]): Finding {
  const cells = valuesOf(rows, 'acquiredOn');
  const dateOrder = dateOrderOf(cells);
  if (dateOrder) return { dateOrder };
  const open = cells.find((cell) => readDay(cell, 'day-first') !== readDay(cell, 'month-first'));
  if (!open) return {};
  const option = (order: DateOrder, otherwise: string): Question['options'][number] => {
    const day = readDay(open, order);
    return { label: day ? dayLabel(day) : otherwise, answer: { dateOrder: order } };
  };
  return {
    topic: 'dateOrder',
    text: `Which date is “${open}”?`,
    options: [option('day-first', 'Day first'), option('month-first', 'Month first')],
  };
}

function findDecimalMark(rows: readonly UnitRow[]): Finding {
  const cells = valuesOf(rows, 'pricePaid', 'listPrice');
  const decimalMark = decimalMarkOf(cells);
  if (decimalMark) return { decimalMark };
  const open = cells.find((cell) => {
    const parsed = parseAmount(cell, 'USD');
    return !parsed.ok && parsed.ambiguous;
  });
  if (!open) return {};
  const [mark, other]: DecimalMark[] = open.includes(',') ? [',', '.'] : ['.', ','];
  return {
    topic: 'decimalMark',
    text: `In the price “${open}”, what does the ${mark === ',' ? 'comma' : 'full stop'} mark?`,
    options: [
      { label: 'Thousands', answer: { decimalMark: other } },
      { label: 'Decimals', answer: { decimalMark: mark } },
    ],
  };
}

/** Quantity counts models, unless most squads would then be too small to field. */
function findQuantityMeaning(rows: readonly UnitRow[]): Finding {
  const squads = rows.filter(
    ({ counts, match }) =>
      counts.quantity && !counts.models && !counts.inName && (match?.unit.minModels ?? 1) > 1,
  );
  const short = squads.filter(({ counts, match }) => (counts.quantity ?? 0) < (match?.unit.minModels ?? 0));
  if (short.length * 2 <= squads.length) return {};
  return {
    topic: 'quantityMeaning',
    text: `“${short[0].written}” has a quantity of ${short[0].counts.quantity}. What does that count?`,
    options: [
      { label: 'Whole units', answer: { quantityMeaning: 'units' } },
      { label: 'Single models', answer: { quantityMeaning: 'models' } },
    ],
  };
}

function findStageCounting(rows: readonly UnitRow[]): Finding {
  const spread = rows.flatMap(({ written, counts: { stages, models, quantity, inName }, cell }) => {
    const started = stages
      ? STAGES.slice(1)
          .map((stage) => stages[stage])
          .filter((count) => count > 0)
      : [];
    if (!stages || started.length < 2 || started.includes(Infinity)) return [];
    const total = models ?? (quantity ? quantity * (inName ?? 1) : inName);
    return {
      written,
      isRunning: total !== null && countModels(stages) > total,
      isSeparate: Boolean(cell('unbuilt')) || started.some((count, index) => count > started[index - 1]),
    };
  });
  if (spread.some(({ isRunning }) => isRunning)) return { stageCounting: 'running' };
  const skipsBuilt = rows.some(
    ({ counts: { stages }, cell }) => cell('built') && stages && stages.finished > stages.built,
  );
  if (spread.length === 0 || skipsBuilt || spread.some(({ isSeparate }) => isSeparate))
    return { stageCounting: 'separate' };
  return {
    topic: 'stageCounting',
    text: `“${spread[0].written}” has models under several stages. Is a painted model also counted as built?`,
    options: [
      { label: 'Yes, under each', answer: { stageCounting: 'running' } },
      { label: 'No, only once', answer: { stageCounting: 'separate' } },
    ],
  };
}

/** What the preview shows while a question is open. The import waits for the answer. */
const PROVISIONAL: Conventions = {
  dateOrder: 'day-first',
  decimalMark: '.',
  quantityMeaning: 'models',
  stageCounting: 'running',
};

export function findConventions(rows: readonly UnitRow[]): {
  conventions: Conventions;
  questions: Question[];
} {
  const conventions = { ...PROVISIONAL };
  const questions: Question[] = [];
  for (const find of [findQuantityMeaning, findStageCounting, findDateOrder, findDecimalMark]) {
    const finding = find(rows);
    if ('topic' in finding) questions.push(finding);
    else Object.assign(conventions, finding);
  }
  return { conventions, questions };
}

/** Each word of the status column, with the user's correction or else our guess. */
export function stageWordsOf(
  rows: readonly UnitRow[],
  corrections: ReadonlyMap<string, Status>,
): StageWord[] {
  const spellings = groupBy(rows, ({ cell }) => cell('status'));
  spellings.delete('');
  return [...groupBy(spellings, ([word]) => stageKey(word))].map(([key, alike]) => ({
    key,
    word: alike[0][0],
    rows: sumBy(alike, ([, holders]) => holders.length),
    status: corrections.get(key) ?? guessStatus(alike[0][0]),
  }));
}

import { countModels, NO_MODELS } from '@contract/records/unit-progress';
import { type StageCounts, STAGES } from '@contract/vocabulary';

import type { CatalogUnit } from '@/data/types';
import { copiesOf } from '@/lib/catalogue/unit-fields';

export type QuantityMeaning = 'models' | 'units';
/** In `running` counts a painted model is also counted as built. */
export type StageCounting = 'separate' | 'running';

/** The numbers that a row gives; null where it gives none. */
export interface RowCounts {
  inName: number | null;
  quantity: number | null;
  copies: number | null;
  models: number | null;
  /** A tick is Infinity: all of the row's models. */
  stages: StageCounts | null;
}

export interface RowSize {
  quantity: number;
  models: number;
}

const COUNT_IN_NAME = [
  /\(((?:x ?)?\d{1,3}x?(?: ?\+ ?x?\d{1,3}x?)*)(?: (?:models?|man|men))?\)$/i,
  /^(\d{1,3})(?: ?[x×])? /i,
  / [x×] ?(\d{1,3})$/i,
];
const LIST_MARK = /^([-•*]|\d+[.)]) /;

/** "Clanrats (5)", "5x Clanrats", "- 5 Clanrats", "Clanrats x5" and "Reclusians + Memorians (x3 + x2)" all hold five. */
export function splitCount(cell: string): { name: string; count: number | null } {
  const written = cell.replace(LIST_MARK, '');
  const pattern = COUNT_IN_NAME.find((candidate) => candidate.test(written));
  const parts = pattern?.exec(written)?.[1].match(/\d+/g);
  if (!pattern || !parts) return { name: written, count: null };
  return {
    name: written.replace(pattern, '').trim() || written,
    count: parts.reduce((sum, part) => sum + Number(part), 0) || null,
  };
}

export function separateStages(stages: StageCounts, counting: StageCounting, models: number): StageCounts {
  const separate = { ...NO_MODELS };
  let further = 0;
  for (const stage of [...STAGES].reverse()) {
    const isRunning = stages[stage] === Infinity || (counting === 'running' && stage !== 'unbuilt');
    const count = stages[stage] === Infinity ? models : stages[stage];
    separate[stage] = isRunning ? Math.max(0, count - further) : count;
    further += separate[stage];
  }
  return separate;
}

export function sizeOf(
  counts: RowCounts,
  unit: CatalogUnit | undefined,
  meaning: QuantityMeaning,
  counting: StageCounting,
): RowSize {
  const { inName, quantity, copies, stages } = counts;
  const smallest = unit?.minModels ?? 1;
  const sized = (models: number, stated: number | null): RowSize => ({
    models,
    quantity: stated || (unit ? copiesOf(unit, models) : 1),
  });

  if (counts.models) {
    // Beside a count of models, some trackers' quantity is copies and others' is the unit's size.
    const countsCopies = quantity && quantity < counts.models && quantity * smallest <= counts.models;
    return sized(counts.models, copies ?? (countsCopies ? quantity : null));
  }
  const whole = copies || quantity || 1;
  if (inName) return sized(whole * inName, whole > 1 ? whole : null);
  if (quantity && meaning === 'models') return sized(quantity, copies);
  const staged = stages && !quantity ? countModels(separateStages(stages, counting, 0)) : 0;
  return staged ? sized(staged, copies) : sized(whole * smallest, whole);
}

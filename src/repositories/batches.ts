import { type StageCounts, STAGES } from '@contract/vocabulary';

import type { Draft } from '@/db/draft';
import { nextStatus } from '@/lib/collection/moves';

import { draftMove } from './units';

/** How many models go on from each stage to the next. */
export type Advances = Partial<StageCounts>;

/** Takes the models from the units in order, and passes over units that are gone. No model moves twice. */
export function draftAdvances(
  draft: Draft,
  unitIds: readonly string[],
  advances: Advances,
  day: string,
): void {
  for (const from of [...STAGES].reverse()) {
    const to = nextStatus(from);
    let left = advances[from] ?? 0;
    for (const id of unitIds) {
      if (!to || left === 0) break;
      const count = Math.min(left, draft.get('ownedUnit', id)?.stages[from] ?? 0);
      if (count > 0) draftMove(draft, id, { from, to, count }, day);
      left -= count;
    }
  }
}

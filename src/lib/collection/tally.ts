import { countModels, sumStages } from '@contract/records/unit-progress';
import type { StageCounts } from '@contract/vocabulary';

import { sumBy } from '@/lib/lists/sum-by';
import { formatCount, joinFacts } from '@/lib/text/counted';

import { isOwned, type ShownUnit, sizeFacts } from './shown-unit';

/** What some units add up to. The wishlist is in `wishlisted` alone. */
export interface Tally {
  quantity: number;
  models: number;
  stages: StageCounts;
  wishlisted: number;
}

export function tallyOf(units: readonly Pick<ShownUnit, 'status' | 'quantity' | 'stages'>[]): Tally {
  const stages = sumStages(units);
  return {
    quantity: sumBy(units, (unit) => (isOwned(unit) ? unit.quantity : 0)),
    models: countModels(stages),
    stages,
    wishlisted: sumBy(units, (unit) => (isOwned(unit) ? 0 : unit.quantity)),
  };
}

export function tallyFacts(tally: Tally): string {
  const { quantity, wishlisted } = tally;
  return joinFacts(
    (quantity > 0 || wishlisted === 0) && sizeFacts(tally),
    wishlisted > 0 && `${formatCount(wishlisted)} wishlisted`,
  );
}

/** Rounded, but never up to 100 or down to 0 while there is something on both sides. */
export function percentFinished({ models, stages: { finished } }: Pick<Tally, 'models' | 'stages'>): number {
  if (finished === 0) return 0;
  return finished === models ? 100 : Math.min(99, Math.max(1, Math.round((finished / models) * 100)));
}

/** Summed quantity, the wishlist included, as the plan's limit counts it. */
export function countCopies(units: readonly Pick<ShownUnit, 'quantity'>[]): number {
  return sumBy(units, ({ quantity }) => quantity);
}

/** The size of a list, wishlist rows and all. */
export function listFacts(units: readonly Pick<ShownUnit, 'quantity' | 'models'>[]): string {
  return sizeFacts({ quantity: countCopies(units), models: sumBy(units, ({ models }) => models) });
}

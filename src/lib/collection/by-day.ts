import { totalsBy } from '@/lib/lists/totals-by';

import { isOwned, type OwnedUnit } from './shown-unit';

/** What happened "long ago" counts on no day. */
export function totalsByDay(
  amounts: readonly (readonly [day: string | null, amount: number])[],
): Map<string, number> {
  return totalsBy(amounts.filter((dated): dated is [string, number] => Boolean(dated[0])));
}

export function finishedByDay(units: readonly Pick<OwnedUnit, 'finishes'>[]): Map<string, number> {
  return totalsByDay(units.flatMap(({ finishes }) => finishes).map(({ date, models }) => [date, models]));
}

export function boughtByDay(units: readonly OwnedUnit[]): Map<string, number> {
  return totalsByDay(units.filter(isOwned).map(({ acquiredOn, models }) => [acquiredOn, models]));
}

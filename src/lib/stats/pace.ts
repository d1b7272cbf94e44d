import { daysInYear, monthsInYear } from 'date-fns/constants';

import { finishedByDay } from '@/lib/collection/by-day';
import { isOwned, type OwnedUnit } from '@/lib/collection/shown-unit';
import { monthOf } from '@/lib/dates/days';
import { shiftMonth } from '@/lib/dates/months';
import { shiftDay } from '@/lib/dates/wall-clock';
import { sumBy } from '@/lib/lists/sum-by';
import { totalsBy } from '@/lib/lists/totals-by';
import { counted } from '@/lib/text/counted';

export const PACE_MONTHS = 3;
const FURTHEST_MONTHS = 100 * monthsInYear;

/** Amounts by YYYY-MM-DD or by YYYY-MM. */
export type Totals = ReadonlyMap<string, number>;

export function byMonth(byDay: Totals): Totals {
  return totalsBy(Array.from(byDay, ([day, amount]) => [monthOf(day), amount]));
}

export function countUnfinished(units: readonly OwnedUnit[]): number {
  return sumBy(units, (unit) => (isOwned(unit) ? unit.models - unit.stages.finished : 0));
}

/** The monthly average of the three months that end today: on 15 April, of 16 January to 15 April. */
export function recentPace(byDay: Totals, today: string): number {
  // Only compared, so it may be a day that its month lacks, such as 31 February.
  const before = shiftMonth(monthOf(today), -PACE_MONTHS) + today.slice(7);
  return sumBy(byDay, ([day, amount]) => (day > before && day <= today ? amount : 0)) / PACE_MONTHS;
}

export interface Prediction {
  unfinished: number;
  perMonth: number;
  /** Null when nothing was finished lately, which is not enough data. */
  months: number | null;
  /** Null also when it is over a century away. */
  day: string | null;
}

export function predictBacklog(units: readonly OwnedUnit[], today: string): Prediction {
  const unfinished = countUnfinished(units);
  const perMonth = recentPace(finishedByDay(units), today);
  if (perMonth === 0) return { unfinished, perMonth, months: null, day: null };
  const months = unfinished / perMonth;
  const days = Math.ceil((months * daysInYear) / monthsInYear);
  return { unfinished, perMonth, months, day: months > FURTHEST_MONTHS ? null : shiftDay(today, days) };
}

/** The backlog at the end of each month, worked back from today's. Models finished long ago were never in it. */
export function backlogAtEndOf(units: readonly OwnedUnit[], months: readonly string[]): number[] {
  const changes = totalsBy(
    units.filter(isOwned).flatMap((unit): [string, number][] => {
      const joined = monthOf(unit.acquiredOn ?? '');
      // A finish dated before the unit was acquired leaves the backlog as it joins it.
      const left = (date: string | null): string => (date && date > joined ? monthOf(date) : joined);
      return [
        [joined, unit.models],
        ...unit.finishes.map(({ date, models }): [string, number] => [left(date), -models]),
      ];
    }),
  );
  return months.map((month) => sumBy(changes, ([when, change]) => (when <= month ? change : 0)));
}

/** "Under a month", "4.5 months", "38 months". */
export function describeMonths(months: number): string {
  if (months < 1) return 'Under a month';
  return counted(months < 10 ? Math.round(months * 10) / 10 : Math.round(months), 'month');
}

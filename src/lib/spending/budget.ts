import { minorIn } from '@contract/money';
import type { Fields } from '@contract/records/table';
import type { Currency } from '@contract/vocabulary';

import { monthOf } from '@/lib/dates/days';
import { lastDayOf } from '@/lib/dates/months';
import { daysBetween } from '@/lib/dates/wall-clock';
import { formatMinor } from '@/lib/money/format-money';

import { type LedgerLine, spentByMonth } from './ledger';

const CLOSE_FROM = 0.8;

/** How one month stands against its goal, in minor units of the user's currency. Its id is its month. */
export interface Budget {
  id: string;
  goal: Fields<'budgetGoal'>;
  currency: Currency;
  limit: number;
  spent: number;
  /** Below zero when the month is over its budget. */
  left: number;
  standing: 'within' | 'close' | 'over';
}

function standingOf(spent: number, limit: number): Budget['standing'] {
  if (spent > limit) return 'over';
  return spent > limit * CLOSE_FROM ? 'close' : 'within';
}

/** By month. `lines` must be in `currency`. */
export function budgetsOf(
  goals: readonly Fields<'budgetGoal'>[],
  lines: readonly LedgerLine[],
  currency: Currency,
): Map<string, Budget> {
  const months = spentByMonth(lines);
  return new Map(
    goals.map((goal) => {
      const limit = minorIn(currency, goal.limit, goal.currency);
      const spent = months.get(goal.month) ?? 0;
      const standing = standingOf(spent, limit);
      return [goal.month, { id: goal.month, goal, currency, limit, spent, left: limit - spent, standing }];
    }),
  );
}

/** Today is one of them. */
export function daysLeftInMonth(today: string): number {
  return daysBetween(today, lastDayOf(monthOf(today))) + 1;
}

/** "$12.50 left" or "$3.00 over". */
export function describeLeft({ left, currency }: Budget): string {
  return `${formatMinor(Math.abs(left), currency)} ${left < 0 ? 'over' : 'left'}`;
}

/** "$87.50 of $100.00". */
export function describeSpent({ spent, limit, currency }: Budget): string {
  return `${formatMinor(spent, currency)} of ${formatMinor(limit, currency)}`;
}

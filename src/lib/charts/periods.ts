import { countMonths, earliestMonth, monthsUpTo } from '@/lib/dates/months';

const FEWEST_MONTHS = 6;

export const PERIODS = [
  { value: FEWEST_MONTHS, label: '6 months' },
  { value: 12, label: '1 year' },
  { value: 60, label: '5 years' },
] as const;
export type Period = (typeof PERIODS)[number]['value'];

/** A period's months, up to this one. It starts no earlier than the first month with anything in it, but shows six. */
export function monthsIn(period: Period, thisMonth: string, recorded: Iterable<string>): string[] {
  const sinceFirst = countMonths(earliestMonth(recorded, thisMonth), thisMonth);
  return monthsUpTo(thisMonth, Math.min(period, Math.max(FEWEST_MONTHS, sinceFirst)));
}

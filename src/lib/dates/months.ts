import { shiftDay } from './wall-clock';

// Months are YYYY-MM, on the user's own calendar, so no time zone comes into them.

/** Counted from a January. */
export function monthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** How many months there are from one to another, with both counted. */
export function countMonths(first: string, last: string): number {
  return monthIndex(last) - monthIndex(first) + 1;
}

/** So many months in a row, oldest first. */
export function monthsUpTo(last: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftMonth(last, index + 1 - count));
}

export function lastDayOf(month: string): string {
  return shiftDay(`${shiftMonth(month, 1)}-01`, -1);
}

export function daysOf(month: string): string[] {
  const length = Number(lastDayOf(month).slice(8));
  return Array.from({ length }, (_, index) => shiftDay(`${month}-01`, index));
}

/** The earliest of some months, and never later than `latest`. */
export function earliestMonth(months: Iterable<string>, latest: string): string {
  return [...months].reduce((earliest, month) => (month < earliest ? month : earliest), latest);
}

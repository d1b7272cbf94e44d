import { millisecondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import type { DecimalMark } from '@/lib/money/parse-amount';
import { foldName } from '@/lib/search/fold-name';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS = [
  'jan',
  'fe[bv]',
  'mar|mrz',
  'a[pv]r',
  'ma[yi]',
  'jun|juin',
  'jul|juil',
  'aug|aou',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]',
].map((start) => new RegExp(`(?:^|[^a-z])(?:${start})`));
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** What people and programs write in a cell that has no value. */
export function isBlank(cell: string): boolean {
  return /^([-–—?]*|#?n\/?a|null|none|nan|\\n)$/i.test(cell);
}

export function readTick(cell: string): boolean | null {
  if (/^(y|yes|true|x|✓|✔\uFE0F?|✅|☑|oui|vrai|ja|wahr)$/i.test(cell)) return true;
  return /^(n|no|false|✗|❌|☐|non|faux|nein|falsch)$/i.test(cell) ? false : null;
}

/** "10", "10.0", "x10" or "10 models". "1.000" could be one or a thousand, and so is neither. */
export function readCount(cell: string): number | null {
  const count = /^'?[x×+]? ?(\d{1,9})(?:[.,]0{1,2})? ?(?:[x×]|models?|minis?|pcs)?$/i.exec(
    cell.normalize('NFKC'),
  );
  return count && Number(count[1]);
}

/** A stage's cell that is not a plain count or tick: "4/10", "Done", "100%" or "WIP". */
export function readShare(cell: string): number | 'all' | 'some' | null {
  if (/^(all|done|completed?|finished|100 ?%)$/i.test(cell)) return 'all';
  if (/^(0 ?%|not yet|not started|to ?do)$/i.test(cell)) return 0;
  if (/^(\d\d? ?%|wip|started|in progress|some|half|part(ly|ial|ially)?)$/i.test(cell)) return 'some';
  const fraction = /^(\d{1,4}) ?(?:\/|of) ?\d{1,4}$/i.exec(cell);
  return fraction && Number(fraction[1]);
}

/** The mark that a column's other amounts use, which settles one such as "1,250". */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | undefined {
  const [point, comma] = [/\.\d\d?(?!\d)/, /,\d\d?(?!\d)/].map((decimals) =>
    cells.some((cell) => decimals.test(cell)),
  );
  if (point === comma) return undefined;
  return point ? '.' : ',';
}

function dayFrom(writtenYear: number, month: number, day: number): string | null {
  const year = writtenYear < 100 ? writtenYear + (writtenYear < 70 ? 2000 : 1900) : writtenYear;
  if (year < 1900 || year > 2200 || !isExists(year, month - 1, day)) return null;
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

/** A day as YYYY-MM-DD. `order` matters only where the cell leaves it open, as "01/02/2026" does. */
export function readDay(cell: string, order: DateOrder): string | null {
  if (/^\d{5}([.,]\d+)?$/.test(cell))
    return new Date(SPREADSHEET_EPOCH + parseInt(cell, 10) * millisecondsInDay).toISOString().slice(0, 10);
  const date = cell.replace(/[T ]\d\d?:\d\d.*/i, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = (date.match(/\d+/g) ?? []).map(Number);
  const [first, second, third] = numbers;
  if (numbers.length === 2) {
    const folded = foldName(date);
    const month = MONTHS.findIndex((name) => name.test(folded)) + 1;
    return first > 31 ? dayFrom(first, month, second) : dayFrom(second, month, first);
  }
  if (numbers.length !== 3) return null;
  if (first > 31) return dayFrom(first, second, third);
  // Nobody who writes the month first separates with full stops.
  return order === 'day-first' || date.includes('.')
    ? dayFrom(third, second, first)
    : dayFrom(third, first, second);
}

/** The order that a column's dates prove, as "25/12/2026" does. */
export function dateOrderOf(cells: readonly string[]): DateOrder | undefined {
  const readings = cells.map((cell) => [readDay(cell, 'day-first'), readDay(cell, 'month-first')]);
  const dayFirst = readings.some(([day, month]) => day && !month);
  const monthFirst = readings.some(([day, month]) => month && !day);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'day-first' : 'month-first';
}

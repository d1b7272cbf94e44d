import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "9 Jan 2027", from YYYY-MM-DD. */
export function dayLabel(day: string): string {
  return format(parseISO(day), 'd MMM yyyy');
}

/** "January 2027", from YYYY-MM. */
export function monthLabel(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

import { TZDateMini } from '@date-fns/tz/date/mini';
import { lightFormat } from 'date-fns/lightFormat';

/** The calendar day, as YYYY-MM-DD, on which a moment falls. A null time zone is the device's. */
export function dayOf(moment: number | string | Date, timeZone: string | null): string {
  const date = new Date(moment);
  return lightFormat(timeZone ? new TZDateMini(date, timeZone) : date, 'yyyy-MM-dd');
}

/** The YYYY-MM of a day. */
export function monthOf(day: string): string {
  return day.slice(0, 7);
}

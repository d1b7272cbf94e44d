import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { memoise } from '@/lib/lists/memoise';

// A null time zone is the device's.

function offsetAt(moment: number, timeZone: string | null): number {
  const date = new Date(moment);
  return timeZone ? tzOffset(timeZone, date) : -date.getTimezoneOffset();
}

/** Makes a reader of local time, as YYYY-MM-DDTHH:mm. Intl is slow, so it is asked once a week of moments. */
export function wallClock(timeZone: string | null): (moment: number) => string {
  const offsetInWeek = memoise((week: number) => offsetAt(week * millisecondsInWeek, timeZone), String);
  return (moment) => {
    const week = Math.floor(moment / millisecondsInWeek);
    const opening = offsetInWeek(week);
    const offset = opening === offsetInWeek(week + 1) ? opening : offsetAt(moment, timeZone);
    return new Date(moment + offset * millisecondsInMinute).toISOString().slice(0, 16);
  };
}

/** The local time of a moment, as HH:mm. */
export function timeOf(moment: string, timeZone: string | null): string {
  return wallClock(timeZone)(Date.parse(moment)).slice(11);
}

/** The moment at which the clocks read HH:mm on a day. */
export function momentAt(day: string, time: string, timeZone: string | null): number {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  const parts = [year, month - 1, date, hours, minutes] as const;
  return (timeZone ? new TZDateMini(...parts, timeZone) : new Date(...parts)).getTime();
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

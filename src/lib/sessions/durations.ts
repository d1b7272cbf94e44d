import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

/** A run longer than this was probably left on, so saving it asks first. */
export const LONG_RUN_MINUTES = 6 * 60;

/** "45 min", "2 h", "1 h 5 min". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "04:07" or "1:04:07", as a running timer reads. */
export function formatElapsed(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / millisecondsInSecond));
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, '0'));
  return (hours > 0 ? [hours, ...rest] : rest).join(':');
}

/** What a timer logs if it stops now: the nearest minute, and at least one. */
export function minutesSince(startedAt: string, now: number): number {
  return Math.max(1, Math.round((now - Date.parse(startedAt)) / millisecondsInMinute));
}

/** "45 min" or "12.5 h", short enough for a tile. */
export function formatHours(minutes: number): string {
  return minutes < 60 ? formatMinutes(minutes) : `${Math.round(minutes / 6) / 10} h`;
}

import { millisecondsInMinute } from 'date-fns/constants';

import type { Fields } from '@contract/records/table';
import { LONGEST_SESSION_MINUTES } from '@contract/records/workbench';

import { daysBetween, momentAt, shiftDay, wallClock } from '@/lib/dates/wall-clock';
import { sumBy } from '@/lib/lists/sum-by';

export type TimedSession = Pick<Fields<'session'>, 'startedAt' | 'minutes'>;

/** Minutes by YYYY-MM-DD. */
export type MinutesBy = ReadonlyMap<string, number>;

function addTo(totals: Map<string, number>, key: string, minutes: number): void {
  if (minutes > 0) totals.set(key, (totals.get(key) ?? 0) + minutes);
}

/** A running timer has no minutes yet, so it counts nowhere. */
export function totalMinutes(sessions: readonly TimedSession[]): number {
  return sumBy(sessions, ({ minutes }) => minutes);
}

/** A session that runs past midnight gives each day its own part. */
export function minutesByDay(sessions: readonly TimedSession[], timeZone: string | null): MinutesBy {
  const clock = wallClock(timeZone);
  const totals = new Map<string, number>();
  for (const session of sessions) {
    const start = Date.parse(session.startedAt);
    const minutes = Math.min(session.minutes, LONGEST_SESSION_MINUTES);
    if (minutes <= 0 || Number.isNaN(start)) continue;
    const lastDay = clock(start + minutes * millisecondsInMinute - 1).slice(0, 10);
    let given = 0;
    for (let day = clock(start).slice(0, 10); day < lastDay; day = shiftDay(day, 1)) {
      const midnight = momentAt(shiftDay(day, 1), '00:00', timeZone);
      const untilMidnight = Math.round((midnight - start) / millisecondsInMinute);
      addTo(totals, day, untilMidnight - given);
      given = untilMidnight;
    }
    addTo(totals, lastDay, minutes - given);
  }
  return totals;
}

/** Both days are included. */
export function minutesBetween(byDay: MinutesBy, firstDay: string, lastDay: string): number {
  return sumBy(byDay, ([day, minutes]) => (day >= firstDay && day <= lastDay ? minutes : 0));
}

/** Days painted in a row. It still stands on a day that has had no session yet. */
export function currentStreak(byDay: MinutesBy, today: string): number {
  const latest = byDay.has(today) ? today : shiftDay(today, -1);
  let days = 0;
  while (byDay.has(shiftDay(latest, -days))) days++;
  return days;
}

export function longestStreak(byDay: MinutesBy): number {
  let longest = 0;
  let streak = 0;
  [...byDay.keys()].sort().forEach((day, index, days) => {
    streak = index > 0 && daysBetween(days[index - 1], day) === 1 ? streak + 1 : 1;
    longest = Math.max(longest, streak);
  });
  return longest;
}

import { monthOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { wallClock } from '@/lib/dates/wall-clock';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';
import { joinFacts } from '@/lib/text/counted';

import type { TimedSession } from './painting-time';

/** Logged sessions, latest first. A running timer is left out. */
export function latestFirst<S extends TimedSession>(sessions: readonly S[]): S[] {
  const logged = sessions.filter(({ minutes }) => minutes > 0);
  return sortBy(logged, ({ startedAt }) => -Date.parse(startedAt));
}

/** The log, by the month in which each session began. */
export function sessionsByMonth<S extends TimedSession>(
  sessions: readonly S[],
  timeZone: string | null,
): Map<string, S[]> {
  const clock = wallClock(timeZone);
  return groupBy(latestFirst(sessions), ({ startedAt }) => monthOf(clock(Date.parse(startedAt))));
}

/** "9 Jan 2027 · 19:30". */
export function startLabel({ startedAt }: TimedSession, timeZone: string | null): string {
  const [day, time] = wallClock(timeZone)(Date.parse(startedAt)).split('T');
  return joinFacts(dayLabel(day), time);
}

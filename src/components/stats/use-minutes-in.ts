import { useRecords, useSettings } from '@/hooks/use-records';
import { type MinutesBy, minutesByDay } from '@/lib/sessions/painting-time';
import { type Scope, sessionsIn } from '@/lib/stats/scope';

/** The painting time on each day that was spent on a scope's units. */
export function useMinutesIn(scope: Scope): MinutesBy {
  const units = useRecords('ownedUnit');
  const projects = useRecords('project');
  const sessions = useRecords('session');
  const { timeZone } = useSettings();
  return minutesByDay(sessionsIn(scope, sessions, { units, projects }), timeZone);
}

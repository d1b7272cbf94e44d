import { type MinutesBy, minutesByDay } from '@/lib/sessions/painting-time';

import { useRecords, useSettings } from './use-records';

/** The user's painting time on each of their calendar days. */
export function useMinutesByDay(): MinutesBy {
  return minutesByDay(useRecords('session'), useSettings().timeZone);
}

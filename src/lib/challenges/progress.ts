import type { Fields } from '@contract/records/table';
import { finishedAt } from '@contract/records/unit-progress';

import { finishedByDay, totalsByDay } from '@/lib/collection/by-day';
import { sortBy } from '@/lib/lists/sort-by';
import { formatMinutes } from '@/lib/sessions/durations';
import type { MinutesBy } from '@/lib/sessions/painting-time';
import { counted } from '@/lib/text/counted';

import type { LibraryChallenge, Measure } from './library';
import type { ChallengeRun } from './runs';

/** What a user has painted. Credit is never stored, so moving a model back retracts it. */
export interface Activity {
  units: readonly Pick<Fields<'ownedUnit'>, 'role' | 'tags' | 'quantity' | 'status' | 'finishes'>[];
  minutesByDay: MinutesBy;
}

export interface ChallengeProgress {
  /** In the challenge's measure. It goes on past the target, for leaderboards. */
  progress: number;
  /** The day on which the target was reached. */
  wonOn: string | null;
}

function creditsByDay(
  { measure, roles, tag }: LibraryChallenge,
  activity: Activity,
): ReadonlyMap<string, number> {
  if (measure === 'minutes') return activity.minutesByDay;
  if (measure === 'days') return new Map(Array.from(activity.minutesByDay.keys(), (day) => [day, 1]));
  const units = activity.units.filter(
    (unit) => (!roles || roles.includes(unit.role)) && (!tag || unit.tags.includes(tag)),
  );
  if (measure === 'models') return finishedByDay(units);
  const completed = units.filter(({ status }) => status === 'finished');
  return totalsByDay(completed.map((unit) => [finishedAt(unit), unit.quantity]));
}

/** Everything within the run's days counts, whenever the user joined it. */
export function challengeProgress(run: ChallengeRun, activity: Activity): ChallengeProgress {
  const byDay = [...creditsByDay(run.challenge, activity)].filter(
    ([day]) => day >= run.firstDay && day <= run.lastDay,
  );
  const reached: ChallengeProgress = { progress: 0, wonOn: null };
  for (const [day, amount] of sortBy(byDay, ([earned]) => earned)) {
    reached.progress += amount;
    if (reached.progress >= run.challenge.target) reached.wonOn ??= day;
  }
  return reached;
}

const NOUNS = { models: 'model', units: 'unit', days: 'day' } as const;

/** "12 models", "3 h 20 min". */
export function describeAmount(measure: Measure, amount: number): string {
  return measure === 'minutes' ? formatMinutes(amount) : counted(amount, NOUNS[measure]);
}

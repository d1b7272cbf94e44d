import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Saved } from '@contract/records/table';

import { dayLabel } from '@/lib/dates/labels';
import { daysBetween } from '@/lib/dates/wall-clock';
import { sortBy } from '@/lib/lists/sort-by';
import { counted, joinFacts } from '@/lib/text/counted';

import { type Activity, challengeProgress, type ChallengeProgress } from './progress';
import { type ChallengeRun, runOf, runsAfter, runsOn } from './runs';

const BOARD_PLACES = ['joined', 'open', 'coming', 'past'] as const;
type BoardPlace = (typeof BOARD_PLACES)[number];

export interface BoardEntry extends ChallengeProgress {
  run: ChallengeRun;
  place: BoardPlace;
}

/** Every run that a user is in, could join, can look forward to or took part in. */
export function challengeBoard(
  records: readonly Saved<'challenge'>[],
  activity: Activity,
  today: string,
): BoardEntry[] {
  const joined = sortBy(
    records.flatMap((record) => runOf(record) ?? []),
    ({ lastDay }) => lastDay,
  );
  const notJoined = (run: ChallengeRun): boolean => !joined.some(({ id }) => id === run.id);
  const runs: Record<BoardPlace, ChallengeRun[]> = {
    joined: joined.filter(({ lastDay }) => lastDay >= today),
    open: runsOn(today).filter(notJoined),
    coming: runsAfter(today).filter(notJoined),
    past: joined.filter(({ lastDay }) => lastDay < today).reverse(),
  };
  return BOARD_PLACES.flatMap((place) =>
    runs[place].map((run) => ({
      run,
      place,
      ...(place === 'coming' ? { progress: 0, wonOn: null } : challengeProgress(run, activity)),
    })),
  );
}

export function describeDates({ run, place }: BoardEntry, today: string): string {
  if (place === 'coming') return `Starts ${dayLabel(run.firstDay)}`;
  if (place === 'past') return `Ended ${dayLabel(run.lastDay)}`;
  // Today is one of them, as it is for a budget.
  const left = daysBetween(today, run.lastDay) + 1;
  return left === 1
    ? 'Ends today'
    : joinFacts(`Ends ${format(parseISO(run.lastDay), 'd MMM')}`, `${counted(left, 'day')} left`);
}

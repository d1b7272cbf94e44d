import type { Fields } from '@contract/records/table';

import { momentAt, shiftDay } from '@/lib/dates/wall-clock';

import { CHALLENGE_LIBRARY, type LibraryChallenge, SEASONS } from './library';

/** A library challenge in one year. */
export interface ChallengeRun {
  /** Also the id of the record that joins it, so two devices join it once. */
  id: string;
  challenge: LibraryChallenge;
  /** Such as "2027-spring". */
  season: string;
  firstDay: string;
  lastDay: string;
}

const MONTHS_A_SEASON = 3;

/** Month 13 is the next January. */
function firstOf(year: number, month: number): string {
  return new Date(Date.UTC(year, month - 1)).toISOString().slice(0, 10);
}

/** In the order that they start. */
function runsIn(year: number): ChallengeRun[] {
  return SEASONS.flatMap((season, quarter) =>
    CHALLENGE_LIBRARY[season].map((challenge) => {
      const month = challenge.month ?? quarter * MONTHS_A_SEASON + 1;
      return {
        id: `${year}-${challenge.id}`,
        challenge,
        season: `${year}-${season}`,
        firstDay: firstOf(year, month),
        lastDay: shiftDay(firstOf(year, month + (challenge.month ? 1 : MONTHS_A_SEASON)), -1),
      };
    }),
  );
}

/** Days, seasons and run ids all begin with their year. */
function yearOf(text: string): number {
  return Number(/^\d{4}/.exec(text)?.[0] ?? 0);
}

export function runsOn(day: string): ChallengeRun[] {
  return runsIn(yearOf(day)).filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
}

/** The next run of every challenge that is not running on a day, soonest first. */
export function runsAfter(day: string): ChallengeRun[] {
  const thisYear = runsIn(yearOf(day));
  return [
    ...thisYear.filter(({ firstDay }) => firstDay > day),
    ...runsIn(yearOf(day) + 1).filter((_, index) => thisYear[index].lastDay < day),
  ];
}

export function runById(id: string): ChallengeRun | undefined {
  return runsIn(yearOf(id)).find((run) => run.id === id);
}

/** The run that a record joined. Undefined for a challenge that only a newer app knows. */
export function runOf(joined: Pick<Fields<'challenge'>, 'libraryId' | 'season'>): ChallengeRun | undefined {
  return runById(`${yearOf(joined.season)}-${joined.libraryId}`);
}

/** The last moment of a run's last day. */
export function deadlineOf({ lastDay }: ChallengeRun, timeZone: string | null): string {
  return new Date(momentAt(shiftDay(lastDay, 1), '00:00', timeZone) - 1).toISOString();
}

/** The record that joins a run. */
export function joinedFields(run: ChallengeRun, timeZone: string | null): Fields<'challenge'> {
  const { id, title, target, free = false } = run.challenge;
  return { libraryId: id, title, season: run.season, deadline: deadlineOf(run, timeZone), target, free };
}

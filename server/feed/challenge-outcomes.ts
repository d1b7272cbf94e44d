import { and, between, eq, or } from 'drizzle-orm';

import { type Activity, challengeProgress } from '@/lib/challenges/progress';
import { type ChallengeRun, runById } from '@/lib/challenges/runs';
import { shiftDay } from '@/lib/dates/wall-clock';
import { minutesByDay, type TimedSession } from '@/lib/sessions/painting-time';

import type { RecordsWrite } from '../context';
import { anyOf } from '../db/any-of';
import { readRecords, readUserSettings } from '../sync/read-records';
import { bothSides, changesOf } from '../sync/record-changes';
import { hasUsableYear, type Outcome } from './settle';
import { challengeScores, finishes } from './tables';

/** Covers the longest session, started in any time zone. */
const SESSION_REACH_DAYS = 3;

function runsOf(ids: string[]): ChallengeRun[] {
  return ids.filter(hasUsableYear).flatMap((id) => runById(id) ?? []);
}

function isTimed({ challenge }: ChallengeRun): boolean {
  return challenge.measure === 'minutes' || challenge.measure === 'days';
}

function mayCountFor({ firstDay, lastDay }: ChallengeRun): (session: TimedSession) => boolean {
  const [from, to] = [shiftDay(firstDay, -SESSION_REACH_DAYS), shiftDay(lastDay, SESSION_REACH_DAYS)];
  return ({ startedAt }) => from < startedAt && startedAt < to;
}

/** The joined runs whose progress the write's finishes, sessions or time zone may have moved. */
async function movedRuns(write: RecordsWrite): Promise<ChallengeRun[]> {
  const units = changesOf(write, 'ownedUnit', ({ role, tags, quantity, status, finishes: all }) =>
    all.some(({ date }) => date) ? { role, tags, quantity, status, all } : undefined,
  );
  const days = bothSides(units).flatMap(({ all }) => all.flatMap(({ date }) => date ?? []));
  const sessions = bothSides(
    changesOf(write, 'session', ({ startedAt, minutes }) =>
      minutes > 0 ? { startedAt, minutes } : undefined,
    ),
  );
  const hasNewZone = changesOf(write, 'settings', ({ timeZone }) => timeZone).length > 0;
  if (days.length + sessions.length === 0 && !hasNewZone) return [];

  const joined = await write.tx
    .select()
    .from(challengeScores)
    .where(eq(challengeScores.userId, write.userId));
  return runsOf(joined.map(({ runId }) => runId)).filter((run) =>
    isTimed(run)
      ? hasNewZone || sessions.some(mayCountFor(run))
      : days.some((day) => run.firstDay <= day && day <= run.lastDay),
  );
}

async function readUnits({ tx, userId }: RecordsWrite, runs: ChallengeRun[]): Promise<Activity['units']> {
  if (runs.length === 0) return [];
  const during = runs.map(({ firstDay, lastDay }) => between(finishes.day, firstDay, lastDay));
  const rows = await tx
    .selectDistinct({ id: finishes.unitId })
    .from(finishes)
    .where(and(eq(finishes.userId, userId), or(...during)));
  return readRecords(
    tx,
    userId,
    'ownedUnit',
    rows.map(({ id }) => id),
  );
}

async function readMinutes(
  { tx, userId }: RecordsWrite,
  runs: ChallengeRun[],
): Promise<Activity['minutesByDay']> {
  if (runs.length === 0) return new Map();
  const tests = runs.map(mayCountFor);
  const sessions = (await readRecords(tx, userId, 'session')).filter((session) =>
    tests.some((test) => test(session)),
  );
  return minutesByDay(sessions, (await readUserSettings(tx, userId)).timeZone ?? 'UTC');
}

/** Scores the challenges that were joined, left or worked on. A joined record's id is its run's. */
export async function challengeOutcomes(write: RecordsWrite): Promise<Outcome[]> {
  const { tx, userId } = write;
  const entries = changesOf(write, 'challenge', () => true);
  const left = runsOf(entries.filter(({ after }) => !after).map(({ id }) => id));
  const runs = [
    ...runsOf(entries.filter(({ after }) => after).map(({ id }) => id)),
    ...(await movedRuns(write)).filter((run) => !entries.some(({ id }) => id === run.id)),
  ];
  const runIds = [...left, ...runs].map(({ id }) => id);
  if (runIds.length === 0) return [];

  const activity = {
    units: await readUnits(
      write,
      runs.filter((run) => !isTimed(run)),
    ),
    minutesByDay: await readMinutes(write, runs.filter(isTimed)),
  };
  const scored = runs.map((run) => ({ run, ...challengeProgress(run, activity) }));
  await tx
    .delete(challengeScores)
    .where(and(eq(challengeScores.userId, userId), anyOf(challengeScores.runId, runIds)));
  if (scored.length > 0) {
    await tx
      .insert(challengeScores)
      .values(scored.map(({ run, progress }) => ({ userId, runId: run.id, score: progress })));
  }

  return [...scored, ...left.map((run) => ({ run, wonOn: null }))].map(({ run, wonOn }) => ({
    type: 'challenge',
    refId: run.id,
    day: wonOn,
    amount: run.challenge.target,
  }));
}

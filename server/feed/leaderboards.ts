import { and, desc, eq, type SQL, type SQLWrapper, sql, sum } from 'drizzle-orm';

import type { Leaderboard } from '@contract/api/feed.schema';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import type { Database } from '../db/database';
import { inCircleOf } from '../friends/circle';
import { inMonthOf } from './read-feed';
import { challengeScores, feedEvents } from './tables';

function rankBy(score: SQLWrapper): SQL<number> {
  return sql`rank() over (order by ${score} desc)`.mapWith(Number);
}

/** The user and every friend, by the models that they finished. */
export async function readMonthBoard(db: Database, userId: string, month: string): Promise<Leaderboard> {
  const painted = db
    .select({ userId: feedEvents.userId, models: sum(feedEvents.amount).as('models') })
    .from(feedEvents)
    .where(and(inMonthOf(userId, month), eq(feedEvents.type, 'finish')))
    .groupBy(feedEvents.userId)
    .as('painted');
  const score = sql`coalesce(${painted.models}, 0)`.mapWith(Number);

  return db
    .select({ ...PERSON, score, rank: rankBy(score) })
    .from(users)
    .leftJoin(painted, eq(painted.userId, users.id))
    .where(inCircleOf(userId, users.id))
    .orderBy(desc(score), users.displayName);
}

/** Those of the user and their friends who joined the challenge. */
export async function readChallengeBoard(db: Database, userId: string, runId: string): Promise<Leaderboard> {
  const { score } = challengeScores;
  return db
    .select({ ...PERSON, score, rank: rankBy(score) })
    .from(challengeScores)
    .innerJoin(users, eq(users.id, challengeScores.userId))
    .where(and(inCircleOf(userId, challengeScores.userId), eq(challengeScores.runId, runId)))
    .orderBy(desc(score), users.displayName);
}

import { and, type Column, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Person } from '@contract/api/shown.schema';
import type { Tier } from '@contract/tiers';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import { sessionEnded } from '../auth/sessions';
import type { Queries } from '../db/database';
import type { Work } from '../db/transact';
import { ApiError } from '../http/api-error';
import { blocks, friendships } from './tables';

export interface Member extends Person {
  tier: Tier;
}

/** Also the answer about someone who does not exist, or who has blocked the user. */
export function notAFriend(): ApiError {
  return new ApiError('not-found', 'This person is not one of your friends.');
}

/** The two columns hold these two users, either way round. */
export function isPair([left, right]: [Column, Column], one: string, other: string): SQL | undefined {
  return or(and(eq(left, one), eq(right, other)), and(eq(left, other), eq(right, one)));
}

export function friendshipOf(one: string, other: string): SQL | undefined {
  return isPair([friendships.aId, friendships.bId], one, other);
}

/**
 * The column holds this user or an accepted friend of theirs. Every "friends only" rule goes through here.
 * As an array, it is one index look-up a friend whatever the planner's statistics say.
 */
export function inCircleOf(userId: string, column: Column): SQL {
  const { aId, bId, status } = friendships;
  return sql`${column} = any(array(
    select ${bId} from ${friendships} where ${aId} = ${userId} and ${status} = 'active'
    union all select ${aId} from ${friendships} where ${bId} = ${userId} and ${status} = 'active'
    union all select ${userId}::uuid
  ))`;
}

/** Neither the user nor the one in the column has blocked the other. */
export function notBlocked(userId: string, column: Column): SQL {
  return sql`${column} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.userId} = ${userId}
    union all select ${blocks.userId} from ${blocks} where ${blocks.blockedId} = ${userId}
  )`;
}

/** The user and their friends. */
export async function circleIds(db: Queries, userId: string): Promise<string[]> {
  const circle = await db.select({ id: users.id }).from(users).where(inCircleOf(userId, users.id));
  return circle.map(({ id }) => id);
}

/** The user themselves, or a friend of theirs. */
export async function findInCircle(db: Queries, userId: string, id: string): Promise<Person | undefined> {
  const found = await db
    .select(PERSON)
    .from(users)
    .where(and(eq(users.id, id), inCircleOf(userId, users.id)));
  return found.at(0);
}

/** Makes all that passes between two users take turns. It locks in the order of their ids, so it cannot deadlock. */
export async function lockPair({ tx }: Work, userId: string, otherId: string): Promise<[Member, Member]> {
  const pair = await tx
    .select({ ...PERSON, tier: users.tier })
    .from(users)
    .where(inArray(users.id, [userId, otherId]))
    .orderBy(users.id)
    .for('no key update');
  const user = pair.find(({ id }) => id === userId);
  const other = pair.find(({ id }) => id !== userId);
  if (!user) throw sessionEnded('account-deleted');
  if (!other) throw notAFriend();
  return [user, other];
}

import { and, eq, or } from 'drizzle-orm';

import type { Friendship } from '@contract/api/friends.schema';
import { LIMITS, TierError } from '@contract/tiers';

import { borrowRequests } from '../borrow/tables';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { transact } from '../db/transact';
import { ApiError } from '../http/api-error';
import { friendshipOf, isPair, lockPair, type Member } from './circle';
import { blocks, friendships } from './tables';

type Step<R> = (tx: Transaction, user: Member, other: Member) => Promise<R>;

/** Runs a step with both users locked, then tells them both. */
export function between<R>(context: Context, userId: string, otherId: string, step: Step<R>): Promise<R> {
  return transact(context, async (work) => {
    const pair = await lockPair(work, userId, otherId);
    const isLinked = async (): Promise<boolean> =>
      (await work.tx.$count(friendships, friendshipOf(userId, otherId))) > 0;
    const wasLinked = await isLinked();
    const result = await step(work.tx, ...pair);

    // A stranger hears nothing, not even of being blocked.
    const userIds = wasLinked || (await isLinked()) ? [userId, otherId] : [userId];
    work.afterCommit(() => context.live.send({ userIds }, 'social:changed'));
    return result;
  });
}

async function hasRoom(tx: Transaction, { id, tier }: Member): Promise<boolean> {
  const { aId, bId, status } = friendships;
  return (
    (await tx.$count(friendships, and(eq(status, 'active'), or(eq(aId, id), eq(bId, id))))) <
    LIMITS.friends[tier]
  );
}

async function requireRoom(tx: Transaction, user: Member): Promise<void> {
  if (!(await hasRoom(tx, user))) throw new TierError({ limit: 'friends' }, user.tier);
}

export const accept: Step<Friendship> = async (tx, user, other) => {
  const { id, displayName } = other;
  const [held] = await tx.select().from(friendships).where(friendshipOf(user.id, id));
  if (held?.status === 'active') return { id, displayName, status: 'active' };
  if (held?.aId !== id) throw new ApiError('not-found', 'This request has been withdrawn.');

  await requireRoom(tx, user);
  if (!(await hasRoom(tx, other)))
    throw new ApiError('conflict', `${displayName} has no room for another friend.`);
  await tx.update(friendships).set({ status: 'active', since: new Date() }).where(friendshipOf(user.id, id));
  return { id, displayName, status: 'active' };
};

/** Asking someone who has already asked accepts their request. */
export const ask: Step<Friendship> = async (tx, user, other) => {
  const { id, displayName } = other;
  if (await tx.$count(blocks, isPair([blocks.userId, blocks.blockedId], user.id, id))) {
    throw new ApiError('conflict', `You blocked ${displayName}. Unblock them first.`);
  }

  const [held] = await tx.select().from(friendships).where(friendshipOf(user.id, id));
  if (held?.status === 'active')
    throw new ApiError('conflict', `You and ${displayName} are already friends.`);
  if (held?.aId === user.id) throw new ApiError('conflict', `You have already asked ${displayName}.`);
  if (held) return accept(tx, user, other);

  await requireRoom(tx, user);
  await tx.insert(friendships).values({ aId: user.id, bId: id, status: 'pending' });
  return { id, displayName, status: 'pending' };
};

/** Ends a friendship or a request. An army that is out stays on both lists until it is returned. */
export const part: Step<void> = async (tx, user, other) => {
  const { fromId, toId, status } = borrowRequests;
  await tx.delete(friendships).where(friendshipOf(user.id, other.id));
  await tx
    .delete(borrowRequests)
    .where(and(eq(status, 'pending'), isPair([fromId, toId], user.id, other.id)));
};

export const block: Step<void> = async (tx, user, other) => {
  await part(tx, user, other);
  await tx.insert(blocks).values({ userId: user.id, blockedId: other.id }).onConflictDoNothing();
};

export const unblock: Step<void> = async (tx, user, other) => {
  await tx.delete(blocks).where(and(eq(blocks.userId, user.id), eq(blocks.blockedId, other.id)));
};

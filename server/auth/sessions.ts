import { addDays } from 'date-fns/addDays';
import { isPast } from 'date-fns/isPast';
import { eq } from 'drizzle-orm';

import type { SessionEnd } from '@contract/api/events';
import type { Tier } from '@contract/tiers';

import { users } from '../account/tables';
import type { Queries } from '../db/database';
import { ApiError } from '../http/api-error';
import { randomToken, sha256 } from '../secrets';
import { deletedAccountTokens, sessions } from './tables';

/** A session ends this long after it was last used. */
const SESSION_DAYS = 90;

export interface Viewer {
  userId: string;
  tier: Tier;
  /** It is time to ask the store whether the tier still stands. */
  isTierDue: boolean;
  tokenHash: string;
}

export function sessionEnded(reason: SessionEnd): ApiError {
  return new ApiError(
    reason,
    reason === 'account-deleted' ? 'This account was deleted.' : 'Sign in to continue.',
  );
}

/** Returns the token, of which only the hash is kept. */
export async function startSession(db: Queries, userId: string): Promise<string> {
  const token = randomToken();
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, expiresAt: addDays(Date.now(), SESSION_DAYS) });
  return token;
}

export async function findViewer(db: Queries, token: unknown): Promise<Viewer | SessionEnd> {
  if (typeof token !== 'string') return 'signed-out';
  const tokenHash = sha256(token);
  const isThis = eq(sessions.tokenHash, tokenHash);
  const [session] = await db
    .select({
      userId: users.id,
      tier: users.tier,
      tierCheckAt: users.tierCheckAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isThis);
  if (!session) {
    const wasDeleted = await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash));
    return wasDeleted ? 'account-deleted' : 'signed-out';
  }
  const { userId, tier, tierCheckAt, expiresAt } = session;
  if (isPast(expiresAt)) return 'signed-out';
  if (expiresAt < addDays(Date.now(), SESSION_DAYS - 1)) {
    await db
      .update(sessions)
      .set({ expiresAt: addDays(Date.now(), SESSION_DAYS) })
      .where(isThis);
  }
  return { userId, tier, tokenHash, isTierDue: tierCheckAt !== null && isPast(tierCheckAt) };
}

export async function keepTokensOfDeleted(db: Queries, userId: string): Promise<void> {
  await db
    .insert(deletedAccountTokens)
    .select(db.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.userId, userId)));
}

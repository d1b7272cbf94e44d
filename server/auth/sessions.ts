import { addDays } from 'date-fns/addDays';
import { isPast } from 'date-fns/isPast';
import { eq } from 'drizzle-orm';

import type { SessionEnd } from '@contract/api/events';
import type { Tier } from '@contract/tiers';

import type { Database, Queries } from '../db/database';
import { statement } from '../db/statement';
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

const selectSession = statement<
  [tokenHash: string],
  { userId: string; tier: Tier; tierCheckAt: Date | null; expiresAt: Date }
>(
  'session',
  `select user_id as "userId", tier, tier_check_at as "tierCheckAt", expires_at as "expiresAt"
   from sessions join users on users.id = user_id where token_hash = $1`,
);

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

export async function findViewer(db: Database, token: unknown): Promise<Viewer | SessionEnd> {
  if (typeof token !== 'string') return 'signed-out';
  const tokenHash = sha256(token);
  const [session] = await selectSession(db.$client, tokenHash);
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
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { userId, tier, tokenHash, isTierDue: tierCheckAt !== null && isPast(tierCheckAt) };
}

export async function keepTokensOfDeleted(db: Queries, userId: string): Promise<void> {
  await db
    .insert(deletedAccountTokens)
    .select(db.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.userId, userId)));
}

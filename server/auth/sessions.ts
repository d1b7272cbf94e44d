import { addDays } from 'date-fns/addDays';
import { isPast } from 'date-fns/isPast';
import { and, eq, gt, inArray } from 'drizzle-orm';

import type { SessionEnd } from '@contract/api/events';
import type { Tier } from '@contract/tiers';

import type { Context } from '../context';
import type { Database, Queries } from '../db/database';
import { statement } from '../db/statement';
import { ApiError } from '../http/api-error';
import { randomToken, sha256 } from '../secrets';
import { deletedAccountTokens, sessions } from './tables';

/** A session ends this long after it was last used. */
const SESSION_DAYS = 90;
/** The expiry of a session that was signed out, which is past by every process's clock. */
const SIGNED_OUT = new Date(0);
const isNotSignedOut = gt(sessions.expiresAt, SIGNED_OUT);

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

export async function endSessions({ db, live }: Context, tokenHashes: string[]): Promise<void> {
  const ended = await db
    .update(sessions)
    .set({ expiresAt: SIGNED_OUT })
    .where(and(inArray(sessions.tokenHash, tokenHashes), isNotSignedOut))
    .returning();
  for (const { tokenHash } of ended) live.endSession(tokenHash);
}

export async function ofDeletedAccounts(db: Queries, tokenHashes: string[]): Promise<string[]> {
  const rows = await db
    .select()
    .from(deletedAccountTokens)
    .where(inArray(deletedAccountTokens.tokenHash, tokenHashes));
  return rows.map(({ tokenHash }) => tokenHash);
}

export async function findViewer(db: Database, token: unknown): Promise<Viewer | SessionEnd> {
  if (typeof token !== 'string') return 'signed-out';
  const tokenHash = sha256(token);
  const [session] = await selectSession(db.$client, tokenHash);
  if (!session) {
    const [wasDeleted] = await ofDeletedAccounts(db, [tokenHash]);
    return wasDeleted ? 'account-deleted' : 'signed-out';
  }
  const { userId, tier, tierCheckAt, expiresAt } = session;
  if (isPast(expiresAt)) return 'signed-out';
  if (expiresAt < addDays(Date.now(), SESSION_DAYS - 1)) {
    await db
      .update(sessions)
      .set({ expiresAt: addDays(Date.now(), SESSION_DAYS) })
      .where(and(eq(sessions.tokenHash, tokenHash), isNotSignedOut));
  }
  return { userId, tier, tokenHash, isTierDue: tierCheckAt !== null && isPast(tierCheckAt) };
}

export async function keepTokensOfDeleted(db: Queries, userId: string): Promise<void> {
  await db
    .insert(deletedAccountTokens)
    .select(db.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.userId, userId)));
}

import { and, eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import type { User } from '@contract/api/account.schema';
import { FRIEND_CODE_LENGTH } from '@contract/api/codes';
import type { Vendor } from '@contract/api/vendors';
import type { Tier } from '@contract/tiers';

import { placeholderName } from '@/lib/social/display-name';

import { sessionEnded } from '../auth/sessions';
import type { Queries } from '../db/database';
import { statement } from '../db/statement';
import type { Work } from '../db/transact';
import { randomCode } from '../secrets';
import { readUserSettings } from '../sync/read-records';
import { users } from './tables';

const selectLocked = statement<[userId: string], { tier: Tier }>(
  'lock user',
  'select tier from users where id = $1 for no key update',
);

/** Returns the user's id. */
export async function findOrCreateUser(db: Queries, authProvider: Vendor, subject: string): Promise<string> {
  const [found] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.authProvider, authProvider), eq(users.subject, subject)));
  if (found) return found.id;
  // A sign-in on another device, or a friend code that is taken, inserts nothing and goes round again.
  await db
    .insert(users)
    .values({
      authProvider,
      subject,
      friendCode: randomCode(FRIEND_CODE_LENGTH),
      displayName: placeholderName(randomInt(1000, 10_000)),
    })
    .onConflictDoNothing();
  return findOrCreateUser(db, authProvider, subject);
}

/** Makes one user's writes take turns, across processes, until the transaction ends. Returns their tier. */
export async function lockUser({ connection }: Work, userId: string): Promise<Tier> {
  const [user] = await selectLocked(connection, userId);
  if (!user) throw sessionEnded('account-deleted');
  return user.tier;
}

export async function readUser(db: Queries, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw sessionEnded('account-deleted');
  const { currency, includeLegacyInStats } = await readUserSettings(db, userId);
  return {
    id: user.id,
    authProvider: user.authProvider,
    tier: user.tier,
    tierSource: user.tierSource,
    tierExpiresAt: user.tierExpiresAt?.toISOString() ?? null,
    friendCode: user.friendCode,
    displayName: user.displayName,
    currency,
    includeLegacyInStats,
    createdAt: user.createdAt.toISOString(),
  };
}

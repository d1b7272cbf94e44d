import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { Vendor } from '@contract/api/vendors';
import type { Tier } from '@contract/tiers';

import { users } from '../account/tables';
import { lockUser } from '../account/users';
import type { Context } from '../context';
import { transact, type Work } from '../db/transact';
import { isWatched, OUTAGE_RETRY_MS, standingOf } from './standing';
import { purchases } from './tables';

function isPurchase(store: Vendor, id: string): SQL | undefined {
  return and(eq(purchases.store, store), eq(purchases.id, id));
}

/** The one place that sets a tier: from the purchases that the stores confirmed. */
export async function settleTier({ live }: Context, work: Work, userId: string): Promise<Tier> {
  const { tx, afterCommit } = work;
  await lockUser(work, userId);
  const [before] = await tx.select().from(users).where(eq(users.id, userId));
  const standing = standingOf(
    await tx.select().from(purchases).where(eq(purchases.userId, userId)),
    Date.now(),
  );
  await tx.update(users).set(standing).where(eq(users.id, userId));
  if (
    standing.tier !== before.tier ||
    standing.tierExpiresAt?.getTime() !== before.tierExpiresAt?.getTime()
  ) {
    afterCommit(() => live.send({ userIds: [userId] }, 'user:changed'));
  }
  return standing.tier;
}

async function refreshPurchase(
  { db, stores, settings }: Context,
  held: typeof purchases.$inferSelect,
): Promise<void> {
  const store = stores[held.store];
  if (!store) throw new Error(`The ${held.store} store has no credentials`);
  const purchase = held.isTest && !settings.acceptTestPurchases ? null : await store.lookUp(held);
  await db
    .update(purchases)
    .set({ inForce: purchase?.inForce ?? false, offerId: purchase?.offerId, expiresAt: purchase?.expiresAt })
    .where(isPurchase(held.store, held.id));
  if (purchase?.inForce) await purchase.acknowledge?.();
}

/** Asks the stores again, if that is due. Returns null when it is not, or another request is already asking. */
export async function recheckTier(context: Context, userId: string): Promise<Tier | null> {
  const { db, log } = context;
  const now = Date.now();
  const { rowCount: isOurTurn } = await db
    .update(users)
    .set({ tierCheckAt: new Date(now + OUTAGE_RETRY_MS) })
    .where(and(eq(users.id, userId), lte(users.tierCheckAt, new Date(now))));
  if (!isOurTurn) return null;

  const held = await db.select().from(purchases).where(eq(purchases.userId, userId));
  await Promise.all(
    held
      .filter((purchase) => isWatched(purchase, now))
      .map((purchase) =>
        refreshPurchase(context, purchase).catch((err: unknown) =>
          log.warn({ err }, 'A purchase could not be checked'),
        ),
      ),
  );
  return transact(context, (work) => settleTier(context, work, userId));
}

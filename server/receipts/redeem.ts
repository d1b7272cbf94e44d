import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { OFFERS } from '@contract/api/offers';
import type { Receipt } from '@contract/api/receipts.schema';
import { STORE_NAMES, type Vendor } from '@contract/api/vendors';

import { users } from '../account/tables';
import { lockUser } from '../account/users';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { transact } from '../db/transact';
import { ApiError } from '../http/api-error';
import { type Purchase, receiptRefused } from './store';
import { purchases } from './tables';
import { settleTier } from './tier';

async function confirmWithStore({ stores, settings }: Context, receipt: Receipt): Promise<Purchase> {
  const store = stores[receipt.store];
  if (!store)
    throw new ApiError(
      'not-set-up',
      `This server cannot check purchases from ${STORE_NAMES[receipt.store]}.`,
    );
  const purchase = await store.lookUp(await store.identify(receipt));
  if (!purchase) throw receiptRefused();
  if (purchase.isTest && !settings.acceptTestPurchases) {
    throw new ApiError('receipt-refused', 'This server does not accept test purchases.');
  }
  const isLate =
    purchase.boughtAt && settings.lifetimeOfferEnds && purchase.boughtAt > settings.lifetimeOfferEnds;
  if (isLate && OFFERS[purchase.offerId].source === 'lifetime') {
    throw new ApiError('receipt-refused', 'The lifetime offer had ended. Ask the store for a refund.');
  }
  return purchase;
}

/** A purchase whose account was deleted can be restored into its buyer's next one. */
async function namesAnotherAccount(
  tx: Transaction,
  { accountId }: Purchase,
  userId: string,
): Promise<boolean> {
  const named = z.uuid().safeParse(accountId).data;
  return named !== undefined && named !== userId && (await tx.$count(users, eq(users.id, named))) > 0;
}

/** Returns whether the purchase grants anything. */
async function claimPurchase(
  tx: Transaction,
  userId: string,
  store: Vendor,
  purchase: Purchase,
): Promise<boolean> {
  const { id, offerId, isTest, inForce, expiresAt, replaces } = purchase;
  const row = { store, id, userId, offerId, isTest, inForce, expiresAt };
  const target = [purchases.store, purchases.id];
  const [claimed] = await tx
    .insert(purchases)
    .values(row)
    .onConflictDoUpdate({
      target,
      set: { offerId, inForce, expiresAt },
      setWhere: eq(purchases.userId, userId),
    })
    .returning();
  if (!claimed || (await namesAnotherAccount(tx, purchase, userId))) {
    throw new ApiError(
      'receipt-taken',
      'This purchase belongs to another Sprueborn account. Sign in to that one to use it.',
    );
  }
  if (replaces && inForce) {
    await tx
      .insert(purchases)
      .values({ ...row, id: replaces, replaced: true })
      .onConflictDoUpdate({ target, set: { replaced: true } });
  }
  return inForce && !claimed.replaced;
}

/** Safe to repeat, which is all that restoring a purchase is. */
export async function redeemReceipt(context: Context, userId: string, receipt: Receipt): Promise<void> {
  const purchase = await confirmWithStore(context, receipt);
  const grants = await transact(context, async (work) => {
    await lockUser(work, userId);
    const claimed = await claimPurchase(work.tx, userId, receipt.store, purchase);
    await settleTier(context, work, userId);
    // Play refunds a purchase that goes unacknowledged for three days. If this fails, the daily check tries again.
    if (claimed) work.afterCommit(() => purchase.acknowledge?.());
    return claimed;
  });
  if (!grants)
    throw new ApiError('receipt-refused', 'This purchase has ended, was refunded or is not paid yet.');
}

import type { User } from '@contract/api/account.schema';
import type { OfferId } from '@contract/api/offers';
import type { Receipt } from '@contract/api/receipts.schema';

import { isCurrentOffer } from '@/lib/plans/offers';

import { hasCode } from './api/api-error';
import type { Api } from './api/client';
import type { Billing } from './billing';

/** `unconfirmed` is paid for, but has not reached the server yet. */
export type BuyResult =
  { status: 'granted'; user: User } | { status: 'cancelled' | 'refused' | 'pending' | 'unconfirmed' };

async function redeem(api: Api, receipt: Receipt): Promise<User> {
  return (await api.post<User>('/receipts', receipt)).data;
}

/** Rejects when the server turns the receipt down. */
export async function buyOffer(api: Api, billing: Billing, id: OfferId): Promise<BuyResult> {
  const outcome = await billing.purchase(id);
  if (outcome.status !== 'purchased') return outcome;
  try {
    return { status: 'granted', user: await redeem(api, outcome.receipt) };
  } catch (error) {
    if (hasCode(error, 'receipt-refused', 'receipt-taken')) throw error;
    return { status: 'unconfirmed' };
  }
}

/** Null when the store has no purchase in force. One receipt that fails does not stop the others. */
export async function restorePurchases(api: Api, billing: Billing): Promise<User | null> {
  let user: User | null = null;
  let failure: unknown;
  for (const receipt of await billing.restore()) {
    try {
      user = await redeem(api, receipt);
    } catch (error) {
      if (!hasCode(error, 'receipt-refused')) failure = error;
    }
  }
  if (failure && !user) throw failure;
  return user;
}

/** Delivers a purchase that never reached the server, as when the app was closed at the till. Null if there is none. */
export async function deliverEntitlement(api: Api, billing: Billing, user: User): Promise<User | null> {
  const receipt = await billing.entitlement();
  return receipt && !isCurrentOffer(receipt.offerId, user) ? redeem(api, receipt) : null;
}

import { Platform } from 'react-native';

import { OFFER_IDS, type OfferId } from '@contract/api/offers';
import type { Receipt } from '@contract/api/receipts.schema';

import type { BillingAdapter } from '@/services/billing';
import { confirm } from '@/services/feedback';

const PRICES: Record<OfferId, string> = {
  'sprueborn.premium.monthly': '$2.99',
  'sprueborn.premium.yearly': '$19.99',
  'sprueborn.hero.monthly': '$4.99',
  'sprueborn.hero.yearly': '$34.99',
  'sprueborn.hero.lifetime': '$79.99',
};

const store = Platform.OS === 'android' ? 'google' : 'apple';

/** Buys from the local stores that the dev API serves, whose receipts pass the server's real checks. */
export function localBilling(apiUrl: string | null): BillingAdapter {
  return (accountId) => {
    async function till<R>(request?: RequestInit): Promise<R> {
      const response = await fetch(`${apiUrl}/local/till/${accountId}`, request);
      if (!response.ok) throw new Error('The test store did not answer.');
      return response.json();
    }

    return {
      getOffers: async () => OFFER_IDS.map((id) => ({ id, store, price: PRICES[id] })),
      async purchase(offerId) {
        const agreed = await confirm({
          title: 'Test store',
          message: `Buy ${offerId} for ${PRICES[offerId]}? No money changes hands.`,
          confirmLabel: 'Buy',
        });
        if (!agreed) return { status: 'cancelled' };
        const order = {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ store, offerId }),
        };
        return { status: 'purchased', receipt: await till<Receipt>(order) };
      },
      restore: () => till<Receipt[]>(),
      entitlement: async () => (await till<Receipt[]>()).at(-1) ?? null,
    };
  };
}

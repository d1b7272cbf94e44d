import { useState } from 'react';

import type { User } from '@contract/api/account.schema';
import type { OfferId } from '@contract/api/offers';
import { TIER_NAMES } from '@contract/tiers';

import { useApi } from '@/hooks/use-api';
import { useSession } from '@/hooks/use-session';
import type { Billing } from '@/services/billing';
import { notify, reportFailure } from '@/services/feedback';
import { buyOffer, restorePurchases } from '@/services/purchases';

const NOT_GRANTED = {
  refused: 'The store refused the payment, so your plan has not changed.',
  pending: 'The payment is waiting for approval. Your plan changes once it goes through.',
  unconfirmed:
    'The store took your payment, but it could not be confirmed yet. Sprueborn tries again when you next open it.',
};

type Task = OfferId | 'restore';

export interface Checkout {
  /** What the store is being asked for. It takes one thing at a time. */
  busyWith: Task | null;
  buy(id: OfferId): void;
  restore(): void;
}

export function useCheckout(billing: Billing): Checkout {
  const api = useApi();
  const session = useSession();
  const [busyWith, setBusyWith] = useState<Task | null>(null);

  async function welcome(user: User): Promise<void> {
    await session.replaceUser(user);
    notify(`You are on the ${TIER_NAMES[user.tier]} plan`);
  }

  function run(task: Task, work: () => Promise<void>): void {
    setBusyWith(task);
    void work()
      .catch(reportFailure)
      .finally(() => setBusyWith(null));
  }

  return {
    busyWith,
    buy: (id) =>
      run(id, async () => {
        const result = await buyOffer(api, billing, id);
        if (result.status === 'granted') await welcome(result.user);
        else if (result.status !== 'cancelled')
          notify(NOT_GRANTED[result.status], { failure: result.status !== 'pending' });
      }),
    restore: () =>
      run('restore', async () => {
        const user = await restorePurchases(api, billing);
        if (user) await welcome(user);
        else notify('The store has no purchase to restore');
      }),
  };
}

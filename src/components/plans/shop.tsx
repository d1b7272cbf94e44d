import { type ReactNode, useState } from 'react';

import type { User } from '@contract/api/account.schema';
import { OFFER_IDS, OFFERS } from '@contract/api/offers';

import Button from '@/components/ui/button';
import ErrorPanel from '@/components/ui/error-panel';
import Loading from '@/components/ui/loading';
import Notice from '@/components/ui/notice';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import Text from '@/components/ui/text';
import { useApiQuery } from '@/hooks/use-api';
import { useWorkspace } from '@/hooks/use-workspace';
import { isOnSale } from '@/lib/plans/offers';
import { fetchCapabilities } from '@/services/api/account-calls';
import type { Api } from '@/services/api/client';
import type { Billing, Offer } from '@/services/billing';

import OfferCard from './offer-card';
import { type Checkout, useCheckout } from './use-checkout';

const PERIODS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;

interface Shelf {
  offers: Offer[];
  lifetimeEndsAt: string | null;
}

async function fetchShelf(api: Api, billing: Billing, now: number): Promise<Shelf> {
  const [server, offers] = await Promise.all([fetchCapabilities(api), billing.getOffers()]);
  return {
    offers: offers.filter((offer) => isOnSale(offer, server, now)),
    lifetimeEndsAt: server.lifetimeOfferEndsAt,
  };
}

function Offers({
  shelf,
  user,
  checkout,
}: {
  shelf: Shelf;
  user: User | null;
  checkout: Checkout;
}): ReactNode {
  const [period, setPeriod] = useState<'monthly' | 'yearly'>(
    user?.tierSource === 'monthly' ? 'monthly' : 'yearly',
  );
  if (shelf.offers.length === 0) {
    return (
      <Notice
        title="Plans are not on sale here"
        message="This server is not set up to check purchases from your store."
        testID="notice-not-on-sale"
      />
    );
  }
  return (
    <>
      <SegmentedSwitch
        label="Billing period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
        testID="switch-period"
      />
      {OFFER_IDS.filter((id) => [period, 'lifetime'].includes(OFFERS[id].source))
        .flatMap((id) => shelf.offers.filter((offer) => offer.id === id))
        .map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            user={user}
            lifetimeEndsAt={shelf.lifetimeEndsAt}
            checkout={checkout}
          />
        ))}
      <Text variant="caption" tone="muted" centred>
        Monthly and yearly plans renew until you cancel them in your store account. When a plan ends, nothing
        is deleted.
      </Text>
    </>
  );
}

/** A guest sees the prices, and signs in before buying. */
export default function Shop({ user, billing }: { user: User | null; billing: Billing }): ReactNode {
  const { store } = useWorkspace();
  const shelf = useApiQuery(['offers'], (api) => fetchShelf(api, billing, store.now()));
  const checkout = useCheckout(billing);

  if (user?.tierSource === 'lifetime') {
    return (
      <Notice
        tone="success"
        title="You have everything"
        message="There is nothing more to buy. If you had a monthly or yearly plan, cancel it in your store account."
      />
    );
  }
  // The sign-in buttons below have a loading state and a failure of their own.
  if (!user) return shelf.data && <Offers shelf={shelf.data} user={null} checkout={checkout} />;
  if (shelf.isPending) return <Loading label="Loading prices" />;
  if (shelf.isError)
    return <ErrorPanel title="Prices could not be loaded" error={shelf.error} onRetry={shelf.refetch} />;
  return (
    <>
      <Offers shelf={shelf.data} user={user} checkout={checkout} />
      <Button
        kind="text"
        icon="restore"
        label="Restore purchases"
        busy={checkout.busyWith === 'restore'}
        disabled={checkout.busyWith !== null}
        onPress={checkout.restore}
        testID="button-restore-purchases"
      />
    </>
  );
}

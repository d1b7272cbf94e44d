import type { ReactNode } from 'react';

import type { User } from '@contract/api/account.schema';
import { OFFERS } from '@contract/api/offers';
import { TIER_NAMES } from '@contract/tiers';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import Cluster from '@/components/ui/cluster';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import { useSettings } from '@/hooks/use-records';
import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { improvesOn, isCurrentOffer } from '@/lib/plans/offers';
import type { Offer } from '@/services/billing';

import SignInFirst from './sign-in-first';
import type { Checkout } from './use-checkout';

const PRICE_TERMS = { monthly: 'a month', yearly: 'a year', lifetime: 'once' };

const PITCHES = {
  premium: 'Room for your whole collection, with photos, batch projects and army lending.',
  hero: 'Everything in Premium, with the backlog predictor, charts, budgets, showcases and a look of your own.',
  lifetime: 'All of Hero for one payment, with nothing to renew.',
};

export default function OfferCard({
  offer: { id, price },
  user,
  lifetimeEndsAt,
  checkout,
}: {
  offer: Offer;
  user: User | null;
  lifetimeEndsAt: string | null;
  checkout: Checkout;
}): ReactNode {
  const { timeZone } = useSettings();
  const { tier, source } = OFFERS[id];
  const isLifetime = source === 'lifetime';
  const name = isLifetime ? `${TIER_NAMES[tier]} for life` : TIER_NAMES[tier];
  const isUpgrade = user && improvesOn(id, user);
  const isCurrent = user && isCurrentOffer(id, user);

  return (
    <Card testID={`card-offer-${tier}-${source}`}>
      <Cluster justify="between">
        <Text variant="title" tone="accent" level={2}>
          {name}
        </Text>
        <Text variant="figure">
          {price} <Text tone="muted">{PRICE_TERMS[source]}</Text>
        </Text>
      </Cluster>
      <Text tone="muted">{PITCHES[isLifetime ? source : tier]}</Text>
      {isLifetime && lifetimeEndsAt ? (
        <Cluster>
          <Pill
            icon="timer-outline"
            tone="warning"
            label={`Offer ends ${dayLabel(dayOf(lifetimeEndsAt, timeZone))}`}
          />
        </Cluster>
      ) : null}
      {isCurrent && (
        <Cluster>
          <Pill icon="check" tone="success" label="Your plan" />
        </Cluster>
      )}
      {!user && <SignInFirst plan={name} />}
      {user && !isCurrent && (
        <Button
          kind={isUpgrade && !isLifetime ? 'filled' : 'outlined'}
          label={isUpgrade ? `Get ${name}` : `Switch to ${name} ${source}`}
          busy={checkout.busyWith === id}
          disabled={checkout.busyWith !== null}
          onPress={() => checkout.buy(id)}
          testID={`button-buy-${tier}-${source}`}
        />
      )}
    </Card>
  );
}

import type { User } from '@contract/api/account.schema';
import type { Capabilities } from '@contract/api/auth.schema';
import { type OfferId, OFFERS } from '@contract/api/offers';
import type { Vendor } from '@contract/api/vendors';
import { TIERS } from '@contract/tiers';

type Plan = Pick<User, 'tier' | 'tierSource'>;

/** Nothing is sold that the server would then turn down. */
export function isOnSale(
  { id, store }: { id: OfferId; store: Vendor },
  server: Capabilities,
  now: number,
): boolean {
  if (!server.stores.includes(store)) return false;
  return OFFERS[id].source !== 'lifetime' || now < Date.parse(server.lifetimeOfferEndsAt ?? '');
}

export function isCurrentOffer(id: OfferId, { tier, tierSource }: Plan): boolean {
  return OFFERS[id].tier === tier && OFFERS[id].source === tierSource;
}

export function improvesOn(id: OfferId, plan: Plan): boolean {
  const { tier, source } = OFFERS[id];
  return source === 'lifetime' ? !isCurrentOffer(id, plan) : TIERS.indexOf(tier) > TIERS.indexOf(plan.tier);
}

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { OFFERS } from '@contract/api/offers';
import { TIERS } from '@contract/tiers';

import type { users } from '../account/tables';
import type { purchases } from './tables';

/** While a store cannot be asked about a renewal, the plan runs on for this long. */
const OUTAGE_GRACE_MS = 3 * millisecondsInDay;
export const OUTAGE_RETRY_MS = 10 * millisecondsInMinute;
/** Both stores go on trying a failed payment for up to 60 days. */
const RECOVERY_MS = 60 * millisecondsInDay;

type Held = Pick<typeof purchases.$inferSelect, 'offerId' | 'inForce' | 'expiresAt' | 'replaced'>;
export type Standing = Pick<
  typeof users.$inferSelect,
  'tier' | 'tierSource' | 'tierExpiresAt' | 'tierCheckAt'
>;

function endOf({ expiresAt }: Held): number {
  return expiresAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
}

function rankOf({ offerId }: Held): number {
  return TIERS.indexOf(OFFERS[offerId].tier);
}

/** Whether the store could still change its mind about a purchase. */
export function isWatched(purchase: Held, now: number): boolean {
  return !purchase.replaced && (purchase.inForce || now - endOf(purchase) < RECOVERY_MS);
}

/** Daily, which notices a refund, and at expiry, which notices a renewal. */
function nextCheck(purchase: Held, now: number): number {
  if (!purchase.inForce) return now + millisecondsInDay;
  return endOf(purchase) <= now ? now + OUTAGE_RETRY_MS : Math.min(endOf(purchase), now + millisecondsInDay);
}

/** The tier that a user's purchases earn, from the highest and then the longest. */
export function standingOf(held: Held[], now: number): Standing {
  const watched = held.filter((purchase) => isWatched(purchase, now));
  const best = watched
    .filter((purchase) => purchase.inForce && now - endOf(purchase) < OUTAGE_GRACE_MS)
    .sort((a, b) => rankOf(b) - rankOf(a) || endOf(b) - endOf(a))
    .at(0);
  const checks = watched.map((purchase) => nextCheck(purchase, now));
  return {
    tier: best ? OFFERS[best.offerId].tier : 'free',
    tierSource: best ? OFFERS[best.offerId].source : null,
    tierExpiresAt: best?.expiresAt ?? null,
    tierCheckAt: checks.length > 0 ? new Date(Math.min(...checks)) : null,
  };
}

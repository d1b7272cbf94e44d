import { keysOf } from '@contract/keys-of';
import type { Tier } from '@contract/tiers';

export const TIER_SOURCES = ['monthly', 'yearly', 'lifetime'] as const;
export type TierSource = (typeof TIER_SOURCES)[number];

/** Keyed by the product id that both stores sell it under. */
export const OFFERS = {
  'sprueborn.premium.monthly': { tier: 'premium', source: 'monthly' },
  'sprueborn.premium.yearly': { tier: 'premium', source: 'yearly' },
  'sprueborn.hero.monthly': { tier: 'hero', source: 'monthly' },
  'sprueborn.hero.yearly': { tier: 'hero', source: 'yearly' },
  'sprueborn.hero.lifetime': { tier: 'hero', source: 'lifetime' },
} as const satisfies Record<string, { tier: Tier; source: TierSource }>;
export type OfferId = keyof typeof OFFERS;

export const OFFER_IDS: OfferId[] = keysOf(OFFERS);

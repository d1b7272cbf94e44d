import { type Feature, hasFeature, type Tier, TierError } from '@contract/tiers';

/** Gives back a user whose tier has the feature, and refuses any other. */
export function requireFeature<Who extends { tier: Tier }>(who: Who, feature: Feature): Who {
  if (!hasFeature(who.tier, feature)) throw new TierError({ feature }, who.tier);
  return who;
}

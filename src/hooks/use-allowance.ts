import { type LimitName, LIMITS, TIER_NAMES } from '@contract/tiers';

import { formatCount } from '@/lib/text/counted';

import { useTier } from './use-workspace';

/** "12 of 40 units on the Free plan", so that the cap is no surprise. Undefined on a plan with none. */
export function useAllowance(limit: LimitName, held: number): string | undefined {
  const tier = useTier();
  const most = LIMITS[limit][tier];
  if (most === Infinity) return undefined;
  const { label } = LIMITS[limit];
  return held > most
    ? `${formatCount(held)} ${label} · ${TIER_NAMES[tier]} plan holds ${most}`
    : `${held} of ${most} ${label} on the ${TIER_NAMES[tier]} plan`;
}

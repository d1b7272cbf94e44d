import { LIMITS, TIER_NAMES } from '@contract/tiers';

import { sumBy } from '@/lib/lists/sum-by';
import { formatCount } from '@/lib/text/counted';

import { useRecords } from './use-records';
import { useTier } from './use-workspace';

/** "12 of 40 units on the Free plan", so that the cap is no surprise. Undefined on a plan with none. */
export function useUnitAllowance(): string | undefined {
  const tier = useTier();
  const units = useRecords('ownedUnit');
  const limit = LIMITS.units[tier];
  if (limit === Infinity) return undefined;
  return `${formatCount(sumBy(units, (unit) => unit.quantity))} of ${limit} units on the ${TIER_NAMES[tier]} plan`;
}

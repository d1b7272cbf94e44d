import { sumBy } from '@/lib/lists/sum-by';

import { useAllowance } from './use-allowance';
import { useRecords } from './use-records';

export function useUnitAllowance(): string | undefined {
  const held = sumBy(useRecords('ownedUnit'), (unit) => unit.quantity);
  return useAllowance('units', held);
}

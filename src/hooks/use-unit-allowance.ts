import { countCopies } from '@/lib/collection/tally';

import { useAllowance } from './use-allowance';
import { useRecords } from './use-records';

export function useUnitAllowance(): string | undefined {
  return useAllowance('units', countCopies(useRecords('ownedUnit')));
}

import type { CatalogueEntry } from '@/lib/catalogue/catalogue-search';
import { describeHoldings } from '@/lib/catalogue/holdings';

import { useStoreQuery } from './use-records';

/** "You own 2 · 10 unbuilt", or blank. */
export function useHoldings(entry: CatalogueEntry): string {
  return useStoreQuery(({ records }) =>
    describeHoldings(entry, (id) => records.where('ownedUnit', 'catalogUnitId', id)),
  );
}

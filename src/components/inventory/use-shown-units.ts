import { useAwaitingRepair } from '@/hooks/use-awaiting-repair';
import { useUnitSearch } from '@/hooks/use-unit-search';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { type Sort, sortUnits } from '@/lib/collection/sorting';
import { filterUnits, type UnitFilter } from '@/lib/collection/unit-filter';

export const FIRST_SORT: Sort = { key: 'name' };

/** Searched, filtered and sorted. A search puts the best match first, until the user asks for an order. */
export function useShownUnits(
  units: readonly OwnedUnit[],
  query: string,
  filter: UnitFilter,
  sort: Sort,
): readonly OwnedUnit[] {
  const matches = useUnitSearch(units, query);
  const awaitingRepair = useAwaitingRepair();
  const found = filterUnits(matches, filter, awaitingRepair);
  return query && sort === FIRST_SORT ? found : sortUnits(found, sort);
}

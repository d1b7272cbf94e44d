import { useRecords } from '@/hooks/use-records';
import type { OwnedUnit } from '@/lib/collection/shown-unit';

/** Another device may have deleted a unit since it was ticked. */
export function useSelectedUnits(ids: ReadonlySet<string>): OwnedUnit[] {
  return useRecords('ownedUnit').filter(({ id }) => ids.has(id));
}

import { useShallow } from 'zustand/react/shallow';

import type { RecordStore } from '@/db/record-store';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';

import { useRecord, useStoreQuery } from './use-records';

/** Those of some units that are still here, in the same order. */
export function useUnits(ids: readonly string[]): OwnedUnit[] {
  return useStoreQuery(
    useShallow(({ records }: RecordStore) => ids.flatMap((id) => records.get('ownedUnit', id) ?? [])),
  );
}

/** Undefined where there is no link. */
export function useUnitName(id: string | null): string | undefined {
  const unit = useRecord('ownedUnit', id);
  if (!id) return undefined;
  return unit ? unitName(unit) : 'Deleted unit';
}

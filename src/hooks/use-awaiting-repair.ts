import { useRecordsWhere } from './use-records';

/** The ids of the units that have an open repair. */
export function useAwaitingRepair(): ReadonlySet<string> {
  const open = useRecordsWhere('repairItem', 'fixed', false);
  return new Set(open.map(({ unitId }) => unitId));
}

import { type SyncStatus, syncStatusOf } from '@/services/sync/sync-status';

import { useStoreQuery } from './use-records';
import { useLinkState, useUser } from './use-session';

export function useSyncStatus(): SyncStatus {
  const waiting = useStoreQuery(({ records }) => records.unsettled().waiting.length);
  const stuck = useStoreQuery(
    ({ records }) => records.unsettled().refused.length + records.unsettled().foreign.length,
  );
  const { failure, syncedAt } = useLinkState((state) => state);
  const isSignedIn = useUser() !== null;
  return syncStatusOf({ isSignedIn, waiting, stuck, failure, syncedAt });
}

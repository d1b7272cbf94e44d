import { countRefused, countWaiting } from '@/services/sync/backlog';
import { type SyncStatus, syncStatusOf } from '@/services/sync/sync-status';

import { useStoreQuery } from './use-records';
import { useLinkState, useUser } from './use-session';

export function useSyncStatus(): SyncStatus {
  const waiting = useStoreQuery(countWaiting);
  const stuck = useStoreQuery((store) => countRefused(store) + store.records.unsettled().foreign.length);
  const { failure, syncedAt } = useLinkState((state) => state);
  const isSignedIn = useUser() !== null;
  return syncStatusOf({ isSignedIn, waiting, stuck, failure, syncedAt });
}

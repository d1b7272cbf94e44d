import { countRefused, countWaiting } from '@/services/sync/backlog';
import { type SyncStatus, syncStatusOf } from '@/services/sync/sync-status';

import { useStoreQuery } from './use-records';
import { useLinkState, useUser } from './use-session';

export function useSyncStatus(): SyncStatus {
  const isSignedIn = useUser() !== null;
  // Every record of a guest's is waiting, and counting them would mean reading them all.
  const waiting = useStoreQuery((store) => (isSignedIn ? countWaiting(store) : 0));
  const stuck = useStoreQuery((store) =>
    isSignedIn ? countRefused(store) + store.records.unsettled().foreign.length : 0,
  );
  const { failure, syncedAt } = useLinkState((state) => state);
  return syncStatusOf({ isSignedIn, waiting, stuck, failure, syncedAt });
}

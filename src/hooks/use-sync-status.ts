import { type SyncStatus, syncStatusOf } from '@/services/sync/sync-status';

import { useStoreQuery } from './use-records';
import { useLinkState, useUser } from './use-session';

export function useSyncStatus(): SyncStatus {
  const { waiting, refused, foreign } = useStoreQuery(({ records }) => records.unsettled());
  const { failure, syncedAt } = useLinkState((state) => state);
  const isSignedIn = useUser() !== null;
  return syncStatusOf({
    isSignedIn,
    waiting: waiting.length,
    stuck: refused.length + foreign.length,
    failure,
    syncedAt,
  });
}

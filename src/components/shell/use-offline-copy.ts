import { useEffect } from 'react';

import type { RecordStore } from '@/db/record-store';
import { keepOfflineCopy, requestDurableStorage } from '@/platform/offline-copy';
import { diagnostics } from '@/services/diagnostics';

import { onceSettled } from './once-settled';

function logFailure(error: unknown): Promise<void> {
  return diagnostics.record('offline-copy.failed', error);
}

/** Has the browser keep the app, and the records of an open workspace. */
export function useOfflineCopy(store: RecordStore | undefined): void {
  useEffect(() => onceSettled(() => void keepOfflineCopy().catch(logFailure)), []);

  // Firefox asks the user, which makes sense only once there is something to keep.
  useEffect(() => {
    if (store) requestDurableStorage().catch(logFailure);
  }, [store]);
}

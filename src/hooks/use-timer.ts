import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import type { Saved } from '@contract/records/table';

import { formatElapsed } from '@/lib/sessions/durations';

import { useStoreQuery } from './use-records';
import { useWhileVisible } from './use-visible';
import { useWorkspace } from './use-workspace';

// Checking only once a second would now and then skip one.
const TICK_MS = millisecondsInSecond / 4;

function watchTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** If two devices each started one while offline, the older shows until it is saved. */
export function useRunningSession(): Saved<'session'> | undefined {
  return useStoreQuery(({ records }) => records.where('session', 'endedAt', null).at(0));
}

/** The time since a moment, as a timer reads. It is worked out from the clock, so sleep cannot make it drift. */
export function useElapsed(startedAt: string): string {
  const { store } = useWorkspace();
  return useSyncExternalStore(useWhileVisible(watchTicks), () =>
    formatElapsed(store.now() - Date.parse(startedAt)),
  );
}

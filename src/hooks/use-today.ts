import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayOf } from '@/lib/dates/days';

import { useSettings } from './use-records';
import { useWorkspace } from './use-workspace';

const CHECK_EVERY_MS = 30_000;

function watchClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_EVERY_MS);
  const resumed = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    resumed.remove();
  };
}

/** The user's calendar day as YYYY-MM-DD, which changes at their midnight. */
export function useToday(): string {
  const { store } = useWorkspace();
  const { timeZone } = useSettings();
  return useSyncExternalStore(watchClock, () => dayOf(store.now(), timeZone));
}

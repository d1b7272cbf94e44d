import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { usePreference } from '@/hooks/use-preference';
import { useRunningSession } from '@/hooks/use-timer';
import { flagPreference } from '@/services/preferences';

export const stayAwakePreference = flagPreference('stay-awake', false);

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function WakeLock(): ReactNode {
  useKeepAwake('painting-timer', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while a timer runs, if the user asked for that. */
export default function StayAwake(): ReactNode {
  const [wanted] = usePreference(stayAwakePreference);
  const running = useRunningSession();
  // A browser drops the lock when its page is hidden, so it is taken again on each return.
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return wanted && running && inFront && <WakeLock />;
}

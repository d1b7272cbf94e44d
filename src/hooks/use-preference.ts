import { createContext, useSyncExternalStore } from 'react';

import type { GameSystem } from '@contract/vocabulary';

import { browsedSystemPreference } from '@/services/app-preferences';
import { reportFailure } from '@/services/feedback';
import type { Preference, Preferences } from '@/services/preferences';

import { useProvided } from './use-provided';

export const PreferencesContext = createContext<Preferences | null>(null);

/** Like `useState`, kept on this device. */
export function usePreference<V>(preference: Preference<V>): [V, (value: V) => void] {
  const preferences = useProvided(PreferencesContext);
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(preference));
  return [value, (next) => void preferences.set(preference, next).catch(reportFailure)];
}

export function useBrowsedSystem(): [GameSystem, (system: GameSystem) => void] {
  return usePreference(browsedSystemPreference);
}

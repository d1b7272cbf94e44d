import { createContext, useSyncExternalStore } from 'react';

import { type GameSystem, SYSTEMS } from '@contract/vocabulary';

import { browsedSystemPreference } from '@/services/app-preferences';
import { reportFailure } from '@/services/feedback';
import type { Preference, Preferences } from '@/services/preferences';

import { useProvided } from './use-provided';
import { useStoreQuery } from './use-records';

export const PreferencesContext = createContext<Preferences | null>(null);

/** Like `useState`, kept on this device. */
export function usePreference<V>(preference: Preference<V>): [V, (value: V) => void] {
  const preferences = useProvided(PreferencesContext);
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(preference));
  return [value, (next) => void preferences.set(preference, next).catch(reportFailure)];
}

/** Until the user chooses, as on a new phone, it is the first system that holds a unit. */
export function useBrowsedSystem(): [GameSystem, (system: GameSystem) => void] {
  const [chosen, choose] = usePreference(browsedSystemPreference);
  const system = useStoreQuery(({ records }) =>
    chosen === 'unchosen'
      ? (SYSTEMS.find((held) => records.where('ownedUnit', 'system', held).length > 0) ?? 'primary')
      : chosen,
  );
  return [system, choose];
}

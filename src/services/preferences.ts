import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/platform/key-value';

const PREFIX = 'preference/';

/** A choice that belongs to this device and does not sync. Declare one beside the feature that uses it. */
export interface Preference<V> {
  name: string;
  fallback: V;
  /** A stored value that this refuses reads as the fallback. */
  accepts(value: unknown): value is V;
}

export function choicePreference<V extends string>(
  name: string,
  choices: readonly V[],
  fallback: NoInfer<V>,
): Preference<V> {
  return { name, fallback, accepts: (value): value is V => choices.some((choice) => choice === value) };
}

export function flagPreference(name: string, fallback: boolean): Preference<boolean> {
  return { name, fallback, accepts: (value) => typeof value === 'boolean' };
}

export function textPreference(name: string, fallback: string = ''): Preference<string> {
  return { name, fallback, accepts: (value) => typeof value === 'string' };
}

export function preferenceKey(preference: Preference<unknown>): string {
  return PREFIX + preference.name;
}

export interface Preferences {
  subscribe: StoreApi<unknown>['subscribe'];
  load(storage: KeyValueStorage): Promise<void>;
  get<V>(preference: Preference<V>): V;
  /** Shows at once, and goes back and rejects if it cannot be saved. */
  set<V>(preference: Preference<V>, value: V): Promise<void>;
}

function parse(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function createPreferences(): Preferences {
  const values = createStore<Record<string, unknown>>(() => ({}));
  let loaded: { storage: KeyValueStorage; stopWatching(): void } | undefined;

  async function readAll(storage: KeyValueStorage): Promise<void> {
    const entries = await storage.readPrefix(PREFIX);
    values.setState(Object.fromEntries(entries.map(([key, text]) => [key, parse(text)])), true);
  }

  return {
    subscribe: values.subscribe,

    load(storage) {
      loaded?.stopWatching();
      const stopWatching = storage.watch((keys) => {
        if (keys.some((key) => key.startsWith(PREFIX))) void readAll(storage);
      });
      loaded = { storage, stopWatching };
      return readAll(storage);
    },

    get(preference) {
      const value = values.getState()[preferenceKey(preference)];
      return preference.accepts(value) ? value : preference.fallback;
    },

    async set(preference, value) {
      if (!loaded) throw new Error('Preferences have not been loaded');
      const key = preferenceKey(preference);
      const before = values.getState()[key];
      values.setState({ [key]: value });
      try {
        await loaded.storage.update([], () => new Map([[key, JSON.stringify(value)]]));
      } catch (cause) {
        values.setState({ [key]: before });
        throw new Error('This choice could not be saved. Free some space on this device and try again.', {
          cause,
        });
      }
    },
  };
}

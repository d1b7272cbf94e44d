import { openDB } from 'idb';

import type { KeyValueStorage } from './key-value';

const NAME = 'sprueborn';
const STORE = 'values';

/** IndexedDB, because AsyncStorage on the web is 5 MB of localStorage with no transactions. */
export async function openDeviceStorage(): Promise<KeyValueStorage> {
  const database = await openDB<{ [STORE]: { key: string; value: string } }>(NAME, 1, {
    upgrade: (created) => void created.createObjectStore(STORE),
  });
  const tabs = new BroadcastChannel(NAME);

  return {
    async read(keys) {
      const { store } = database.transaction(STORE);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },

    async readPrefix(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const { store } = database.transaction(STORE);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [key, values[index]]);
    },

    async update(keys, change) {
      const transaction = database.transaction(STORE, 'readwrite');
      const { store } = transaction;
      const write = async (): Promise<string[]> => {
        const writes = change(await Promise.all(keys.map(async (key) => (await store.get(key)) ?? null)));
        const requests = [...writes].map(async ([key, value]) =>
          value === null ? store.delete(key) : store.put(value, key),
        );
        await Promise.all(requests).catch((error: unknown) => {
          // A request that throws before it is queued would leave the earlier ones to commit.
          if (!transaction.error) transaction.abort();
          throw error;
        });
        return [...writes.keys()];
      };
      const [written] = await Promise.all([write(), transaction.done]);
      if (written.length > 0) tabs.postMessage(written);
    },

    watch(listener) {
      const onMessage = (event: MessageEvent<string[]>): void => listener(event.data);
      tabs.addEventListener('message', onMessage);
      return () => tabs.removeEventListener('message', onMessage);
    },
  };
}

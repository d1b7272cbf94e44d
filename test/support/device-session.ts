import { randomUUID } from 'node:crypto';

import { createJournalledStorage } from '@/platform/journalled-storage';
import { Session } from '@/services/session/session';

import { MemoryAsyncStorage } from './memory-async-storage';

/** A keychain on the same disk as the records, so that a kill stops both. */
function keychainOn(disk: MemoryAsyncStorage) {
  return {
    read: async (key) => disk.values.get(key) ?? null,
    write: (key, token) => disk.multiSet([[key, token]]),
    remove: (key) => disk.multiRemove([key]),
  };
}

/** Starts the app's real session on a disk. Pass the same disk again for a restart. */
export function openSession(disk = new MemoryAsyncStorage(), options = {}) {
  return Session.open({
    apiUrl: '',
    storage: createJournalledStorage(disk),
    tokens: keychainOn(disk),
    files: [],
    newId: randomUUID,
    ...options,
  });
}

/** One browser's storage as two tabs see it. Neither hears of the other's writes until `deliver`. */
export function twoTabs(disk = new MemoryAsyncStorage()) {
  const shared = createJournalledStorage(disk);
  const listeners = [new Set(), new Set()];
  const messages = [];
  const tabs = [0, 1].map((tab) => ({
    ...shared,
    async update(keys, change) {
      let writes;
      await shared.update(keys, (held) => (writes = change(held)));
      messages.push(() => listeners[1 - tab].forEach((listener) => listener([...writes.keys()])));
    },
    watch(listener) {
      listeners[tab].add(listener);
      return () => listeners[tab].delete(listener);
    },
  }));
  return { disk, tabs, deliver: () => messages.splice(0).forEach((send) => send()) };
}

import { randomUUID } from 'node:crypto';

import { createJournalledStorage } from '@/platform/journalled-storage';
import type { TokenStore } from '@/platform/token-store';
import { Session } from '@/services/session/session';

import { sha256 } from '../../server/secrets';
import { MemoryAsyncStorage } from './memory-async-storage';

/** A keychain on the same disk as the records, so that a kill stops both. */
function keychainOn(disk: MemoryAsyncStorage): TokenStore {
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
    sha256: async (text) => sha256(text),
    ...options,
  });
}

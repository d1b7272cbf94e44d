import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '@/lib/async/serial-queue';

import type { KeyValueStorage, Writes } from './key-value';

export type AsyncStorageCalls = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

const UNDO_PREFIX = 'journal/undo/';
const OPEN_MARK = 'journal/open';
const WAS_ABSENT = 'absent';
const WAS_PREFIX = '=';

/**
 * Makes AsyncStorage all or nothing, which its `multiSet` is not on iOS. Old values are copied aside, a key each
 * because Android caps a row at 2 MB. While the open mark stands, recovery puts them back.
 */
export function createJournalledStorage(device: AsyncStorageCalls): KeyValueStorage {
  const enqueue = createSerialQueue();
  let journalIsClear = false;

  async function read(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const found = new Map(await device.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  }

  async function readPrefix(prefix: string): Promise<[string, string][]> {
    const keys = (await device.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await read(keys)).map((value, index) => [keys[index], value ?? '']);
  }

  async function apply(writes: Iterable<[string, string | null]>): Promise<void> {
    const removed: string[] = [];
    const set: [string, string][] = [];
    for (const [key, value] of writes) {
      if (value === null) removed.push(key);
      else set.push([key, value]);
    }
    // Removing first frees room on a full device.
    if (removed.length > 0) await device.multiRemove(removed);
    if (set.length > 0) await device.multiSet(set);
  }

  async function recover(): Promise<void> {
    const undo = await readPrefix(UNDO_PREFIX);
    const [open] = await read([OPEN_MARK]);
    if (open) {
      await apply(
        undo.map(([key, was]) => [
          key.slice(UNDO_PREFIX.length),
          was === WAS_ABSENT ? null : was.slice(WAS_PREFIX.length),
        ]),
      );
      await apply([[OPEN_MARK, null]]);
    }
    await clearJournal(undo.map(([key]) => key));
  }

  async function clearJournal(undoKeys: string[]): Promise<void> {
    await apply(undoKeys.map((key) => [key, null]));
    journalIsClear = true;
  }

  async function applyWhole(writes: Writes): Promise<void> {
    const keys = [...writes.keys()];
    const undoKeys = keys.map((key) => UNDO_PREFIX + key);
    const old = await read(keys);
    journalIsClear = false;
    try {
      await apply(old.map((was, index) => [undoKeys[index], was === null ? WAS_ABSENT : WAS_PREFIX + was]));
      await apply([[OPEN_MARK, '1']]);
      await apply(writes);
      await apply([[OPEN_MARK, null]]);
    } catch (error) {
      // If this fails too, the next call recovers before it does anything else.
      await recover().catch(() => undefined);
      throw error;
    }
    await clearJournal(undoKeys).catch(() => undefined);
  }

  function whenRecovered<R>(task: () => Promise<R>): Promise<R> {
    return enqueue(async () => {
      if (!journalIsClear) await recover();
      return task();
    });
  }

  return {
    read: (keys) => whenRecovered(() => read(keys)),
    readPrefix: (prefix) => whenRecovered(() => readPrefix(prefix)),
    update: (keys, change) =>
      whenRecovered(async () => {
        const writes = change(await read(keys));
        await (writes.size > 1 ? applyWhole(writes) : apply(writes));
      }),
    watch: () => () => undefined,
  };
}

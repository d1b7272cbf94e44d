import { createJournalledStorage } from '@/platform/journalled-storage';

import { MemoryAsyncStorage } from './memory-async-storage';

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

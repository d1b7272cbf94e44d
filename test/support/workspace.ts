import { randomUUID } from 'node:crypto';

import type { Tier } from '@contract/tiers';

import { RecordStore } from '@/db/record-store';
import { GUEST_SPACE } from '@/db/space-keys';
import { createJournalledStorage } from '@/platform/journalled-storage';

import { MemoryAsyncStorage } from './memory-async-storage';

/** Starts the app's real store on a device. Pass the same `device` again for a restart. */
export async function openWorkspace({
  tier = 'free' as Tier,
  device = new MemoryAsyncStorage(),
  space = GUEST_SPACE,
  clock = () => Date.now(),
} = {}) {
  const store = await RecordStore.open({
    storage: createJournalledStorage(device),
    space,
    newId: randomUUID,
    clock,
  });
  return { store, tier, device };
}

export const WARRIORS = {
  catalogUnitId: 'p.necrons.necron-warriors',
  name: 'Necron Warriors',
  system: 'primary',
  factionId: 'necrons',
  role: 'battleline',
  models: 10,
} as const;

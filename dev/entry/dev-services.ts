import { randomUUID } from 'expo-crypto';

import { TIERS } from '@contract/tiers';

import { RecordStore } from '@/db/record-store';
import { GUEST_SPACE } from '@/db/space-keys';
import type { KeyValueStorage, Writes } from '@/platform/key-value';
import { themeModePreference } from '@/services/app-preferences';
import { deviceServices } from '@/services/device-services';
import { preferenceKey } from '@/services/preferences';
import type { Services } from '@/services/services';
import { readSession, sessionWrite } from '@/services/session/saved-session';

import { readChoice, writeChoice } from './choices';
import { localBilling } from './local-billing';

const SEEDED_KEY = 'dev/sample';
const ONE_TIME_CHOICES = ['sample', 'guest', 'skin'] as const;

/** Replaces the guest's records. */
async function seedGuest(storage: KeyValueStorage, size: number): Promise<void> {
  const { seedSample } = await import('../samples');
  const store = await RecordStore.open({ storage, space: GUEST_SPACE, newId: randomUUID });
  await store.erase();
  if (size > 0) await seedSample(store, size);
  store.close();
}

async function openPreparedStorage(): Promise<KeyValueStorage> {
  const storage = await deviceServices.openStorage();
  const [sample, guest, skin] = ONE_TIME_CHOICES.map(readChoice);
  if (!sample && !guest && !skin) return storage;

  const enters = (sample || guest) && (await readSession(storage)).kind === 'nobody';
  const writes: Writes = enters ? sessionWrite({ kind: 'guest' }) : new Map();
  const [seeded] = await storage.read([SEEDED_KEY]);
  if (sample && sample !== seeded) {
    await seedGuest(storage, Number(sample));
    writes.set(SEEDED_KEY, sample);
  }
  if (skin) writes.set(preferenceKey(themeModePreference), JSON.stringify(skin));
  await storage.update([], () => writes);
  for (const name of ONE_TIME_CHOICES) writeChoice(name, '');
  return storage;
}

const apiUrl = readChoice('api') || deviceServices.apiUrl;

export const devServices: Services = {
  ...deviceServices,
  openStorage: openPreparedStorage,
  apiUrl,
  billing: readChoice('billing') === 'none' ? null : localBilling(apiUrl),
  guestTier: TIERS.find((tier) => tier === readChoice('tier')) ?? 'free',
};

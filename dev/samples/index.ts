import { millisecondsInDay } from 'date-fns/constants';

import { readSettings } from '@/db/read-settings';
import type { RecordStore } from '@/db/record-store';
import { dayOf } from '@/lib/dates/days';

import { seedArmies } from './armies';
import { seedPaints } from './paints';
import { createRandom } from './random';
import type { Seeder } from './sample';
import { seedSpending } from './spending';
import { seedUnits } from './units';
import { seedWorkbench } from './workbench';

/** In order: a seeder may use the records of those before it. */
const SEEDERS: Seeder[] = [seedUnits, seedArmies, seedWorkbench, seedPaints, seedSpending];

/** Fills a store with a believable collection of `size` unit rows. The same seed gives the same one. */
export async function seedSample(
  store: RecordStore,
  size: number,
  seed: number = 1,
  seeders: Seeder[] = SEEDERS,
): Promise<void> {
  const now = store.now();
  const { timeZone } = readSettings(store.records);
  const momentAgo = (days: number): string => new Date(now - days * millisecondsInDay).toISOString();
  const dayAgo = (days: number): string => dayOf(now - days * millisecondsInDay, timeZone);
  for (const seeder of seeders) await seeder({ store, size, random: createRandom(seed), dayAgo, momentAgo });
}

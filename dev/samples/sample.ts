import type { RecordStore } from '@/db/record-store';

import type { Random } from './random';

/** What each area's seeder works with. */
export interface Sample {
  /** It already holds what the earlier seeders wrote. `store.write` checks no tier limit. */
  store: RecordStore;
  /** The number of unit rows. */
  size: number;
  random: Random;
  /** The calendar day so many days before today. */
  dayAgo(days: number): string;
  /** The ISO moment so many days before now; fractions count. */
  momentAgo(days: number): string;
}

export type Seeder = (sample: Sample) => Promise<void>;

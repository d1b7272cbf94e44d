import type { Tier } from '@contract/tiers';

import type { KeyValueStorage } from '@/platform/key-value';

import type { BillingAdapter } from './billing';

/** What an entry hands to the app. */
export interface Services {
  openStorage(): Promise<KeyValueStorage>;
  /** Null in a build that has no API, which serves guests only. */
  apiUrl: string | null;
  guestTier: Tier;
  /** Null in a build that cannot start a purchase. */
  billing: BillingAdapter | null;
}

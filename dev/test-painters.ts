import type { Vendor } from '@contract/api/vendors';
import type { Tier } from '@contract/tiers';

export interface TestPainter {
  name: string;
  provider: Vendor;
  tier: Tier;
  units: number;
  posts: number;
}

/** One circle of friends, spread over both providers so that either sign-in button leads into it. */
export const TEST_PAINTERS: TestPainter[] = [
  { name: 'Test painter A', provider: 'google', tier: 'hero', units: 200, posts: 3 },
  { name: 'Test painter B', provider: 'apple', tier: 'hero', units: 300, posts: 5 },
  { name: 'Test painter C', provider: 'google', tier: 'premium', units: 120, posts: 0 },
  { name: 'Test painter D', provider: 'apple', tier: 'free', units: 20, posts: 0 },
  { name: 'Test painter E', provider: 'google', tier: 'free', units: 0, posts: 0 },
];

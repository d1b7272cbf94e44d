import type { Status } from '@contract/vocabulary';

import { shiftDay } from '@/lib/dates/wall-clock';

/** For this long after their first unit, people are mostly entering what they already own. */
const CATALOGUING_DAYS = 14;

export interface Arrival {
  status?: Status;
  /** What the user said: a day, or null for "long ago". */
  acquiredOn?: string | null;
  logSpending?: boolean;
}

/**
 * When a unit that joins the collection today was acquired. Unless the user says, only a likely new
 * purchase is dated, since Stats counts it as bought. `held` is the collection so far, oldest first.
 */
export function acquisitionDay(
  { status = 'unbuilt', acquiredOn, logSpending }: Arrival,
  held: readonly { createdAt: string }[],
  today: string,
): string | null {
  if (status === 'wishlist') return null;
  if (acquiredOn !== undefined) return acquiredOn;
  const isCatalogued = held.length > 0 && held[0].createdAt < shiftDay(today, -CATALOGUING_DAYS);
  return logSpending || (status === 'unbuilt' && isCatalogued) ? today : null;
}

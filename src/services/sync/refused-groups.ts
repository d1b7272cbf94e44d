import { describeRefusal, type Tier, tierThatLifts } from '@contract/tiers';

import type { IndexedRecord } from '@/db/record-index';
import type { RefusalReason } from '@/db/stored-value';
import { groupBy } from '@/lib/lists/group-by';

export interface RefusedGroup {
  records: IndexedRecord[];
  /** Why they were refused, and what to do. */
  advice: string;
  upgradeHelps: boolean;
}

function upgradeHelps(reason: RefusalReason | undefined, tier: Tier): boolean {
  return reason !== undefined && !('fault' in reason) && tierThatLifts(reason, tier) !== null;
}

function adviceOn(reason: RefusalReason | undefined, tier: Tier): string {
  if (!reason || 'fault' in reason)
    return 'The server could not accept what is in them. Correct or delete them, and they sync again.';
  const remedy =
    'feature' in reason ? 'upgrade' : upgradeHelps(reason, tier) ? 'upgrade or make room' : 'make room';
  return `${describeRefusal(reason, tier)} Nothing is lost: syncing carries on when you ${remedy}.`;
}

export function groupRefused(refused: readonly IndexedRecord[], tier: Tier): RefusedGroup[] {
  return [...groupBy(refused, ({ reason }) => adviceOn(reason, tier))].map(([advice, records]) => ({
    records,
    advice,
    upgradeHelps: upgradeHelps(records[0].reason, tier),
  }));
}

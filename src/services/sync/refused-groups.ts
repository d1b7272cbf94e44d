import { isRecordType, RECORD_TABLE } from '@contract/records/table';
import { describeRefusal, type Tier, tierThatLifts } from '@contract/tiers';

import type { IndexedRecord } from '@/db/record-index';
import type { RefusalReason } from '@/db/stored-value';
import { groupBy } from '@/lib/lists/group-by';

export interface RefusedGroup {
  key: string;
  /** What kind of record they are. */
  label: string;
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
    return 'The server could not accept what is in them. Correct them to sync.';
  const remedy =
    'feature' in reason ? 'Upgrade' : upgradeHelps(reason, tier) ? 'Upgrade or make room' : 'Make room';
  return `${describeRefusal(reason, tier)} ${remedy} to sync.`;
}

function labelOf({ envelope: { type } }: IndexedRecord): string {
  return isRecordType(type) ? RECORD_TABLE[type].label : 'Other records';
}

/** By kind of record and reason, the largest group first. */
export function groupRefused(refused: readonly IndexedRecord[], tier: Tier): RefusedGroup[] {
  return [...groupBy(refused, (record) => labelOf(record) + adviceOn(record.reason, tier))]
    .map(([key, records]) => ({
      key,
      label: labelOf(records[0]),
      records,
      advice: adviceOn(records[0].reason, tier),
      upgradeHelps: upgradeHelps(records[0].reason, tier),
    }))
    .sort((a, b) => b.records.length - a.records.length);
}

import type { Usage } from '@contract/records/entry';
import { isRecordType, RECORD_TABLE, type RecordType } from '@contract/records/table';
import { LIMITS, type Tier, TierError } from '@contract/tiers';
import { isBroughtBack, usageKey, usageOf } from '@contract/usage';

import type { Draft, RecordChange } from '@/db/draft';
import type { RecordReader } from '@/db/record-index';

/** How far a change may go: to the tier's limit, to the most held for what it brings back, or without bound. */
export type Allowance = 'limit' | 'most-held' | 'unlimited';

/** The most that has been held of each limit, kept only where that is above the free limit. */
export type Peaks = Record<string, number>;

export const PEAKS_NOTE = 'peaks';

type Growth = Usage & { type: RecordType };

function growthByLimit(draft: Draft): Map<string, Growth> {
  const growth = new Map<string, Growth>();
  const add = (type: RecordType, usage: Usage | null, sign: number): void => {
    if (!usage) return;
    const key = usageKey(usage);
    growth.set(key, { ...usage, type, amount: (growth.get(key)?.amount ?? 0) + sign * usage.amount });
  };
  for (const { type, before, after } of draft.changes) {
    if (!isRecordType(type)) continue;
    add(type, usageOf(before), -1);
    add(type, usageOf(after), 1);
  }
  return growth;
}

function growsAnew(change: RecordChange): boolean {
  const [before, after] = [change.before, change.after].map((record) => usageOf(record)?.amount ?? 0);
  return after > before && !isBroughtBack(change);
}

/** How much of each limit the live records of one type take. */
export function usageByLimit<T extends RecordType>(records: RecordReader, type: T): Map<string, number> {
  const held = new Map<string, number>();
  for (const record of records.all(type)) {
    const usage = RECORD_TABLE[type].usage?.(record);
    if (usage) held.set(usageKey(usage), (held.get(usageKey(usage)) ?? 0) + usage.amount);
  }
  return held;
}

/** Throws when a draft grows past a limit. Returns the peaks that it raises. */
export function checkLimits(draft: Draft, tier: Tier, allowance: Allowance, peaks: Peaks): Peaks {
  const raised: Peaks = {};
  const heldByType = new Map<RecordType, Map<string, number>>();
  const onlyBringsBack = allowance === 'most-held' && !draft.changes.some(growsAnew);
  for (const [key, { type, limit, amount }] of growthByLimit(draft)) {
    if (amount === 0) continue;
    if (!heldByType.has(type)) heldByType.set(type, usageByLimit(draft.before, type));
    const held = heldByType.get(type)?.get(key) ?? 0;
    const peak = peaks[key] ?? 0;
    const ceiling = { limit: 0, 'most-held': onlyBringsBack ? peak : 0, unlimited: Infinity }[allowance];
    if (amount > 0 && held + amount > Math.max(LIMITS[limit][tier], ceiling))
      throw new TierError({ limit }, tier);
    const most = Math.max(held, held + amount);
    if (most > Math.max(peak, LIMITS[limit].free)) raised[key] = most;
  }
  return raised;
}

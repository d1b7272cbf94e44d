import type { PushAnswer } from '@contract/api/sync.schema';
import { type Envelope, isDeleted, isTombstone, recordKey, sameEnvelope } from '@contract/envelope';
import type { Usage } from '@contract/records/entry';
import { isRecordType } from '@contract/records/table';
import { type Feature, hasFeature, LIMITS, type Refusal, type Tier } from '@contract/tiers';
import { featureNeeded, isBroughtBack, usageKey, usageOf } from '@contract/usage';

import { runOf } from '@/lib/challenges/runs';

import { checkedMerge } from './check-envelope';
import { readOnce } from './read-once';

// What a push may store, worked out with no database: `planPush`, then `admitChanges`.

export interface HeldRecord {
  envelope: Envelope;
  /** A paid feature that a deleted record came to use without the plan for it. Bringing it back needs that plan. */
  unpaid: Feature | null;
}

export interface Change {
  before: Envelope | undefined;
  after: Envelope;
  unpaid: Feature | null;
  freed: Usage | null;
  taken: Usage | null;
}

export interface PushPlan extends Pick<PushAnswer, 'invalid'> {
  changes: Change[];
  /** Merged records that differ from what was sent. */
  corrected: Envelope[];
}

export interface Allowance {
  tier: Tier;
  /** How much the user holds now, for each of `movedUsageKeys`. */
  usage: ReadonlyMap<string, number>;
  /** The most that they have held, kept only where that is above the free limit. */
  peaks: Record<string, number>;
}

/** A challenge's record says whether it is free, but the library has the last word. */
function challengeFeature(after: Envelope, before: Envelope | undefined): Feature | null {
  if (after.type !== 'challenge') return null;
  const [run, earlier] = [after, before].map((joined) => joined && runOf(readOnce('challenge', joined)));
  return run && !run.challenge.free && run.id !== earlier?.id ? 'challengeLibrary' : null;
}

function unpaidFeature(after: Envelope, held: HeldRecord | undefined, tier: Tier): Feature | null {
  if (!isRecordType(after.type) || isTombstone(after)) return null;
  const undeleted = isDeleted(after) ? { ...after, deletedAt: undefined } : after;
  const needed = [
    featureNeeded(after.type, undeleted, held?.envelope, readOnce),
    challengeFeature(after, held?.envelope),
    held?.unpaid,
  ];
  return needed.find((feature) => feature && !hasFeature(tier, feature)) ?? null;
}

/** Merges what was sent into what is held, which is keyed by `recordKey`. */
export function planPush(
  sent: readonly Pick<Envelope, 'type' | 'id'>[],
  held: ReadonlyMap<string, HeldRecord>,
  tier: Tier,
  now: number,
): PushPlan {
  const plan: PushPlan = { changes: [], corrected: [], invalid: [] };
  const results = new Map<string, { incoming: Envelope; merged: Envelope }>();
  for (const record of sent) {
    const key = recordKey(record);
    const result = checkedMerge(results.get(key)?.merged ?? held.get(key)?.envelope, record, now);
    if ('fault' in result) plan.invalid.push({ type: record.type, id: record.id, message: result.fault });
    else results.set(key, result);
  }
  for (const [key, { incoming, merged: after }] of results) {
    const before = held.get(key)?.envelope;
    if (!sameEnvelope(incoming, after)) plan.corrected.push(after);
    if (before && sameEnvelope(before, after)) continue;
    const unpaid = unpaidFeature(after, held.get(key), tier);
    plan.changes.push({
      before,
      after,
      unpaid,
      freed: usageOf(before, readOnce),
      taken: usageOf(after, readOnce),
    });
  }
  return plan;
}

function growthOf({ freed, taken }: Change): number {
  if (!taken) return 0;
  return taken.amount - (freed && usageKey(freed) === usageKey(taken) ? freed.amount : 0);
}

function movesUsage(change: Change): boolean {
  return !change.taken || growthOf(change) !== 0;
}

/** The limits whose totals these changes would move. Most edits move none. */
export function movedUsageKeys(changes: Change[]): string[] {
  const moved = changes.filter(movesUsage).flatMap(({ freed, taken }) => [freed ?? [], taken ?? []].flat());
  return [...new Set(moved.map(usageKey))];
}

/** Changes that free room go first, and those with the higher ceiling last. */
function turnOf(change: Change): number {
  if (growthOf(change) <= 0) return 0;
  return isBroughtBack(change) ? 2 : 1;
}

export function admitChanges(
  changes: Change[],
  allowance: Allowance,
): { stored: Change[]; refused: PushAnswer['refused']; peaks: Allowance['peaks'] } {
  const usage = new Map(allowance.usage);
  const peaks = { ...allowance.peaks };
  const stored: Change[] = [];
  const refused: PushAnswer['refused'] = [];

  function refusalOf(change: Change): Refusal | null {
    const { after, unpaid, taken } = change;
    if (unpaid && !isDeleted(after)) return { feature: unpaid };
    if (!taken || growthOf(change) <= 0) return null;
    const key = usageKey(taken);
    const ceiling = Math.max(
      LIMITS[taken.limit][allowance.tier],
      isBroughtBack(change) ? (peaks[key] ?? 0) : 0,
    );
    return (usage.get(key) ?? 0) + growthOf(change) > ceiling ? { limit: taken.limit } : null;
  }

  function count(moved: Usage | null, sign: 1 | -1): void {
    if (!moved) return;
    const key = usageKey(moved);
    const before = usage.get(key) ?? 0;
    const after = before + sign * moved.amount;
    const most = Math.max(before, after, peaks[key] ?? 0);
    usage.set(key, after);
    if (most > LIMITS[moved.limit].free) peaks[key] = most;
  }

  for (const change of [...changes].sort((a, b) => turnOf(a) - turnOf(b))) {
    const refusal = refusalOf(change);
    if (refusal) {
      refused.push({ type: change.after.type, id: change.after.id, refusal });
      continue;
    }
    stored.push(change);
    if (!movesUsage(change)) continue;
    count(change.freed, -1);
    count(change.taken, 1);
  }
  return { stored, refused, peaks };
}

import { and, eq, inArray, sql, sum } from 'drizzle-orm';

import { type Envelope, isDeleted, isTombstone, recordKey } from '@contract/envelope';
import type { Tier } from '@contract/tiers';
import { usageKey } from '@contract/usage';

import type { Transaction } from '../db/database';
import { storableText } from '../db/storable-text';
import { randomToken } from '../secrets';
import type { Allowance, Change, HeldRecord } from './admit';
import type { Write } from './cursor';
import { records, syncWrites, usagePeaks } from './tables';

// A batch travels as one array a column, so a push takes the same few statements whatever its size.

const WRITE_TOKEN_BYTES = 9;

export async function readHeld(
  tx: Transaction,
  userId: string,
  wanted: readonly Pick<Envelope, 'type' | 'id'>[],
): Promise<Map<string, HeldRecord>> {
  const types = sql.param(wanted.map(({ type }) => storableText(type)));
  const ids = sql.param(wanted.map(({ id }) => storableText(id)));
  // The limit keeps this to one look-up a key, however stale the planner's statistics are.
  const { rows } = await tx.execute<Pick<HeldRecord, 'envelope' | 'unpaid'>>(sql`
    select held.* from unnest(${types}::text[], ${ids}::text[]) as wanted (type, id), lateral (
      select envelope, unpaid from ${records}
      where user_id = ${userId} and type = wanted.type and id = wanted.id limit 1
    ) as held`);
  return new Map(rows.map((row) => [recordKey(row.envelope), row]));
}

export async function readAllowance(
  tx: Transaction,
  userId: string,
  tier: Tier,
  keys: string[],
): Promise<Allowance> {
  if (keys.length === 0) return { tier, usage: new Map(), peaks: {} };
  const usage = await tx
    .select({ key: sql<string>`${records.usageKey}`, amount: sum(records.usageAmount).mapWith(Number) })
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.usageKey, keys)))
    .groupBy(records.usageKey);
  const peaks = await tx
    .select()
    .from(usagePeaks)
    .where(and(eq(usagePeaks.userId, userId), inArray(usagePeaks.usageKey, keys)));
  return {
    tier,
    usage: new Map(usage.map(({ key, amount }) => [key, amount])),
    peaks: Object.fromEntries(peaks.map((peak) => [peak.usageKey, peak.amount])),
  };
}

export async function savePeaks(tx: Transaction, userId: string, peaks: Allowance['peaks']): Promise<void> {
  const rows = Object.entries(peaks).map(([key, amount]) => ({ userId, usageKey: key, amount }));
  if (rows.length === 0) return;
  await tx
    .insert(usagePeaks)
    .values(rows)
    .onConflictDoUpdate({
      target: [usagePeaks.userId, usagePeaks.usageKey],
      set: { amount: sql`excluded.amount` },
    });
}

/** Gives each change the next number after `head`, and returns the new head. */
export async function saveChanges(
  tx: Transaction,
  userId: string,
  changes: Change[],
  head: Write,
): Promise<Write> {
  const write = { seq: head.seq + changes.length, token: randomToken(WRITE_TOKEN_BYTES) };
  const column = (valueOf: (change: Change) => unknown): unknown => sql.param(changes.map(valueOf));
  await tx.execute(sql`
    with noted as ${tx.insert(syncWrites).values({ userId, ...write })}
    insert into ${records} (user_id, type, id, seq, envelope, bytes, deleted, binned_at, usage_key, usage_amount, unpaid)
    select ${userId}::uuid, type, id, ${head.seq}::bigint + place, envelope::json, octet_length(envelope),
      deleted, binned_at, usage_key, usage_amount, unpaid
    from unnest(
      ${column(({ after }) => after.type)}::text[],
      ${column(({ after }) => after.id)}::text[],
      ${column(({ after }) => JSON.stringify(after))}::text[],
      ${column(({ after }) => isDeleted(after))}::boolean[],
      ${column(({ after }) => (isDeleted(after) && !isTombstone(after) ? after.deletedAt : null))}::bigint[],
      ${column(({ taken }) => taken && usageKey(taken))}::text[],
      ${column(({ taken }) => taken && taken.amount)}::integer[],
      ${column(({ unpaid }) => unpaid)}::text[]
    ) with ordinality as sent (type, id, envelope, deleted, binned_at, usage_key, usage_amount, unpaid, place)
    on conflict (user_id, type, id) do update set
      seq = excluded.seq, envelope = excluded.envelope, bytes = excluded.bytes, deleted = excluded.deleted,
      binned_at = excluded.binned_at, usage_key = excluded.usage_key, usage_amount = excluded.usage_amount,
      unpaid = excluded.unpaid`);
  return write;
}

import { and, eq, inArray, sql, sum } from 'drizzle-orm';

import { type Envelope, isDeleted, isTombstone, recordKey } from '@contract/envelope';
import type { Tier } from '@contract/tiers';
import { usageKey } from '@contract/usage';

import type { Queries, Transaction } from '../db/database';
import { type Connection, statement } from '../db/statement';
import { storableText } from '../db/storable-text';
import { randomToken } from '../secrets';
import type { Allowance, Change, HeldRecord } from './admit';
import type { Write } from './cursor';
import { records, usagePeaks } from './tables';

// A batch travels as one array a column, so a push takes the same few statements whatever its size.

const WRITE_TOKEN_BYTES = 9;

// The limit keeps this to one look-up a key, however stale the planner's statistics are.
const selectHeld = statement<[userId: string, types: string[], ids: string[]], HeldRecord>(
  'held records',
  `select held.* from unnest($2::text[], $3::text[]) as wanted (type, id), lateral (
     select envelope, unpaid from records where user_id = $1 and type = wanted.type and id = wanted.id limit 1
   ) as held`,
);

// Envelopes go as lines of one text, since an array would need every quote in them escaped.
const upsertRecords = statement<
  [userId: string, lastSeq: number, token: string, envelopes: string, ...columns: unknown[][]]
>(
  'write records',
  `with noted as (
     insert into sync_writes (user_id, seq, token) values ($1::uuid, $2::bigint + cardinality($5::text[]), $3)
   )
   insert into records (user_id, seq, type, id, envelope, bytes, deleted, binned_at, usage_key, usage_amount, unpaid)
   select $1, $2 + place, type, id, envelope::json, octet_length(envelope), deleted, binned_at, key, amount, unpaid
   from unnest(
     string_to_array($4, chr(10)), $5::text[], $6::text[], $7::boolean[], $8::bigint[], $9::text[], $10::int[], $11::text[]
   ) with ordinality as sent (envelope, type, id, deleted, binned_at, key, amount, unpaid, place)
   on conflict (user_id, type, id) do update set
     seq = excluded.seq, envelope = excluded.envelope, bytes = excluded.bytes, deleted = excluded.deleted,
     binned_at = excluded.binned_at, usage_key = excluded.usage_key, usage_amount = excluded.usage_amount,
     unpaid = excluded.unpaid`,
);

/** In the order that `upsertRecords` unnests them. */
const SENT_COLUMNS: ((change: Change) => unknown)[] = [
  ({ after }) => after.type,
  ({ after }) => after.id,
  ({ after }) => isDeleted(after),
  ({ after }) => (isDeleted(after) && !isTombstone(after) ? after.deletedAt : null),
  ({ taken }) => taken && usageKey(taken),
  ({ taken }) => taken && taken.amount,
  ({ unpaid }) => unpaid,
];

export async function readHeld(
  connection: Connection,
  userId: string,
  wanted: readonly Pick<Envelope, 'type' | 'id'>[],
): Promise<Map<string, HeldRecord>> {
  const types = wanted.map(({ type }) => storableText(type));
  const ids = wanted.map(({ id }) => storableText(id));
  const rows = await selectHeld(connection, userId, types, ids);
  return new Map(rows.map((row) => [recordKey(row.envelope), row]));
}

export async function readPeaks(db: Queries, userId: string): Promise<Allowance['peaks']> {
  const peaks = await db.select().from(usagePeaks).where(eq(usagePeaks.userId, userId));
  return Object.fromEntries(peaks.map((peak) => [peak.usageKey, peak.amount]));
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
  return {
    tier,
    usage: new Map(usage.map(({ key, amount }) => [key, amount])),
    peaks: await readPeaks(tx, userId),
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
  connection: Connection,
  userId: string,
  changes: Change[],
  head: Write,
): Promise<Write> {
  const token = randomToken(WRITE_TOKEN_BYTES);
  await upsertRecords(
    connection,
    userId,
    head.seq,
    token,
    changes.map(({ after }) => JSON.stringify(after)).join('\n'),
    ...SENT_COLUMNS.map((column) => changes.map(column)),
  );
  return { seq: head.seq + changes.length, token };
}

import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { PullAnswer } from '@contract/api/sync.schema';

import type { Viewer } from '../auth/sessions';
import type { Queries } from '../db/database';
import { formatCursor, locateCursor } from './cursor';
import { records } from './tables';

const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2 * 1024 * 1024;

export async function pullRecords(
  db: Queries,
  { userId, tier }: Viewer,
  since: string | undefined,
): Promise<PullAnswer> {
  const { readSeq, head } = await locateCursor(db, userId, since);
  // Nothing past `head` is sent, since the cursor could not vouch for it.
  const page = db
    .select({
      seq: records.seq,
      envelope: records.envelope,
      bytesBefore: sql`sum(${records.bytes}) over (order by ${records.seq}) - ${records.bytes}`.as(
        'bytes_before',
      ),
    })
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.seq, readSeq), lte(records.seq, head.seq)))
    .orderBy(records.seq)
    .limit(PAGE_RECORDS)
    .as('page');
  const rows =
    readSeq < head.seq
      ? await db.select().from(page).where(lt(page.bytesBefore, PAGE_BYTES)).orderBy(page.seq)
      : [];
  const reached = rows.at(-1)?.seq ?? head.seq;
  return {
    records: rows.map((row) => row.envelope),
    cursor: formatCursor(reached, head),
    more: reached < head.seq,
    serverTime: Date.now(),
    tier,
  };
}

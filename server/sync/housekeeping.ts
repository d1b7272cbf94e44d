import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { and, eq, exists, gt, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { DELETED_DAYS_KEPT, type Envelope } from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';

import { groupBy } from '@/lib/lists/group-by';

import type { Context } from '../context';
import { pushRecords } from './push';
import { records, syncWrites } from './tables';

/** A device that stays away longer than this, while others write, syncs everything once. */
const WRITE_DAYS_KEPT = 180;

/** Pushes a tombstone for each expired deletion, so that one brought back meanwhile wins as it would anywhere. */
export async function expireDeletions(context: Context, stopping: AbortSignal): Promise<void> {
  const cutOff = Date.now() - DELETED_DAYS_KEPT * millisecondsInDay;
  while (!stopping.aborted) {
    const expired = await context.db
      .select({ userId: records.userId, type: records.type, id: records.id, binnedAt: records.binnedAt })
      .from(records)
      .where(lt(records.binnedAt, cutOff))
      .limit(INPUT_LIMITS.pushRecords);
    for (const [userId, rows] of groupBy(expired, (row) => row.userId)) {
      const tombstones = rows.map(({ type, id, binnedAt }): Envelope => ({
        type,
        id,
        cells: {},
        deletedAt: Number(binnedAt),
      }));
      await pushRecords(context, userId, { records: tombstones });
    }
    if (expired.length < INPUT_LIMITS.pushRecords) return;
  }
}

/** A user's newest write is their counter, so it always stays. */
export async function forgetOldWrites({ db }: Context): Promise<void> {
  const later = alias(syncWrites, 'later');
  const cutOff = subDays(Date.now(), WRITE_DAYS_KEPT);
  const oldSuccessors = db
    .select()
    .from(later)
    .where(
      and(eq(later.userId, syncWrites.userId), gt(later.seq, syncWrites.seq), lt(later.writtenAt, cutOff)),
    );
  await db.delete(syncWrites).where(and(lt(syncWrites.writtenAt, cutOff), exists(oldSuccessors)));
}

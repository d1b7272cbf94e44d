import type { Push, PushAnswer } from '@contract/api/sync.schema';
import { type Envelope, recordKey } from '@contract/envelope';

import { lockUser } from '../account/users';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { admitChanges, movedUsageKeys, planPush } from './admit';
import { formatCursor, locateCursor } from './cursor';
import { readAllowance, readHeld, saveChanges, savePeaks } from './record-rows';

type UncheckedPush = Omit<Push, 'records'> & { records: Pick<Envelope, 'type' | 'id'>[] };

/** The one way that records are written. It stores what is valid and fits the tier, and is safe to repeat. */
export function pushRecords(context: Context, userId: string, push: UncheckedPush): Promise<PushAnswer> {
  return transact(context, async (work) => {
    const { tx, connection } = work;
    const tier = await lockUser(work, userId);
    const { readSeq, head } = await locateCursor(connection, userId, push.since);
    const plan = planPush(push.records, await readHeld(connection, userId, push.records), tier, Date.now());
    const allowance = await readAllowance(tx, userId, tier, movedUsageKeys(plan.changes));
    const { stored, refused, peaks } = admitChanges(plan.changes, allowance);

    let newest = head;
    if (stored.length > 0) {
      newest = await saveChanges(connection, userId, stored, head);
      await savePeaks(tx, userId, peaks);
      work.afterCommit(() =>
        context.live.send({ userIds: [userId], exceptSocket: push.socketId }, 'records:changed'),
      );
      for (const resource of context.resources) {
        await resource.onRecordsWritten?.({ ...work, userId, tier, changes: stored }, context);
      }
    }

    const unstored = new Set(refused.map(recordKey));
    // A device that had read everything need not pull its own write back.
    const isBehind = readSeq < head.seq;
    return {
      cursor: formatCursor(isBehind ? readSeq : newest.seq, newest),
      more: isBehind,
      serverTime: Date.now(),
      tier,
      records: plan.corrected.filter((record) => !unstored.has(recordKey(record))),
      refused,
      invalid: plan.invalid,
    };
  });
}

import type { PullAnswer, PushAnswer } from '@contract/api/sync.schema';
import { type Envelope, keptOf, mergeEnvelopes, recordKey, sameEnvelope } from '@contract/envelope';

import type { Rewrite } from '@/db/record-store';
import { isCells, type RefusalReason, type StoredRecord } from '@/db/stored-value';

// What the server's answers make of the records on the disk, which may have been edited since the request left.

/** A record leaves the queue only when the server's copy holds everything that this device's does. */
function mergeRemote(held: StoredRecord | undefined, remote: Envelope, serverTime: number): StoredRecord {
  const isSame = !held || sameEnvelope(held.envelope, remote);
  const envelope = keptOf(isSame ? remote : mergeEnvelopes(held.envelope, remote), serverTime);
  return { envelope, mark: sameEnvelope(envelope, keptOf(remote, serverTime)) ? undefined : 'waiting' };
}

export function settlePull({ records, serverTime }: PullAnswer): Rewrite[] {
  return records
    .filter((remote) => isCells(remote.cells))
    .map((remote) => ({
      type: remote.type,
      id: remote.id,
      apply: (held) => mergeRemote(held, remote, serverTime),
    }));
}

export function settleRefusal(sent: Envelope, reason: RefusalReason): Rewrite {
  return {
    type: sent.type,
    id: sent.id,
    apply: (held) =>
      held?.mark && sameEnvelope(held.envelope, sent)
        ? { envelope: sent, mark: 'refused', reason }
        : undefined,
  };
}

export function settlePush(batch: Envelope[], answer: PushAnswer): Rewrite[] {
  const corrected = new Map(answer.records.map((record) => [recordKey(record), record]));
  const reasons = new Map<string, RefusalReason>();
  for (const refused of answer.refused) reasons.set(recordKey(refused), refused.refusal);
  for (const invalid of answer.invalid) reasons.set(recordKey(invalid), { fault: invalid.message });

  return batch.map((sent) => {
    const reason = reasons.get(recordKey(sent));
    if (reason) return settleRefusal(sent, reason);
    const stored = corrected.get(recordKey(sent)) ?? sent;
    return { type: sent.type, id: sent.id, apply: (held) => mergeRemote(held, stored, answer.serverTime) };
  });
}

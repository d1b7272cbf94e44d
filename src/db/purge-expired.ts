import {
  type Envelope,
  isExpired,
  isTombstone,
  newestStamp,
  nextStamp,
  tombstoneOf,
} from '@contract/envelope';
import { RECORD_TABLE, RECORD_TYPES, type RecordType } from '@contract/records/table';

import type { RecordStore, Rewrite } from './record-store';

function purge({ type, id }: Envelope, now: number): Rewrite {
  return {
    type,
    id,
    apply: (held) =>
      held && isExpired(held.envelope, now)
        ? { mark: held.mark && 'waiting', envelope: tombstoneOf(held.envelope) }
        : undefined,
  };
}

function purgeOrphans(store: RecordStore, type: RecordType, now: number): Rewrite[] {
  return store.records.views(type).flatMap((record): Rewrite[] => {
    const parent = store.records.parentOf(type, record);
    if (record.deletedAt || !parent || !isExpired(parent, now)) return [];
    const apply: Rewrite['apply'] = (held) =>
      held && {
        envelope: tombstoneOf({ ...held.envelope, deletedAt: nextStamp(held.envelope, newestStamp(parent)) }),
        mark: 'waiting',
      };
    return [{ type, id: record.id, apply }];
  });
}

/**
 * Leaves only the id and stamp of records deleted over 30 days ago, and of their dependants.
 * For an account, call it after a pull: another device may have brought one back.
 */
export async function purgeExpired(store: RecordStore, now: number = store.now()): Promise<void> {
  await store.readRest();
  const expired = store.records
    .everything()
    .filter(({ envelope }) => isExpired(envelope, now) && !isTombstone(envelope));
  await store.rewrite([
    ...expired.map(({ envelope }) => purge(envelope, now)),
    ...RECORD_TYPES.filter((type) => RECORD_TABLE[type].parent).flatMap((type) =>
      purgeOrphans(store, type, now),
    ),
  ]);
}

import type { Envelope } from '@contract/envelope';
import type { Refusal } from '@contract/tiers';

import { FORMAT_VERSION, migrateValue } from './migrations';

/** `waiting` is in the sync queue; `refused` was turned down by the server and stays on the device. */
export type SyncMark = 'waiting' | 'refused';

/** Why the server turned a record down: the plan has no room for it, or it is not valid. */
export type RefusalReason = Refusal | { fault: string };

/** A record and its place in the sync queue, which share one value so that they cannot part. */
export interface StoredRecord {
  envelope: Envelope;
  mark?: SyncMark;
  reason?: RefusalReason;
  /** It arrived with fields that this version cannot read. It is kept whole and not shown. */
  foreign?: true;
}

export function encodeStored({
  envelope: { cells, deletedAt },
  mark,
  reason,
  foreign,
}: StoredRecord): string {
  return JSON.stringify({ v: FORMAT_VERSION, cells, deletedAt, mark, reason, foreign });
}

const CURRENT_START = `{"v":${FORMAT_VERSION},`;

/** Such a value cannot be from a newer app, so the store may open before it has been read. */
export function isCurrentFormat(text: string): boolean {
  return text.startsWith(CURRENT_START);
}

/** False only for a record that sync has finished with. It spares parsing the value. */
export function maySync(text: string): boolean {
  return /"(mark|foreign)":/.test(text);
}

export function isCells(cells: unknown): cells is Envelope['cells'] {
  return (
    typeof cells === 'object' &&
    cells !== null &&
    Object.values(cells).every((cell) => Array.isArray(cell) && cell.length === 2 && Number.isFinite(cell[0]))
  );
}

/** Throws on a value that cannot be read. `key` is the record's "type/id". */
export function decodeStored(key: string, text: string): StoredRecord {
  const { cells, deletedAt, mark, reason, foreign } = migrateValue(JSON.parse(text));
  if (!isCells(cells)) throw new TypeError('The value holds no record');
  const slash = key.indexOf('/');
  const envelope: Envelope = { type: key.slice(0, slash), id: key.slice(slash + 1), cells };
  if (typeof deletedAt === 'number') envelope.deletedAt = deletedAt;
  return {
    envelope,
    mark: mark === undefined || mark === 'refused' ? mark : 'waiting',
    reason: reason as RefusalReason | undefined,
    foreign: foreign === true || undefined,
  };
}

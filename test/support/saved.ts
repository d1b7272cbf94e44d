import { type Patch, readRecord, writeFields } from '@contract/records/codec';
import type { RecordType } from '@contract/records/table';

/** A record as the store would give it, with defaults for the fields left out. */
export function saved<T extends RecordType>(type: T, id: string, fields: Patch<T>) {
  return readRecord(type, writeFields(type, id, undefined, fields, 1));
}

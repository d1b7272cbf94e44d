import { mergeEnvelopes } from '@contract/envelope';
import { type Patch, readFields, writeFields } from '@contract/records/codec';
import type { RecordType } from '@contract/records/table';

/**
 * A form's `typed` fields, with whatever synced into the record between when it was `opened` and as it is `held` now.
 * The two merge as two devices' edits do, and the form's is the later.
 */
export function mergeEdits<T extends RecordType, Typed extends Patch<T>>(
  type: T,
  { opened, held, typed }: { opened: Patch<T>; held: Patch<T>; typed: Typed },
): Typed {
  const start = writeFields(type, '', undefined, opened, 1);
  const synced = writeFields(type, '', start, held, 2);
  const edited = writeFields(type, '', start, typed, 3);
  const merged = Object.entries(readFields(type, mergeEnvelopes(synced, edited)));
  return { ...typed, ...Object.fromEntries(merged.filter(([name]) => name in typed)) };
}

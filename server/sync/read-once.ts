import type { Envelope } from '@contract/envelope';
import { readRecord } from '@contract/records/codec';
import type { RecordType, Saved } from '@contract/records/table';

type Decoded<Types extends RecordType = RecordType> = { [T in Types]?: WeakMap<Envelope, Saved<T>> };
const decoded: Decoded = {};

/** `readRecord` for the envelopes of a push, each of which its checks and several hooks look at. */
export function readOnce<T extends RecordType>(type: T, envelope: Envelope): Saved<T> {
  const cache: Decoded<T> = decoded;
  const known = (cache[type] ??= new WeakMap<Envelope, Saved<T>>());
  let record = known.get(envelope);
  if (!record) known.set(envelope, (record = readRecord(type, envelope)));
  return record;
}

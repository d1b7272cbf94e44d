import { type Envelope, isDeleted, isTombstone } from './envelope';
import { readFields } from './records/codec';
import type { Usage } from './records/entry';
import { type Fields, isRecordType, RECORD_TABLE, type RecordType } from './records/table';
import type { Feature } from './tiers';

/** `readFields`, or a reader that remembers what it has read. */
type Reader = <T extends RecordType>(type: T, envelope: Envelope) => Fields<T>;

export function usageKey({ limit, per }: Usage): string {
  return per ? `${limit}:${per}` : limit;
}

function typedUsage<T extends RecordType>(type: T, envelope: Envelope, read: Reader): Usage | null {
  return RECORD_TABLE[type].usage?.(read(type, envelope)) ?? null;
}

/** What one record takes of a tier's limit. */
export function usageOf(envelope: Envelope | undefined, read: Reader = readFields): Usage | null {
  return envelope && isRecordType(envelope.type) && !isDeleted(envelope)
    ? typedUsage(envelope.type, envelope, read)
    : null;
}

/** A deleted record that comes back no larger than it went. Only this may pass a limit, up to the most held. */
export function isBroughtBack({ before, after }: { before: Envelope | undefined; after: Envelope }): boolean {
  if (!before || !isDeleted(before) || isTombstone(before)) return false;
  const [was, is] = [{ ...before, deletedAt: undefined }, after].map(
    (record) => usageOf(record)?.amount ?? 0,
  );
  return is <= was;
}

/** The paid feature that turning `before` into `after` needs. Bringing a deleted record back needs none. */
export function featureNeeded<T extends RecordType>(
  type: T,
  after: Envelope,
  before: Envelope | undefined,
  read: Reader = readFields,
): Feature | null {
  if (isDeleted(after)) return null;
  const held = before && !isTombstone(before) ? read(type, before) : undefined;
  return RECORD_TABLE[type].needs?.(read(type, after), held) ?? null;
}

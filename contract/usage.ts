import { type Envelope, isDeleted, isTombstone } from './envelope';
import { readFields } from './records/codec';
import type { Usage } from './records/entry';
import { isRecordType, RECORD_TABLE, type RecordType } from './records/table';
import type { Feature } from './tiers';

export function usageKey({ limit, per }: Usage): string {
  return per ? `${limit}:${per}` : limit;
}

function typedUsage<T extends RecordType>(type: T, envelope: Envelope): Usage | null {
  return RECORD_TABLE[type].usage?.(readFields(type, envelope)) ?? null;
}

/** What one record takes of a tier's limit. */
export function usageOf(envelope: Envelope | undefined): Usage | null {
  return envelope && isRecordType(envelope.type) && !isDeleted(envelope)
    ? typedUsage(envelope.type, envelope)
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
): Feature | null {
  if (isDeleted(after)) return null;
  const held = before && !isTombstone(before) ? readFields(type, before) : undefined;
  return RECORD_TABLE[type].needs?.(readFields(type, after), held) ?? null;
}

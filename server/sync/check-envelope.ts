import { z } from 'zod';

import { envelopeSchema } from '@contract/api/sync.schema';
import {
  type Envelope,
  isExpired,
  isTombstone,
  mergeEnvelopes,
  newestStamp,
  tombstoneOf,
} from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';
import { momentSchema } from '@contract/records/field-schemas';
import { RECORD_SCHEMAS } from '@contract/records/schemas';
import { isRecordType, RECORD_TYPES } from '@contract/records/table';
import { usageOf } from '@contract/usage';

import { storableText } from '../db/storable-text';
import { readOnce } from './read-once';

/** Far past any wrong clock, and far short of where `Date` gives up. */
const LATEST_STAMP = Date.UTC(9000, 0);
/** Each edit outdoes the last by 1 ms, so a record at the latest stamp needs room above it to stay editable. */
const STAMP_HEADROOM = 1_000_000;

const compiledEnvelope = z.compile(envelopeSchema);
const compiledFields = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, z.compile(RECORD_SCHEMAS[type])]),
);
const createdAtSchema = momentSchema.optional();

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  for (const part of Array.isArray(value) ? value : Object.values(value)) {
    if (nestsDeeper(part, levels - 1)) return true;
  }
  return false;
}

/** Keys have columns of their own, which take less than the cells do. */
function checkKey(key: string): void {
  if (storableText(key) !== key) throw new Error('It has an id that is not plain text');
}

function parseEnvelope(sent: unknown, held: Envelope | undefined): Envelope {
  const envelope = compiledEnvelope.parse(sent);
  checkKey(envelope.id);
  if (isTombstone(envelope) && !envelope.deletedAt) throw new Error('It has no fields');
  if (newestStamp(envelope) > Math.max(LATEST_STAMP, held ? newestStamp(held) + STAMP_HEADROOM : 0)) {
    throw new Error('It is stamped with an impossible time');
  }
  if (nestsDeeper(envelope.cells, INPUT_LIMITS.nestingDepth)) {
    throw new Error(`It nests more than ${INPUT_LIMITS.nestingDepth} levels deep`);
  }
  return envelope;
}

function checkFields(envelope: Envelope): void {
  if (!isRecordType(envelope.type) || isTombstone(envelope)) return;
  compiledFields[envelope.type].parse(readOnce(envelope.type, envelope));
  createdAtSchema.parse(envelope.cells.createdAt?.[1]);
  checkKey(usageOf(envelope, readOnce)?.per ?? '');
}

function describeFault(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

/** What a sent envelope makes of the held one, or why no device could be trusted to read the result. */
export function checkedMerge(
  held: Envelope | undefined,
  sent: unknown,
  now: number,
): { incoming: Envelope; merged: Envelope } | { fault: string } {
  try {
    const incoming = parseEnvelope(sent, held);
    const merged = mergeEnvelopes(held, incoming);
    if (isExpired(merged, now)) return { incoming, merged: tombstoneOf(merged) };
    checkFields(merged);
    if (held && Buffer.byteLength(JSON.stringify(merged)) > INPUT_LIMITS.pushBytes) {
      throw new Error('It has grown past what one push holds');
    }
    return { incoming, merged };
  } catch (error) {
    return { fault: describeFault(error) };
  }
}

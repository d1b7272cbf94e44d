import { dequal } from 'dequal/lite';
import stableStringify from 'fast-json-stable-stringify';

/** When a value was last set, in epoch milliseconds, and the value. */
export type Cell = [stamp: number, value: unknown];

/**
 * A record as it is stored and synced. Nothing here knows a record's schema,
 * so fields and types that a newer app added pass through an older app or server untouched.
 */
export interface Envelope {
  type: string;
  id: string;
  cells: Record<string, Cell>;
  deletedAt?: number;
}

export const DELETED_DAYS_KEPT = 30;
const DELETED_MS_KEPT = DELETED_DAYS_KEPT * 24 * 60 * 60 * 1000;

export function recordKey({ type, id }: Pick<Envelope, 'type' | 'id'>): string {
  return `${type}/${id}`;
}

export function newestStamp({ cells, deletedAt = 0 }: Envelope): number {
  let newest = deletedAt;
  for (const name in cells) newest = Math.max(newest, cells[name][0]);
  return newest;
}

/** Always past the record's newest stamp, so a wrong clock elsewhere cannot lock it. */
export function nextStamp(envelope: Envelope | undefined, now: number): number {
  return Math.max(Math.round(now), envelope ? newestStamp(envelope) + 1 : 1);
}

/** A delete is a stamp like any other, so a later edit brings the record back. */
export function isDeleted(envelope: Envelope): boolean {
  return envelope.deletedAt !== undefined && envelope.deletedAt === newestStamp(envelope);
}

export function isExpired(envelope: Envelope, now: number): boolean {
  return isDeleted(envelope) && now - newestStamp(envelope) > DELETED_MS_KEPT;
}

/** What stays of an expired record, for good. */
export function tombstoneOf({ type, id, deletedAt }: Envelope): Envelope {
  return { type, id, cells: {}, deletedAt };
}

/** What the server and every device keep of a record at this moment. */
export function keptOf(envelope: Envelope, now: number): Envelope {
  return isExpired(envelope, now) ? tombstoneOf(envelope) : envelope;
}

export function isTombstone(envelope: Envelope): boolean {
  return Object.keys(envelope.cells).length === 0;
}

function laterCell(a: Cell, b: Cell): Cell {
  if (a[0] !== b[0]) return a[0] > b[0] ? a : b;
  return dequal(a[1], b[1]) || stableStringify(a[1]) > stableStringify(b[1]) ? a : b;
}

/** The latest stamp wins, cell by cell. The order and number of merges make no difference. */
export function mergeEnvelopes(held: Envelope | undefined, incoming: Envelope): Envelope {
  if (!held) return incoming;
  const cells = new Map(Object.entries(held.cells));
  for (const [name, cell] of Object.entries(incoming.cells)) {
    const rival = cells.get(name);
    cells.set(name, rival ? laterCell(rival, cell) : cell);
  }
  const merged: Envelope = { type: held.type, id: held.id, cells: Object.fromEntries(cells) };
  const deletedAt = Math.max(held.deletedAt ?? 0, incoming.deletedAt ?? 0);
  return deletedAt ? { ...merged, deletedAt } : merged;
}

export function sameEnvelope(a: Envelope, b: Envelope): boolean {
  return a.deletedAt === b.deletedAt && dequal(a.cells, b.cells);
}

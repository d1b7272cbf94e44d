import { dequal } from 'dequal/lite';

import { type Cell, type Envelope, isDeleted, isTombstone, nextStamp, recordKey } from '@contract/envelope';
import { type Patch, readFields, readRecord, writeFields } from '@contract/records/codec';
import { isRecordType, type RecordType, type Saved } from '@contract/records/table';

import type { RecordIndex, RecordReader } from './record-index';

export interface RecordChange {
  /** A restored backup can hold a type that only a newer app knows. */
  type: string;
  before: Envelope | undefined;
  after: Envelope;
}

export class MissingRecordError extends Error {
  readonly recordType: RecordType;
  readonly recordId: string;

  constructor(type: RecordType, id: string) {
    super('This record is no longer here. It may have been deleted on another device.');
    this.name = 'MissingRecordError';
    this.recordType = type;
    this.recordId = id;
  }
}

/** Edits that will be saved together or not at all. */
export class Draft {
  /** The records as they stood before this draft. */
  readonly before: RecordReader;
  readonly now: number;
  readonly newId: () => string;
  readonly notes = new Map<string, unknown>();
  private readonly index: RecordIndex;
  private readonly staged = new Map<string, RecordChange>();

  constructor(index: RecordIndex, now: number, newId: () => string) {
    this.before = index;
    this.index = index;
    this.now = now;
    this.newId = newId;
  }

  get changes(): RecordChange[] {
    return [...this.staged.values()];
  }

  /** A live record, with this draft's edits. */
  get<T extends RecordType>(type: T, id: string): Saved<T> | undefined {
    const staged = this.staged.get(recordKey({ type, id }))?.after;
    if (!staged) return this.index.get(type, id);
    return isDeleted(staged) ? undefined : readRecord(type, staged);
  }

  require<T extends RecordType>(type: T, id: string): Saved<T> {
    const record = this.get(type, id);
    if (!record) throw new MissingRecordError(type, id);
    return record;
  }

  /** Returns the new record's id. Fields left out read as their defaults. */
  create<T extends RecordType>(type: T, fields: Patch<T>): string {
    const id = this.newId();
    this.put(type, id, fields);
    return id;
  }

  update<T extends RecordType>(
    type: T,
    id: string,
    patch: Patch<T> | ((record: Saved<T>) => Patch<T>),
  ): void {
    const record = this.require(type, id);
    this.put(type, id, typeof patch === 'function' ? patch(record) : patch);
  }

  /** Makes, edits or brings back the record with this id. */
  put<T extends RecordType>(type: T, id: string, patch: Patch<T>): void {
    this.stage(type, writeFields(type, id, this.envelope(type, id), patch, this.now));
  }

  /** Makes a record read as these cells do, stamped anew. Fields and types from a newer app come along. */
  putCells({ type, id, cells }: Envelope): void {
    const held = this.envelope(type, id);
    const stamp = nextStamp(held, this.now);
    const changed = Object.entries(cells)
      .filter(([name, [, value]]) => !held || isDeleted(held) || !dequal(value, held.cells[name]?.[1]))
      .map(([name, [, value]]): [string, Cell] => [name, [stamp, value]]);
    if (changed.length > 0) {
      this.stage(type, { ...held, type, id, cells: { ...held?.cells, ...Object.fromEntries(changed) } });
    }
    // Fields and list items that the cells do not mention go back to their defaults.
    if (held && isRecordType(type)) this.put(type, id, readFields(type, { cells }));
  }

  remove(type: string, id: string): void {
    const held = this.envelope(type, id);
    if (held && !isDeleted(held)) this.stage(type, { ...held, deletedAt: nextStamp(held, this.now) });
  }

  restore(type: RecordType, id: string): void {
    const held = this.envelope(type, id);
    if (!held || isTombstone(held)) throw new MissingRecordError(type, id);
    this.put(type, id, {});
  }

  /** Takes back an earlier change, but for the cells that were edited again since. */
  revert({ type, before, after }: RecordChange): void {
    const held = this.envelope(type, after.id);
    if (!held) return;
    if (!before || isDeleted(before)) return this.remove(type, after.id);
    if (isDeleted(held) && !isDeleted(after)) return;
    const cells = { ...held.cells };
    for (const [name, cell] of Object.entries(after.cells)) {
      if (!dequal(cell[1], held.cells[name]?.[1])) continue;
      if (before.cells[name]) cells[name] = before.cells[name];
      else delete cells[name];
    }
    if (isRecordType(type)) this.put(type, after.id, readFields(type, { cells }));
    else this.putCells({ ...held, cells });
  }

  private envelope(type: string, id: string): Envelope | undefined {
    return this.staged.get(recordKey({ type, id }))?.after ?? this.index.stored(type, id)?.envelope;
  }

  private stage(type: string, after: Envelope): void {
    const before = this.index.stored(type, after.id)?.envelope;
    if (after !== before) this.staged.set(recordKey(after), { type, before, after });
  }
}

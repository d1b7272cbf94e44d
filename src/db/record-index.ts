import { type Envelope, isDeleted, isTombstone, recordKey } from '@contract/envelope';
import { readRecord } from '@contract/records/codec';
import {
  isRecordType,
  RECORD_TABLE,
  RECORD_TYPES,
  type RecordMeta,
  type RecordType,
  type Saved,
} from '@contract/records/table';

import { groupBy } from '@/lib/lists/group-by';

import type { StoredRecord } from './stored-value';
import { type StoredEntry, UnreadRecords } from './unread-records';

/** A stored record with its readable form, which tombstones, unknown types and foreign records lack. */
export interface IndexedRecord extends StoredRecord {
  view: RecordMeta | undefined;
}

export interface RecordReader {
  /** A live record. */
  get<T extends RecordType>(type: T, id: string): Saved<T> | undefined;
  /** Live records, oldest first. The array is the same one until a record of that type changes. */
  all<T extends RecordType>(type: T): readonly Saved<T>[];
  where<T extends RecordType, K extends keyof Saved<T> & string>(
    type: T,
    field: K,
    value: Saved<T>[K],
  ): readonly Saved<T>[];
  /** Deleted records that can still be brought back. */
  deleted<T extends RecordType>(type: T): readonly Saved<T>[];
}

type Parse = (entry: StoredEntry) => IndexedRecord | undefined;

const FLAGS = ['waiting', 'refused', 'foreign'] as const;
const NONE: readonly never[] = [];

/** The records that sync has not finished with. */
export interface Unsettled {
  waiting: IndexedRecord[];
  refused: IndexedRecord[];
  foreign: IndexedRecord[];
}

export function withView({ envelope, mark, reason }: StoredRecord): IndexedRecord {
  try {
    const view =
      isRecordType(envelope.type) && !isTombstone(envelope) ? readRecord(envelope.type, envelope) : undefined;
    return { envelope, mark, reason, view };
  } catch {
    return { envelope, mark, reason, view: undefined, foreign: true };
  }
}

function oldestFirst(a: IndexedRecord, b: IndexedRecord): number {
  const first = a.view?.createdAt ?? '';
  const second = b.view?.createdAt ?? '';
  if (first !== second) return first < second ? -1 : 1;
  return a.envelope.id < b.envelope.id ? -1 : 1;
}

/**
 * One space's records in memory. A type's stored values are parsed when it is first asked for,
 * and query results are kept until that type changes.
 */
export class RecordIndex implements RecordReader {
  private readonly byType = new Map<string, Map<string, IndexedRecord>>();
  /** The types whose records in `byType` are no longer oldest first. */
  private readonly unsorted = new Set<string>();
  private readonly results = new Map<string, Map<string, unknown>>();
  private readonly flagged: Record<keyof Unsettled, Map<string, IndexedRecord>> = {
    waiting: new Map(),
    refused: new Map(),
    foreign: new Map(),
  };
  private flaggedLists: Unsettled | undefined;
  private readonly unread = new UnreadRecords();
  private readonly parse: Parse;

  constructor(parse: Parse) {
    this.parse = parse;
  }

  /** Takes all the stored values of a type, before any query. */
  holdUnread(type: string, entries: StoredEntry[]): void {
    this.byType.set(type, new Map());
    this.unread.add(type, entries);
  }

  /** Parses some values ahead of need. Returns whether any are left. */
  readAhead(most: number): boolean {
    this.read(this.unread.takeAny(most));
    return !this.unread.isEmpty;
  }

  stored(type: string, id: string): IndexedRecord | undefined {
    return this.ofType(type)?.get(id);
  }

  /** Every record, deleted ones and unknown types too. */
  everything(): IndexedRecord[] {
    return [...this.byType.keys()].flatMap((type) => [...(this.ofType(type)?.values() ?? [])]);
  }

  /** The same object until one of its records changes. */
  unsettled(): Unsettled {
    this.read(this.unread.takeUnsettled());
    if (this.flaggedLists) return this.flaggedLists;
    const { waiting, refused, foreign } = this.flagged;
    return (this.flaggedLists = {
      waiting: [...waiting.values()],
      refused: [...refused.values()],
      foreign: [...foreign.values()],
    });
  }

  set(record: IndexedRecord): void {
    const { type, id } = record.envelope;
    const old = this.stored(type, id);
    this.place(record, old);
    if (this.results.size === 0 || old?.envelope === record.envelope) return;
    this.results.delete(type);
    if (isDeleted(record.envelope) !== (old !== undefined && isDeleted(old.envelope))) {
      for (const other of RECORD_TYPES) if (RECORD_TABLE[other].parent) this.results.delete(other);
    }
  }

  forget(key: string): void {
    const slash = key.indexOf('/');
    this.ofType(key.slice(0, slash))?.delete(key.slice(slash + 1));
    this.flag(key, undefined);
    this.results.clear();
  }

  parentOf<T extends RecordType>(type: T, record: Saved<T>): Envelope | undefined {
    const parent = RECORD_TABLE[type].parent?.(record);
    return parent && this.stored(parent.type, parent.id)?.envelope;
  }

  get<T extends RecordType>(type: T, id: string): Saved<T> | undefined {
    const view = this.stored(type, id)?.view as Saved<T> | undefined;
    return view && this.isLive(type, view) ? view : undefined;
  }

  all<T extends RecordType>(type: T): readonly Saved<T>[] {
    return this.remember(type, 'all', () => this.views(type).filter((view) => this.isLive(type, view)));
  }

  where<T extends RecordType, K extends keyof Saved<T> & string>(
    type: T,
    field: K,
    value: Saved<T>[K],
  ): readonly Saved<T>[] {
    return (
      this.remember(type, `by ${field}`, () => groupBy(this.all(type), (record) => record[field])).get(
        value,
      ) ?? NONE
    );
  }

  deleted<T extends RecordType>(type: T): readonly Saved<T>[] {
    return this.remember(type, 'deleted', () => this.views(type).filter((view) => view.deletedAt));
  }

  /** Oldest first. An edit leaves a record in its place, so only a new one costs a sort. */
  views<T extends RecordType>(type: T): Saved<T>[] {
    const held = this.ofType(type);
    if (held && this.unsorted.delete(type)) {
      const records = [...held.values()].sort(oldestFirst);
      this.byType.set(type, new Map(records.map((record) => [record.envelope.id, record])));
    }
    const views: Saved<T>[] = [];
    this.byType.get(type)?.forEach(({ view }) => view && views.push(view as Saved<T>));
    return views;
  }

  /** Dependants are hidden rather than deleted with their parent, so they return however it is brought back. */
  private isLive<T extends RecordType>(type: T, record: Saved<T>): boolean {
    if (record.deletedAt) return false;
    const parent = this.parentOf(type, record);
    return !parent || !isDeleted(parent);
  }

  private ofType(type: string): Map<string, IndexedRecord> | undefined {
    if (this.unread.has(type)) this.read(this.unread.take(type));
    return this.byType.get(type);
  }

  /** No query has seen these values, so none of the kept results changes. */
  private read(entries: StoredEntry[]): void {
    for (const entry of entries) {
      const record = this.parse(entry);
      if (record) this.place(record, undefined);
    }
  }

  private place(record: IndexedRecord, old: IndexedRecord | undefined): void {
    const { type, id } = record.envelope;
    this.byType.set(type, (this.byType.get(type) ?? new Map<string, IndexedRecord>()).set(id, record));
    if (record.view?.createdAt !== old?.view?.createdAt) this.unsorted.add(type);
    this.flag(recordKey(record.envelope), record);
  }

  private flag(key: string, record: IndexedRecord | undefined): void {
    for (const flag of FLAGS) {
      if (record && (flag === 'foreign' ? record.foreign : record.mark === flag))
        this.flagged[flag].set(key, record);
      else if (!this.flagged[flag].delete(key)) continue;
      this.flaggedLists = undefined;
    }
  }

  private remember<R>(type: RecordType, query: string, run: () => R): R {
    const known = this.results.get(type) ?? new Map<string, unknown>();
    this.results.set(type, known);
    if (!known.has(query)) known.set(query, run());
    return known.get(query) as R;
  }
}

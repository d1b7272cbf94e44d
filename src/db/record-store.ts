import { type Envelope, mergeEnvelopes, recordKey, sameEnvelope } from '@contract/envelope';

import { pause } from '@/lib/async/pause';
import { createSerialQueue } from '@/lib/async/serial-queue';
import { groupBy } from '@/lib/lists/group-by';
import type { KeyValueStorage, Writes } from '@/platform/key-value';

import { Draft, type RecordChange } from './draft';
import { NewerFormatError } from './migrations';
import { type IndexedRecord, RecordIndex, withView } from './record-index';
import { SetAside } from './set-aside';
import { type SpaceKeys, spaceKeys } from './space-keys';
import { decodeStored, encodeStored, isCurrentFormat, type StoredRecord } from './stored-value';
import type { StoredEntry } from './unread-records';

export interface StoreOptions {
  storage: KeyValueStorage;
  space: string;
  newId: () => string;
  clock?: () => number;
}

/** Turns what storage holds for one record into what it should hold; undefined leaves it alone. */
export interface Rewrite extends Pick<Envelope, 'type' | 'id'> {
  apply(held: StoredRecord | undefined): StoredRecord | undefined;
}

/** Storage keys outside the records and notes that take part in a rewrite. */
export interface RewriteTerms {
  /** Nothing is written unless these keys still hold these values. */
  expect?: Writes;
  /** Written in the same all-or-nothing write. */
  also?: Writes;
}

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super(
      'This change could not be saved, so none of it was made. Free some space on this device and try again.',
      { cause },
    );
    this.name = 'StorageWriteError';
  }
}

/** The note that holds the server's clock less this device's, in milliseconds. */
export const CLOCK_OFFSET_NOTE = 'clockOffset';

const READ_AT_A_TIME = 100;

/** One space's records. A change reaches memory only once it is on disk, so what a screen shows is saved. */
export class RecordStore {
  readonly space: string;
  readonly records = new RecordIndex((entry) => this.decodeLate(entry));
  private readonly unreadable: SetAside;
  private readonly options: StoreOptions;
  private readonly keys: SpaceKeys;
  private readonly notes = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();
  private readonly enqueue = createSerialQueue();
  private readonly stopWatching: () => void;
  /** The keys that the next reload will read. */
  private readonly staleKeys: string[] = [];
  private isErased = false;

  private constructor(options: StoreOptions) {
    this.options = options;
    this.space = options.space;
    this.keys = spaceKeys(options.space);
    this.unreadable = new SetAside(this.keys, () => this.now());
    this.stopWatching = options.storage.watch((keys) => this.reloadQuietly(keys));
  }

  /** Rejects with `NewerFormatError`, having written nothing, when a newer app saved this space. */
  static async open(options: StoreOptions): Promise<RecordStore> {
    const store = new RecordStore(options);
    try {
      await store.enqueue(() => store.loadFirst());
    } catch (error) {
      store.close();
      throw error;
    }
    return store;
  }

  get setAside(): SetAside['values'] {
    return this.unreadable.values;
  }

  close(): void {
    this.stopWatching();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Reads the whole space from the disk. */
  refresh(): Promise<void> {
    return this.enqueue(async () => this.load(await this.options.storage.readPrefix(this.keys.root)));
  }

  /** Reads the records that nothing has asked for yet, a few at a time, and resolves once any damage is set aside. */
  async readRest(): Promise<void> {
    while (this.records.readAhead(READ_AT_A_TIME)) await pause();
    await this.enqueue(async () => undefined);
  }

  deviceTime(): number {
    return (this.options.clock ?? Date.now)();
  }

  /** The device's clock, corrected by its last known offset from the server. */
  now(): number {
    return this.deviceTime() + (this.note<number>(CLOCK_OFFSET_NOTE) ?? 0);
  }

  /** Notes are this space's own bookkeeping on this device. They do not sync. */
  note<V>(name: string): V | undefined {
    return this.notes.get(name) as V | undefined;
  }

  /** Saves a draft's edits and queues them for sync. Features go through `commit`, which adds the checks. */
  write<R>(edit: (draft: Draft) => R): Promise<{ result: R; changes: RecordChange[] }> {
    return this.enqueue(async () => {
      const draft = new Draft(this.records, this.now(), this.options.newId);
      const result = edit(draft);
      const { changes } = draft;
      const rewrites = changes.map(({ after }): Rewrite => ({
        type: after.type,
        id: after.id,
        apply: (held) => ({ envelope: mergeEnvelopes(held?.envelope, after), mark: 'waiting' }),
      }));
      await this.persist(rewrites, draft.notes);
      return { result, changes };
    });
  }

  /**
   * Saves records and notes together, stamping nothing. An undefined note is removed.
   * Resolves to false, with nothing written, when `terms.expect` does not hold.
   */
  rewrite(rewrites: Rewrite[], notes: Record<string, unknown> = {}, terms?: RewriteTerms): Promise<boolean> {
    return this.enqueue(() => this.persist(rewrites, new Map(Object.entries(notes)), terms));
  }

  /** Removes the whole space from the device. */
  erase(): Promise<void> {
    return this.enqueue(() => this.removeAll(new Map()));
  }

  /** Erases the space in one write with `also`, and drops any write that was still on its way to it. */
  eraseForGood(also: Writes): Promise<void> {
    return this.enqueue(async () => {
      await this.removeAll(also);
      this.isErased = true;
    });
  }

  private async removeAll(also: Writes): Promise<void> {
    const { storage } = this.options;
    const gone = (await storage.readPrefix(this.keys.root)).map(([key]): [string, null] => [key, null]);
    await storage.update([], () => new Map([...gone, ...also]));
    await this.load(gone);
  }

  private async persist(
    rewrites: Rewrite[],
    notes: Map<string, unknown>,
    { expect = new Map(), also }: RewriteTerms = {},
  ): Promise<boolean> {
    const writes: Writes = new Map(also);
    if (this.isErased || rewrites.length + notes.size + writes.size === 0) return true;
    const keys = rewrites.map((rewrite) => this.keys.records + recordKey(rewrite));
    const saved = new Map<string, IndexedRecord>();
    let isExpected = true;
    try {
      // Each rewrite starts from the disk, where another tab may have just written.
      await this.options.storage.update([...keys, ...expect.keys()], (texts) => {
        isExpected = [...expect.values()].every((text, index) => text === texts[keys.length + index]);
        if (!isExpected) return new Map();
        keys.forEach((key, index) => {
          const held = saved.get(key) ?? this.decode(key, texts[index], writes);
          const next = rewrites[index].apply(held) ?? held;
          if (!next) return;
          const record = this.unchanged(next) ?? withView(next);
          saved.set(key, record);
          writes.set(key, encodeStored(record));
          if (writes.get(key) === texts[index]) writes.delete(key);
        });
        for (const [name, value] of notes) writes.set(this.keys.notes + name, JSON.stringify(value) ?? null);
        return writes;
      });
    } catch (error) {
      throw error instanceof NewerFormatError ? error : new StorageWriteError(error);
    }
    if (!isExpected) return false;
    for (const record of saved.values()) this.records.set(record);
    for (const [name, value] of notes) this.notes.set(name, value);
    this.publish(writes);
    return true;
  }

  /** Keeping the view of a record whose cells did not change spares its screens a redraw. */
  private unchanged({ envelope, mark, reason }: StoredRecord): IndexedRecord | undefined {
    const known = this.records.stored(envelope.type, envelope.id);
    return known && sameEnvelope(known.envelope, envelope) ? { ...known, mark, reason } : undefined;
  }

  /**
   * Reads these keys again, with any others that are named before its turn comes. If that fails the store keeps
   * what it has, since its own writes read the disk again first.
   */
  private reloadQuietly(written: string[]): void {
    const isQueued = this.staleKeys.length > 0;
    for (const key of written) if (key.startsWith(this.keys.root)) this.staleKeys.push(key);
    if (isQueued || this.staleKeys.length === 0) return;
    this.enqueue(async () => {
      const keys = this.staleKeys.splice(0);
      const texts = await this.options.storage.read(keys);
      await this.load(keys.map((key, index) => [key, texts[index]]));
    }).catch(() => undefined);
  }

  /** Leaves each record unparsed until it is wanted, so that the first screen waits only for its own. */
  private async loadFirst(): Promise<void> {
    const { records } = this.keys;
    const byType = groupBy(await this.options.storage.readPrefix(this.keys.root), ([key, text]) =>
      key.startsWith(records) && isCurrentFormat(text)
        ? key.slice(records.length, key.indexOf('/', records.length))
        : null,
    );
    for (const [type, entries] of byType) if (type !== null) this.records.holdUnread(type, entries);
    await this.load(byType.get(null) ?? []);
  }

  /** A screen may be drawing, so a damaged value is left for a reload to set aside. */
  private decodeLate([key, text]: StoredEntry): IndexedRecord | undefined {
    const record = this.decode(key, text);
    if (!record) this.reloadQuietly([key]);
    return record;
  }

  private async load(entries: [string, string | null][]): Promise<void> {
    const moves: Writes = new Map();
    for (const [key, text] of entries) {
      if (key.startsWith(this.keys.records)) {
        const record = this.decode(key, text, moves);
        if (record) this.records.set(this.unchanged(record) ?? record);
        else this.records.forget(key.slice(this.keys.records.length));
      } else if (key.startsWith(this.keys.notes)) {
        this.notes.set(
          key.slice(this.keys.notes.length),
          this.unreadable.tryReading(key, text, JSON.parse, moves),
        );
      }
    }
    // On a full device the values stay where they are, and are set aside at the next start.
    if (moves.size > 0) await this.options.storage.update([], () => moves).catch(() => undefined);
    this.publish([...entries, ...moves]);
  }

  private decode(key: string, text: string | null, moves?: Writes): IndexedRecord | undefined {
    const read = (value: string): IndexedRecord => {
      const stored = decodeStored(key.slice(this.keys.records.length), value);
      const record = withView(stored);
      if (record.foreign && !stored.foreign) throw new TypeError('The value was damaged after it was saved');
      return record;
    };
    return this.unreadable.tryReading(key, text, read, moves);
  }

  private publish(written: Iterable<[string, string | null]>): void {
    this.unreadable.follow(written);
    for (const listener of this.listeners) listener();
  }
}

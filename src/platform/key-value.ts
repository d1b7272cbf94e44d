/** New values by key; null removes the key. */
export type Writes = Map<string, string | null>;

/** The device's storage, as the record store needs it. */
export interface KeyValueStorage {
  readPrefix(prefix: string): Promise<[key: string, value: string][]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** Reads `keys`, then writes what `change` makes of them: all or nothing, with no other writer in between. */
  update(keys: string[], change: (held: (string | null)[]) => Writes): Promise<void>;
  /** Reports the keys that another browser tab has written. */
  watch(listener: (keys: string[]) => void): () => void;
}

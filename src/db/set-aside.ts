import type { Writes } from '@/platform/key-value';

import { NewerFormatError } from './migrations';
import type { SpaceKeys } from './space-keys';

/** One space's values that could not be read, kept as they were under the key that they were moved to. */
export class SetAside {
  values: readonly { key: string; value: string }[] = [];
  private readonly keys: SpaceKeys;
  private readonly now: () => number;

  constructor(keys: SpaceKeys, now: () => number) {
    this.keys = keys;
    this.now = now;
  }

  /** Reads a value or, if that throws, adds its move to `moves`. */
  tryReading<V>(key: string, text: string | null, read: (text: string) => V, moves?: Writes): V | undefined {
    if (text === null) return undefined;
    try {
      return read(text);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      const { root, setAside } = this.keys;
      moves?.set(key, null).set(`${setAside}${key.slice(root.length)}/${this.now()}`, text);
      return undefined;
    }
  }

  /** Keeps `values` in step with what was just read or written. */
  follow(entries: Iterable<[string, string | null]>): void {
    for (const [key, value] of entries) {
      if (!key.startsWith(this.keys.setAside)) continue;
      const others = this.values.filter((entry) => entry.key !== key);
      this.values = value === null ? others : [...others, { key, value }];
    }
  }
}

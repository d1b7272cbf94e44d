/** AsyncStorage as it behaves on iOS, where each key is written on its own, with faults on request. */
export class MemoryAsyncStorage {
  values = new Map<string, string>();
  /** Characters that fit before writes fail. */
  capacity = Infinity;
  /** Keys that are written or removed before the app is killed and every write fails. */
  writesBeforeKill = Infinity;

  getAllKeys = async () => [...this.values.keys()];

  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);

  multiSet = async (pairs: readonly (readonly [string, string])[]) => {
    for (const [key, value] of pairs) {
      this.spendWrite();
      const growth = value.length - (this.values.get(key)?.length ?? 0);
      if (this.capacity < Infinity && growth > 0 && this.size() + growth > this.capacity)
        throw new Error('database or disk is full');
      this.values.set(key, value);
    }
  };

  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) {
      this.spendWrite();
      this.values.delete(key);
    }
  };

  size() {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  private spendWrite() {
    if (this.writesBeforeKill-- <= 0) throw new Error('killed');
  }
}

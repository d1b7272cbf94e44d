import { maySync } from './stored-value';

export type StoredEntry = [key: string, text: string];

/** Stored values that nothing has asked for yet, by record type. */
export class UnreadRecords {
  private readonly byType = new Map<string, StoredEntry[]>();
  private holdsUnsettled = false;

  get isEmpty(): boolean {
    return this.byType.size === 0;
  }

  add(type: string, entries: StoredEntry[]): void {
    this.byType.set(type, entries);
    this.holdsUnsettled = true;
  }

  take(type: string, most: number = Infinity): StoredEntry[] {
    const entries = this.byType.get(type) ?? [];
    if (entries.length <= most) this.byType.delete(type);
    return entries.splice(0, most);
  }

  takeAny(most: number): StoredEntry[] {
    const taken: StoredEntry[] = [];
    for (const type of this.byType.keys()) taken.push(...this.take(type, most - taken.length));
    return taken;
  }

  has(type: string): boolean {
    return this.byType.has(type);
  }

  /** Hands over the values that sync may not have finished with. */
  takeUnsettled(): StoredEntry[] {
    if (!this.holdsUnsettled) return [];
    this.holdsUnsettled = false;
    const taken: StoredEntry[] = [];
    for (const [type, entries] of this.byType) {
      const settled: StoredEntry[] = [];
      for (const entry of entries) (maySync(entry[1]) ? taken : settled).push(entry);
      this.byType.set(type, settled);
    }
    return taken;
  }
}

import { INPUT_LIMITS } from '@contract/input-limits';

import { pause } from '@/lib/async/pause';
import { memoise } from '@/lib/lists/memoise';

import { nameWords } from './fold-name';
import { WordIndex } from './word-index';

export interface SearchTexts {
  name: string;
  /** What else finds the item, such as its faction or brand. A match in the name ranks higher. */
  also?: (string | null | undefined)[];
}

export interface FindOptions<T> {
  keep?: (item: T) => boolean;
  /** Moves an item down among similar matches; 1 weighs as much as one more word in its name. */
  penalty?: (item: T) => number;
}

export interface Search<T> {
  /** Best match first. A blank query gives every item, in its own order. */
  find(query: string, options?: FindOptions<T>): T[];
  /** Builds the index in short slices between frames. Without it, the first query builds it at once. */
  prepare(): Promise<void>;
}

interface Indexed {
  name: string[];
  /** Those of its name and of whatever else finds it. */
  words: string[];
}

const SLICE = 300;
const MAX_WORDS = 12;

/** Lower is better: whole words, then words in the name, then a name that starts with one and has few others. */
function distance(typed: string[], { name, words }: Indexed, matched: Set<string>): number {
  const whole = typed.filter((word) => (word.length > 1 ? words : name).includes(word));
  // "tau" has found its faction, so it earns nothing more for starting "Ta'unar".
  const outgrows = (word: string): boolean => whole.length === typed.length && !whole.includes(word);
  const isTyped = (word: string): boolean =>
    (matched.has(word) && !outgrows(word)) || typed.includes(word[0]);
  const unfinished = typed.length - whole.length;
  const inName = Math.min(typed.length, name.filter(isTyped).length);
  const leads = inName > 0 && isTyped(name[0]);
  // A whole name with its faction, as in "ork boyz", is as good as a name that holds both words.
  const elsewhere = inName === name.length ? 0 : typed.length - inName;
  return 1000 * unfinished + 100 * elsewhere + (leads ? 0 : 2) + (name.length - inName);
}

/** A search that forgives case, accents, apostrophes, plurals, word order, unfinished words and a typo. */
export function createSearch<T>(items: readonly T[], textsOf: (item: T) => SearchTexts): Search<T> {
  const indexed: Indexed[] = [];
  const wordsOf = memoise(nameWords, String);
  const index = new WordIndex();

  function indexNext(count: number): void {
    for (const item of items.slice(indexed.length, indexed.length + count)) {
      const texts = textsOf(item);
      const name = wordsOf(texts.name);
      const words = name.concat(...(texts.also ?? []).map((text) => wordsOf(text ?? '')));
      index.add(indexed.length, words);
      indexed.push({ name, words });
    }
  }

  return {
    async prepare() {
      while (indexed.length < items.length) {
        await pause();
        indexNext(SLICE);
      }
    },

    find(query, { keep = () => true, penalty = () => 0 } = {}) {
      if (!query.trim()) return items.filter(keep);
      const typed = nameWords(query.slice(0, INPUT_LIMITS.nameLength)).slice(0, MAX_WORDS);
      if (typed.length === 0) return [];
      indexNext(items.length);
      for (let edits = 0; edits <= 2; edits++) {
        const found = index.find(typed, edits);
        const ids = [...found.ids].filter((id) => keep(items[id]));
        if (ids.length === 0) continue;
        const matched = new Set(found.words);
        return ids
          .map((id) => ({ id, rank: distance(typed, indexed[id], matched) + penalty(items[id]) }))
          .sort((a, b) => a.rank - b.rank || a.id - b.id)
          .map(({ id }) => items[id]);
      }
      return [];
    },
  };
}

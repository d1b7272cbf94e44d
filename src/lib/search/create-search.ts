import MiniSearch, { type MatchInfo, type Query } from 'minisearch';

import { INPUT_LIMITS } from '@contract/input-limits';

import { pause } from '@/lib/async/pause';
import { memoise } from '@/lib/lists/memoise';

import { nameWords } from './fold-name';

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

interface Hit {
  id: number;
  /** Its keys are the item's words that the index matched. */
  match: MatchInfo;
}

const SLICE = 150;
const MAX_WORDS = 12;
const LONGEST_MISTYPED_WORD = 30;

/** A word as typed or with a slip: wrong, missing or extra letters, two swapped, or a missing space. */
function withTypos(word: string, edits: number): Query {
  if (edits === 0 || word.length < 3 || word.length > LONGEST_MISTYPED_WORD) return word;
  const queries: Query[] = [{ queries: [word], fuzzy: Math.min(edits, Math.floor(word.length / 4)) }];
  for (let at = 1; at < word.length; at++) {
    queries.push(word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1));
    if (at >= 3 && at <= word.length - 3) {
      queries.push({ combineWith: 'AND', queries: [word.slice(0, at), word.slice(at)] });
    }
  }
  return { combineWith: 'OR', queries };
}

/** Lower is better: whole words, then words in the name, then a name that starts with one and has few others. */
function distance(typed: string[], name: string[], match: MatchInfo): number {
  const whole = typed.filter((word) => Object.hasOwn(match, word) || name.includes(word));
  // "tau" has found its faction, so it earns nothing more for starting "Ta'unar".
  const outgrows = (word: string): boolean => whole.length === typed.length && !whole.includes(word);
  const isTyped = (word: string): boolean =>
    (Object.hasOwn(match, word) && !outgrows(word)) || typed.includes(word[0]);
  const unfinished = typed.length - whole.length;
  const inName = Math.min(typed.length, name.filter(isTyped).length);
  const leads = inName > 0 && isTyped(name[0]);
  // A whole name with its faction, as in "ork boyz", is as good as a name that holds both words.
  const elsewhere = inName === name.length ? 0 : typed.length - inName;
  return 1000 * unfinished + 100 * elsewhere + (leads ? 0 : 2) + (name.length - inName);
}

/** A search that forgives case, accents, apostrophes, plurals, word order, unfinished words and a typo. */
export function createSearch<T>(items: readonly T[], textsOf: (item: T) => SearchTexts): Search<T> {
  const indexed: { name: string[]; initials: string }[] = [];
  const wordsOf = memoise(nameWords, String);
  const index = new MiniSearch({
    fields: ['words'],
    tokenize: (words) => words.split(' '),
    processTerm: (word) => word,
    searchOptions: { prefix: true },
  });

  function indexNext(count: number): void {
    for (const item of items.slice(indexed.length, indexed.length + count)) {
      const { name, also = [] } = textsOf(item);
      const words = [...new Set([name, ...also].flatMap((text) => (text ? wordsOf(text) : [])))];
      index.add({ id: indexed.length, words: words.join(' ') });
      indexed.push({ name: wordsOf(name), initials: words.map((word) => word[0]).join('') });
    }
  }

  // A lone letter starts a word in half the items, so it is far cheaper to test than to look up and score.
  function hitsFor(typed: string[], edits: number): Hit[] {
    const letters = typed.filter((word) => word.length === 1);
    const queries = typed.filter((word) => word.length > 1).map((word) => withTypos(word, edits));
    const hits: Hit[] =
      queries.length > 0
        ? index.search({ combineWith: 'AND', queries })
        : indexed.map((_, id) => ({ id, match: {} }));
    return hits.filter(({ id }) => letters.every((letter) => indexed[id].initials.includes(letter)));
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
      let hits: Hit[] = [];
      for (let edits = 0; edits <= 2 && hits.length === 0; edits++) {
        hits = hitsFor(typed, edits).filter(({ id }) => keep(items[id]));
      }
      return hits
        .map(({ id, match }) => ({ id, rank: distance(typed, indexed[id].name, match) + penalty(items[id]) }))
        .sort((a, b) => a.rank - b.rank || a.id - b.id)
        .map(({ id }) => items[id]);
    },
  };
}

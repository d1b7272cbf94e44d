import MiniSearch, { type MatchInfo, type Query, type SearchResult } from 'minisearch';

import { INPUT_LIMITS } from '@contract/input-limits';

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

const SLICE = 150;
const MAX_WORDS = 12;
const LONGEST_MISTYPED_WORD = 30;

/** A word as typed or with one slip: a wrong, missing or extra letter, two swapped, or a missing space. */
function withTypos(word: string): Query {
  if (word.length < 3 || word.length > LONGEST_MISTYPED_WORD) return word;
  const queries: Query[] = [{ queries: [word], fuzzy: Math.min(2, Math.floor(word.length / 4)) }];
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
  const matched = (word: string): boolean => Object.hasOwn(match, word);
  const inName = name.filter(matched).length;
  return (
    1000 * (typed.length - typed.filter(matched).length) +
    100 * Math.max(0, typed.length - inName) +
    (matched(name[0]) ? 0 : 2) +
    (name.length - Math.min(inName, typed.length))
  );
}

/** A search that forgives case, accents, apostrophes, plurals, word order, unfinished words and a typo. */
export function createSearch<T>(items: readonly T[], textsOf: (item: T) => SearchTexts): Search<T> {
  const names: string[][] = [];
  const folded = new Map<string, string[]>();
  const index = new MiniSearch({
    fields: ['words'],
    tokenize: (words) => words.split(' '),
    processTerm: (word) => word,
    searchOptions: { tokenize: nameWords, prefix: true, combineWith: 'AND' },
  });

  function wordsOf(text: string): string[] {
    const words = folded.get(text) ?? nameWords(text);
    folded.set(text, words);
    return words;
  }

  function indexNext(count: number): void {
    for (const item of items.slice(names.length, names.length + count)) {
      const { name, also = [] } = textsOf(item);
      const words = new Set([name, ...also].flatMap((text) => (text ? wordsOf(text) : [])));
      index.add({ id: names.length, words: [...words].join(' ') });
      names.push(wordsOf(name));
    }
  }

  return {
    async prepare() {
      while (names.length < items.length) {
        await new Promise((resume) => setTimeout(resume));
        indexNext(SLICE);
      }
    },

    find(query, { keep = () => true, penalty = () => 0 } = {}) {
      if (!query.trim()) return items.filter(keep);
      indexNext(items.length);
      const typed = nameWords(query.slice(0, INPUT_LIMITS.nameLength)).slice(0, MAX_WORDS);
      const run = (queries: Query[]): SearchResult[] =>
        index.search({ combineWith: 'AND', queries }).filter(({ id }) => keep(items[id]));
      const asTyped = run(typed);
      return (asTyped.length > 0 ? asTyped : run(typed.map(withTypos)))
        .map(({ id, match }) => ({ id, rank: distance(typed, names[id], match) + penalty(items[id]) }))
        .sort((a, b) => a.rank - b.rank || a.id - b.id)
        .map(({ id }) => items[id]);
    },
  };
}

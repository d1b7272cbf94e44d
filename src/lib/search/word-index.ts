import SearchableMap from 'minisearch/SearchableMap';

const LONGEST_MISTYPED_WORD = 30;

/** The items that a typed word finds, and those of their words that it was taken for. */
export interface Found {
  ids: Set<number>;
  words: string[];
}

function union(all: Found[]): Found {
  return { ids: new Set(all.flatMap(({ ids }) => [...ids])), words: all.flatMap(({ words }) => words) };
}

function both(first: Found, second: Found): Found {
  const ids = new Set([...first.ids].filter((id) => second.ids.has(id)));
  return { ids, words: ids.size > 0 ? [...first.words, ...second.words] : [] };
}

/** Which items hold each word. MiniSearch's full index takes several times as long to fill, for scores we do not use. */
export class WordIndex {
  private readonly idsByWord = new Map<string, number[]>();
  private readonly spellings = new SearchableMap<true>();

  add(id: number, words: string[]): void {
    for (const word of words) {
      const ids = this.idsByWord.get(word);
      if (ids) {
        ids.push(id);
      } else {
        this.idsByWord.set(word, [id]);
        this.spellings.set(word, true);
      }
    }
  }

  /** Items in which every typed word starts a word, given up to `edits` slips in each. */
  find(typed: string[], edits: number): Found {
    return typed.map((word) => this.withTypos(word, edits)).reduce(both);
  }

  /** A word as typed or with a slip: wrong, missing or extra letters, two swapped, or a missing space. */
  private withTypos(word: string, edits: number): Found {
    if (edits === 0 || word.length < 3 || word.length > LONGEST_MISTYPED_WORD) return this.startingWith(word);
    const near = this.spellings.fuzzyGet(word, Math.min(edits, Math.floor(word.length / 4)));
    const readings = [this.startingWith(word), this.holding([...near.keys()])];
    for (let at = 1; at < word.length; at++) {
      readings.push(this.startingWith(word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1)));
      if (at >= 3 && at <= word.length - 3)
        readings.push(both(this.startingWith(word.slice(0, at)), this.startingWith(word.slice(at))));
    }
    return union(readings);
  }

  private startingWith(start: string): Found {
    return this.holding([...this.spellings.atPrefix(start).keys()]);
  }

  private holding(words: string[]): Found {
    const ids = new Set<number>();
    for (const word of words) this.idsByWord.get(word)?.forEach((id) => ids.add(id));
    return { ids, words };
  }
}

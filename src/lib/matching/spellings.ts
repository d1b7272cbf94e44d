import type { CatalogUnit } from '@/data/types';
import type { UnitCatalogue } from '@/lib/catalogue/catalogue';
import { groupBy } from '@/lib/lists/group-by';
import { memoise } from '@/lib/lists/memoise';
import { createSearch, type Search } from '@/lib/search/create-search';
import { nameWords } from '@/lib/search/fold-name';

export interface Spelling {
  unit: CatalogUnit;
  text: string;
  words: string[];
  isAlias: boolean;
}

/** The catalogue's names and aliases, filed for each way of looking one up. */
export interface SpellingIndex {
  /** By their words run together. */
  exact: ReadonlyMap<string, Spelling[]>;
  /** By `looseKey`. */
  loose: ReadonlyMap<string, Spelling[]>;
  /** Names alone, under each of their words. */
  byWord: ReadonlyMap<string, { spelling: Spelling }[]>;
  searchOf(factionId: string): Search<CatalogUnit>;
}

export const FILLER = new Set([
  'squad',
  'squadron',
  'team',
  'mob',
  'unit',
  'the',
  'of',
  'in',
  'on',
  'with',
  'w',
  'and',
  'armour',
  'armor',
  'primari',
  'marine',
  'battlesuit',
]);

/** "Terminator Captain" and "Captain in Terminator Armour" share one. */
export function looseKey(words: readonly string[]): string {
  return words
    .filter((word) => !FILLER.has(word))
    .sort()
    .join(' ');
}

export function indexSpellings(catalogue: UnitCatalogue): SpellingIndex {
  const spellings = catalogue.units.flatMap((unit) =>
    [unit.name, ...unit.aliases].map((text, index): Spelling => ({
      unit,
      text: text.toLowerCase(),
      words: nameWords(text),
      isAlias: index > 0,
    })),
  );
  const exact = groupBy(spellings, ({ words }) => words.join(''));
  const loose = groupBy(spellings, ({ words }) => looseKey(words));
  loose.delete('');
  const byWord = groupBy(
    spellings.flatMap((spelling) =>
      spelling.isAlias ? [] : spelling.words.map((word) => ({ word, spelling })),
    ),
    ({ word }) => word,
  );
  const searchOf = memoise(
    (home: string) => createSearch(catalogue.unitsOf(home), ({ name }) => ({ name })),
    String,
  );
  return { exact, loose, byWord, searchOf };
}

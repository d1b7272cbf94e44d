import { paintsPart } from '@/data/paints';
import { definePart } from '@/data/part';
import { groupBy } from '@/lib/lists/group-by';
import { createSearch, type Search } from '@/lib/search/create-search';
import { foldName } from '@/lib/search/fold-name';

import { fromLibrary, type Paint, paintTexts } from './paint';

export interface PaintRange {
  id: string;
  brand: string;
  range: string;
  paints: Paint[];
}

export interface PaintLibrary {
  paints: readonly Paint[];
  ranges: readonly PaintRange[];
  search: Search<Paint>;
}

export const paintLibraryPart = definePart(async (): Promise<PaintLibrary> => {
  const paints = (await paintsPart.load()).map(fromLibrary);
  const ranges = Array.from(
    groupBy(paints, ({ brand, range }) => `${brand} ${range}`),
    ([title, inRange]): PaintRange => {
      const [{ brand, range }] = inRange;
      return { id: foldName(title).replaceAll(' ', '-'), brand, range, paints: inRange };
    },
  );
  return { paints, ranges, search: createSearch(paints, paintTexts) };
});

const SPRAYED = /\b(air|airbrush|spray|primer)\b/i;

/** Where one name is in several ranges, the pot for a brush comes before the sprayed and the discontinued. */
function unlikeliness({ range, discontinued }: Paint): number {
  if (discontinued) return 0.8;
  return SPRAYED.test(range) ? 0.4 : 0;
}

export function findInLibrary({ search }: PaintLibrary, query: string): Paint[] {
  return search.find(query, { penalty: unlikeliness });
}

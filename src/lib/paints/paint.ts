import type { PaintLabel } from '@contract/records/paints.schema';

import type { LibraryPaint } from '@/data/types';
import type { SearchTexts } from '@/lib/search/create-search';
import { joinFacts } from '@/lib/text/counted';

/** A paint of the user's, of the library's or of a recipe's step. */
export interface Paint extends PaintLabel {
  id: string;
  code?: string | null;
  discontinued?: boolean;
}

export function fromLibrary(paint: LibraryPaint): Paint {
  return { libraryId: paint.id, finish: null, ...paint };
}

export function labelOf({ libraryId, name, brand, range, colourHex, finish }: Paint): PaintLabel {
  return { libraryId, name, brand, range, colourHex, finish };
}

/** "Citadel · Base". A range that starts with its brand stands alone. */
export function rangeName({ brand, range }: Pick<Paint, 'brand' | 'range'>): string {
  return range.startsWith(brand) ? range : joinFacts(brand, range);
}

export function paintFacts(paint: Paint): string {
  return joinFacts(rangeName(paint), paint.code, paint.discontinued && 'Discontinued');
}

export function paintTexts({ name, brand, range, code }: Paint): SearchTexts {
  return { name, also: [brand, range, code] };
}

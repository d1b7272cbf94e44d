import type { Fields, Saved } from '@contract/records/table';

import { memoise } from '@/lib/lists/memoise';
import type { PaintMatcher } from '@/lib/matching/match-paint';
import { isBlank, readCount, readTick } from '@/lib/sheets/cell-values';
import type { Column } from '@/lib/sheets/columns';
import { cellReader, type ColumnChoice } from '@/lib/sheets/guess-columns';
import type { Sheet } from '@/lib/sheets/sheet';
import { guessStatus } from '@/lib/sheets/stage-words';
import { joinFacts } from '@/lib/text/counted';

import type { PlannedRow } from './plan';

export type ImportedPaint = Pick<
  Fields<'paint'>,
  'libraryId' | 'name' | 'brand' | 'range' | 'colourHex' | 'owned'
>;

export interface PaintRow extends PlannedRow {
  paint: ImportedPaint;
}

function sameness({ libraryId, brand, range, name }: ImportedPaint): string {
  return libraryId ?? [brand, range, name].join('/').toLowerCase();
}

/** A count of 0 is a paint that has run out, or is wanted. */
function readOwned(cell: string): boolean | null {
  const count = readCount(cell);
  if (count !== null) return count > 0;
  if (/^(|owned?|have)$/i.test(cell)) return true;
  return guessStatus(cell) === 'wishlist' ? false : readTick(cell);
}

/** A paint that the library lacks is kept as the user's own, since its name is all that a paint needs. */
export function planPaintSheet(
  sheet: Sheet,
  matchPaint: PaintMatcher,
  held: readonly Saved<'paint'>[],
  columns: ColumnChoice,
): PaintRow[] {
  const read = cellReader(columns);
  const matchOf = memoise(matchPaint, JSON.stringify);
  const inCollection = new Set(held.map(sameness));
  const seen = new Set<string>();

  return sheet.rows
    .filter((row) => read(row, 'paint'))
    .map((row, index) => {
      const cell = (column: Column): string => (isBlank(read(row, column)) ? '' : read(row, column));
      const written = { name: read(row, 'paint'), brand: cell('brand'), range: cell('range') };
      const match = matchOf({ ...written, code: cell('code') });
      const { name, brand, range } = match?.paint ?? written;
      const hex = /^#?([0-9a-f]{6})$/i.exec(cell('colourHex'))?.[1];
      const colourHex = match?.paint.colourHex ?? (hex ? `#${hex}` : null);
      const owned = readOwned(cell('owned'));
      const paint = {
        libraryId: match?.paint.id ?? null,
        name,
        brand,
        range,
        colourHex,
        owned: owned ?? true,
      };

      const key = sameness(paint);
      const repeat = inCollection.has(key) ? 'Already in your paints' : seen.has(key) ? 'Listed above' : null;
      seen.add(key);
      return {
        index,
        paint,
        name: written.name,
        facts: joinFacts(
          name.toLowerCase() !== written.name.toLowerCase() && name,
          brand,
          range,
          !paint.owned && 'Wanted',
        ),
        state: repeat ? 'duplicate' : 'new',
        guessed: Boolean(match?.guessed),
        notes: [
          repeat ?? (match ? [] : 'Not in the paint library, so it is added as your own'),
          owned === null ? `“${cell('owned')}” is not understood, so it counts as owned` : [],
        ].flat(),
        ticked: repeat ? null : true,
        uses: 1,
      };
    });
}

import { definePart } from './part';
import type { PaintRow } from './rows';
import type { LibraryPaint } from './types';

/** The paint library, in the order of its ids: by brand, range and name. */
export const paintsPart = definePart(async (): Promise<readonly LibraryPaint[]> => {
  const { default: table } = await import('./generated/paints.json');
  return (table.rows as PaintRow[]).map(([id, brand, range, name, code, colourHex, discontinued]) => ({
    id,
    brand,
    range,
    name,
    code,
    colourHex,
    discontinued: discontinued === 1,
  }));
});

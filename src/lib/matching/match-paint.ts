import { paintsPart } from '@/data/paints';
import { definePart } from '@/data/part';
import type { LibraryPaint } from '@/data/types';
import { groupBy } from '@/lib/lists/group-by';
import { nameWords } from '@/lib/search/fold-name';

import { nameKey } from './find-faction';

interface PaintQuery {
  name: string;
  brand: string;
  range: string;
  code: string;
}

interface PaintMatch {
  paint: LibraryPaint;
  /** Another brand or range has a paint that fits as well. */
  guessed: boolean;
}

export type PaintMatcher = (query: PaintQuery) => PaintMatch | undefined;

/** Other words that name a brand of the library. */
const MAKERS: Record<string, string[]> = {
  'AK Interactive': ['ak'],
  'AMMO by Mig': ['ammo', 'mig'],
  Citadel: ['workshop', 'gw', 'warhammer'],
  'Green Stuff World': ['gsw'],
  'Kimera Kolors': ['kimera'],
  P3: ['privateer'],
  'Pro Acryl': ['monument'],
  Reaper: ['msp'],
  Scale75: ['scalecolor'],
};

function codeKey(code: string | null): string {
  return nameKey(code ?? '').replace(/^0+/, '');
}

function isBrandOf({ brand }: LibraryPaint, written: string): boolean {
  return (
    nameKey(written).includes(nameKey(brand)) ||
    nameWords(written).some((word) => MAKERS[brand]?.includes(word))
  );
}

/** Names such as "Black" are in every range, so a paint of another brand is never a match. */
function createPaintMatcher(library: readonly LibraryPaint[]): PaintMatcher {
  const byName = groupBy(library, ({ name }) => nameKey(name));
  const byCode = groupBy(library, ({ code }) => codeKey(code));
  byCode.delete('');

  return ({ name, brand, range, code }) => {
    const named = byName.get(nameKey(name)) ?? byName.get(nameKey(name.replace(/\(.*/, ''))) ?? [];
    const coded = (brand && byCode.get(codeKey(code))) || [];
    // paintRack puts the range in the brand ("Vallejo Model Color") or in the class ("Base").
    const hints = new Set(nameWords(`${brand} ${range} ${/\(.*/.exec(name) ?? ''}`));
    const [best, next] = [...new Set([...named, ...coded])]
      .filter((paint) => !brand || isBrandOf(paint, brand))
      .map((paint) => {
        const words = nameWords(paint.range);
        const hinted = words.filter((word) => hints.has(word)).length / words.length;
        const fit = 4 * Number(named.includes(paint)) + 3 * Number(coded.includes(paint)) + 2 * hinted;
        return { paint, fit: fit - Number(paint.discontinued) / 10 - Number(words.includes('air')) / 20 };
      })
      .sort((a, b) => b.fit - a.fit);
    if (!best) return undefined;
    return {
      paint: best.paint,
      guessed: !named.includes(best.paint) || (next !== undefined && best.fit - next.fit < 0.09),
    };
  };
}

export const paintMatcherPart = definePart(async () => createPaintMatcher(await paintsPart.load()));

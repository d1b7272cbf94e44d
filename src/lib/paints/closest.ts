import { differenceCiede2000, type Lab65, lab65, parseHex } from 'culori';

import type { PaintFinish } from '@contract/records/paints';

import { pause } from '@/lib/async/pause';
import { sortBy } from '@/lib/lists/sort-by';

import { finishOf } from './finish';
import type { Paint } from './paint';

export interface PaintMatch {
  paint: Paint;
  /** By CIEDE2000, where about 1 is the least that an eye can tell. */
  difference: number;
}

interface Look {
  finish: PaintFinish;
  colour: Lab65 | undefined;
}

const SLICE = 250;
/** From about here a paint is another colour altogether, as red is to blue. */
const ANOTHER_COLOUR = 25;

const ciede2000 = differenceCiede2000();
const looks = new WeakMap<Paint, Look>();

/** Kept for each paint, since reading a look costs far more than comparing two. */
function lookOf(paint: Paint): Look {
  let look = looks.get(paint);
  if (!look) {
    const finish = finishOf(paint);
    // A medium dries clear, whatever colour it is in the pot.
    const colour = paint.colourHex && finish !== 'medium' ? lab65(parseHex(paint.colourHex)) : undefined;
    look = { finish, colour };
    looks.set(paint, look);
  }
  return look;
}

/** Reads paints in short slices between frames. Without it, the first match reads them all at once. */
export async function prepareMatches(paints: readonly Paint[]): Promise<void> {
  for (let start = 0; start < paints.length; start += SLICE) {
    await pause();
    paints.slice(start, start + SLICE).forEach(lookOf);
  }
}

export function canBeMatched(paint: Paint): boolean {
  return lookOf(paint).colour !== undefined;
}

/** Every other paint of the same finish, in no order. */
function matchesFor(target: Paint, paints: readonly Paint[]): PaintMatch[] {
  const wanted = lookOf(target);
  const matches: PaintMatch[] = [];
  if (!wanted.colour) return matches;
  for (const paint of paints) {
    const { finish, colour } = lookOf(paint);
    if (colour && finish === wanted.finish && paint.id !== target.id) {
      matches.push({ paint, difference: ciede2000(wanted.colour, colour) });
    }
  }
  return matches;
}

function nearestFirst(matches: Iterable<PaintMatch>): PaintMatch[] {
  return sortBy(matches, ({ difference }) => difference);
}

export function closestOwned(
  target: Paint,
  paints: readonly (Paint & { owned: boolean })[],
  count: number,
): PaintMatch[] {
  const owned = paints.filter((paint) => paint.owned);
  return nearestFirst(matchesFor(target, owned)).slice(0, count);
}

/** Each other brand's nearest paint that is still made. */
export function equivalentsOf(target: Paint, library: readonly Paint[]): PaintMatch[] {
  const onSale = library.filter(({ brand, discontinued }) => brand !== target.brand && !discontinued);
  const best = new Map<string, PaintMatch>();
  for (const match of matchesFor(target, onSale)) {
    const rival = best.get(match.paint.brand);
    if (!rival || match.difference < rival.difference) best.set(match.paint.brand, match);
  }
  return nearestFirst(best.values());
}

export function canStandIn({ difference }: PaintMatch): boolean {
  return difference < ANOTHER_COLOUR;
}

export function describeDifference(difference: number): string {
  if (difference < 2) return 'Near identical';
  if (difference < 5) return 'Close';
  return difference < 10 ? 'Similar' : 'Not close';
}

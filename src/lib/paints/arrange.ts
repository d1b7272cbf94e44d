import { hsl, oklch, parseHex } from 'culori';

import { groupBy } from '@/lib/lists/group-by';
import { memoise } from '@/lib/lists/memoise';
import { sortBy } from '@/lib/lists/sort-by';
import { sortByName } from '@/lib/lists/sort-by-name';

import { type Paint, rangeName } from './paint';

export const PAINT_ORDERS = ['name', 'range', 'hue'] as const;
export type PaintOrder = (typeof PAINT_ORDERS)[number];

export interface PaintGroup<P> {
  key: string;
  title?: string;
  items: P[];
}

/** Each family ends at this many degrees round the colour wheel. Past the last, the reds begin again. */
const WHEEL = [
  { title: 'Reds', until: 15 },
  { title: 'Oranges and browns', until: 43 },
  { title: 'Yellows', until: 65 },
  { title: 'Greens', until: 165 },
  { title: 'Turquoises', until: 192 },
  { title: 'Blues', until: 250 },
  { title: 'Purples', until: 310 },
  { title: 'Pinks', until: 345 },
];
const NEUTRALS = 'Blacks, greys and whites';
const COLOURLESS = 'No colour';
const FAMILIES = [...WHEEL.map(({ title }) => title), NEUTRALS, COLOURLESS];
/** Below this Oklab chroma, a hue cannot be seen. */
const LEAST_CHROMA = 0.022;

const placeOf = memoise((colourHex: string | null): { family: string; lightness: number } => {
  const colour = colourHex && parseHex(colourHex);
  if (!colour) return { family: COLOURLESS, lightness: 0 };
  const { l: lightness, c: chroma } = oklch(colour);
  const hue = hsl(colour).h ?? 0;
  const { title } = WHEEL.find(({ until }) => hue < until) ?? WHEEL[0];
  return { family: chroma < LEAST_CHROMA ? NEUTRALS : title, lightness };
}, String);

function titled<P>([title, items]: [string, P[]]): PaintGroup<P> {
  return { key: title, title, items };
}

function byHue<P extends Paint>(paints: readonly P[]): PaintGroup<P>[] {
  const darkFirst = sortBy(paints, ({ colourHex }) => placeOf(colourHex).lightness);
  const families = groupBy(darkFirst, ({ colourHex }) => placeOf(colourHex).family);
  return sortBy(families, ([family]) => FAMILIES.indexOf(family)).map(titled);
}

export function arrangePaints<P extends Paint>(paints: readonly P[], order: PaintOrder): PaintGroup<P>[] {
  if (order === 'hue') return byHue(paints);
  const named = sortByName(paints, ({ name }) => name);
  if (order === 'name') return [{ key: 'all', items: named }];
  const ranges = groupBy(named, (paint) => rangeName(paint) || 'No range');
  return sortByName(ranges, ([range]) => range).map(titled);
}

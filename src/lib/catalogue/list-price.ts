import { minorIn } from '@contract/money';
import type { Fields } from '@contract/records/table';
import type { Currency } from '@contract/vocabulary';

import type { CatalogBox, CatalogUnit } from '@/data/types';
import { counted } from '@/lib/text/counted';

import { contentsOf, sharesOf } from './box-contents';
import { boxPrice, type Price } from './box-price';
import type { Catalogue, UnitSource } from './catalogue';
import { boxTitle } from './labels';

export type PricedUnit = Pick<
  Fields<'ownedUnit'>,
  'catalogUnitId' | 'boxId' | 'quantity' | 'models' | 'listPrice' | 'currency'
>;

/** The list price of one copy. */
export interface ListPrice extends Price {
  /** The owner's figure, or a share of the kit that it came from, of the nearest kit, or of a set. */
  basis: 'owner' | 'own-kit' | 'kit' | 'set';
  /** Null for the owner's figure. */
  box: CatalogBox | null;
  /** The box's number of these models, where a copy has another. */
  scaledFrom?: number;
}

/** Nearest in size; among equals, the box with least else in it, the main build, its namesake, then the newest. */
function nearest(sources: UnitSource[], unit: CatalogUnit | undefined, size: number): UnitSource | undefined {
  return sources.sort(
    (a, b) =>
      Math.abs(a.line.models - size) - Math.abs(b.line.models - size) ||
      a.box.lines.length - b.box.lines.length ||
      Number(b.line.unitId === unit?.id) - Number(a.line.unitId === unit?.id) ||
      Number(b.box.name === unit?.name) - Number(a.box.name === unit?.name) ||
      (b.box.year ?? 0) - (a.box.year ?? 0),
  )[0];
}

function lookUp(
  catalogue: Catalogue,
  unitId: string,
  boxId: string | null,
  size: number,
  currency: Currency,
): ListPrice | null {
  const priced = catalogue.sourcesOf(unitId).filter(({ box }) => boxPrice(box, currency));
  const kits = priced.filter(({ box }) => box.kind === 'kit');
  const sources = kits.length > 0 ? kits : priced;
  const source =
    sources.find(({ box }) => box.id === boxId) ?? nearest(sources, catalogue.unit(unitId), size);
  const price = source && boxPrice(source.box, currency);
  if (!price) return null;

  const { box, line } = source;
  const share = sharesOf(price.minor, contentsOf(box, catalogue))[box.lines.indexOf(line)];
  const kitBasis = box.id === boxId ? 'own-kit' : 'kit';
  return {
    minor: Math.round((share * size) / line.models),
    estimate: price.estimate,
    basis: box.kind === 'kit' ? kitBasis : 'set',
    box,
    scaledFrom: size === line.models ? undefined : line.models,
  };
}

// A collection repeats the same few units and sizes, so each answer is kept.
const answers = new WeakMap<Catalogue, Map<string, ListPrice | null>>();

/** What the catalogue says that one copy is worth, whatever the owner's figure. Null is unpriced. */
export function cataloguePriceOf(
  { catalogUnitId, boxId, quantity, models }: Omit<PricedUnit, 'listPrice' | 'currency'>,
  catalogue: Catalogue,
  currency: Currency,
): ListPrice | null {
  if (catalogUnitId === null) return null;
  const known = answers.get(catalogue) ?? new Map<string, ListPrice | null>();
  answers.set(catalogue, known);
  const size = models / quantity;
  const key = `${currency} ${size} ${catalogUnitId} ${boxId}`;
  if (!known.has(key)) known.set(key, lookUp(catalogue, catalogUnitId, boxId, size, currency));
  return known.get(key) ?? null;
}

/** The list price of one copy of an owned unit in a currency. The owner's figure wins; null is unpriced. */
export function listPriceOf(unit: PricedUnit, catalogue: Catalogue, currency: Currency): ListPrice | null {
  if (unit.listPrice === null) return cataloguePriceOf(unit, catalogue, currency);
  return {
    minor: minorIn(currency, unit.listPrice, unit.currency),
    estimate: unit.currency !== currency,
    basis: 'owner',
    box: null,
  };
}

/** Where a list price comes from, such as "Share of the set Combat Patrol: Necrons (2023), estimated". */
export function describeListPrice({ box, estimate, scaledFrom }: ListPrice): string {
  if (!box) return estimate ? 'Your own figure, converted' : 'Your own figure';
  const origin = `${box.lines.length > 1 ? 'Share of' : 'From'} the ${box.kind === 'kit' ? 'kit' : 'set'}`;
  const scaled = scaledFrom ? `, scaled from its ${counted(scaledFrom, 'model')}` : '';
  return `${origin} ${boxTitle(box)}${scaled}${estimate ? ', estimated' : ''}`;
}

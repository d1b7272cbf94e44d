import type { Currency } from '@contract/vocabulary';

import { PRICE_DATES, RATES_DATE } from '@/data/rates';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import { type ListPrice, listPriceOf } from '@/lib/catalogue/list-price';
import { byFaction, byName } from '@/lib/collection/grouping';
import { isOwned, type OwnedUnit } from '@/lib/collection/shown-unit';
import { dayLabel } from '@/lib/dates/labels';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';
import { sumBy } from '@/lib/lists/sum-by';
import { albumOf, type Photo } from '@/lib/photos/albums';

export interface ValuedUnit {
  unit: OwnedUnit;
  /** Of one copy. Null is unpriced. */
  price: ListPrice | null;
  /** What all its copies add to the total. */
  minor: number;
  /** Its documentation photos, oldest first. */
  photos: Photo[];
}

export interface Valuation {
  currency: Currency;
  /** Every owned unit, by faction and then by name. */
  lines: ValuedUnit[];
  minor: number;
  /** The part of the total that rests on an exchange rate or a price band. */
  estimatedMinor: number;
  /** The part of the total that has a documentation photo. */
  documentedMinor: number;
  unpriced: ValuedUnit[];
  documented: ValuedUnit[];
  /** The most valuable first. */
  undocumented: ValuedUnit[];
}

export const SOURCE_DATES = `List prices date from ${dayLabel(PRICE_DATES.from)} to ${dayLabel(PRICE_DATES.to)}, and exchange rates from ${dayLabel(RATES_DATE)}.`;

export function worthOf(lines: readonly ValuedUnit[]): number {
  return sumBy(lines, ({ minor }) => minor);
}

export function copiesIn(lines: readonly ValuedUnit[]): number {
  return sumBy(lines, ({ unit }) => unit.quantity);
}

export function linesByFaction(lines: readonly ValuedUnit[]): [factionId: string, lines: ValuedUnit[]][] {
  return [...groupBy(lines, ({ unit }) => unit.factionId)];
}

/** A copy's price is converted before it is multiplied, so that a reader can check every printed line. */
export function valueUnit(
  unit: OwnedUnit,
  catalogue: Catalogue,
  currency: Currency,
): Omit<ValuedUnit, 'photos'> {
  const price = listPriceOf(unit, catalogue, currency);
  return { unit, price, minor: (price?.minor ?? 0) * unit.quantity };
}

/** List price times quantity. Legacy units count, and the wishlist does not. */
export function valueCollection(
  units: readonly OwnedUnit[],
  photos: readonly Photo[],
  catalogue: Catalogue,
  currency: Currency,
): Valuation {
  const albums = groupBy(albumOf(photos, 'documentation'), ({ parentId }) => parentId);
  const lines = byFaction(byName(units.filter(isOwned)))
    .flatMap((faction) => faction.units)
    .map((unit) => ({ ...valueUnit(unit, catalogue, currency), photos: albums.get(unit.id) ?? [] }));
  const documented = lines.filter((line) => line.photos.length > 0);
  return {
    currency,
    lines,
    minor: worthOf(lines),
    estimatedMinor: worthOf(lines.filter(({ price }) => price?.estimate)),
    documentedMinor: worthOf(documented),
    unpriced: lines.filter(({ price }) => !price),
    documented,
    undocumented: sortBy(
      lines.filter((line) => line.photos.length === 0),
      ({ minor }) => -minor,
    ),
  };
}

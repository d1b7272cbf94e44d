import type { Currency } from '@contract/vocabulary';

import type { CatalogBox } from '@/data/types';
import type { BoxItem } from '@/lib/catalogue/box-contents';
import { boxPrice, type Price } from '@/lib/catalogue/box-price';
import { buildsOf, type Catalogue } from '@/lib/catalogue/catalogue';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import { totalsBy } from '@/lib/lists/totals-by';

import { type Bought, cheapestCover, costOf, type Offer } from './cover';
import type { Shortfall } from './gap';

export const MOST_MODELS_PRICED = 50_000;

interface BoxOffer extends Offer {
  box: CatalogBox;
  estimate: boolean;
}

/** One or more copies of a box to buy. */
export interface Order {
  box: CatalogBox;
  /** Each copy's contents, as they are to be built. */
  copies: BoxItem[][];
  /** Of all the copies. */
  price: Price;
  /** What it gives of the gap, and what is left over. */
  covers: BoxItem[];
  leftOver: BoxItem[];
}

export interface ShoppingList {
  /** Dearest box first. */
  orders: Order[];
  total: Price;
  /** Missing units that no priced box builds. */
  unpriced: Shortfall[];
  /** False when the gap was too large to prove that nothing is cheaper. */
  exact: boolean;
}

function offersFor(unitIds: readonly string[], catalogue: Catalogue, currency: Currency): BoxOffer[] {
  const sources = unitIds.flatMap((id) =>
    catalogue.sourcesOf(id).map(({ box, line }) => ({ box, main: line.unitId === id })),
  );
  // Among boxes of one price the solver takes the first, so the one with the unit on its lid leads.
  const boxes = new Set(sources.sort((a, b) => Number(b.main) - Number(a.main)).map(({ box }) => box));
  return [...boxes].flatMap((box) => {
    const price = boxPrice(box, currency);
    const lines = box.lines.map((line) => ({ models: line.models, builds: buildsOf(line) }));
    return price ? { box, lines, cost: price.minor, estimate: price.estimate } : [];
  });
}

function itemsOf({ offer, builds }: Bought<BoxOffer>, catalogue: Catalogue): BoxItem[] {
  return offer.box.lines.flatMap(({ unitId, models }, line) => {
    const unit = catalogue.unit(builds[line] ?? unitId);
    return unit ? { unit, models } : [];
  });
}

function merged(items: readonly BoxItem[]): BoxItem[] {
  return [...groupBy(items, (item) => item.unit)].map(([unit, alike]) => ({
    unit,
    models: sumBy(alike, (item) => item.models),
  }));
}

/** Splits items into the models that `quota` still has room for, which it uses up, and the rest. */
function splitByQuota(
  items: readonly BoxItem[],
  quota: Map<string | null, number>,
): { within: BoxItem[]; beyond: BoxItem[] } {
  const within: BoxItem[] = [];
  const beyond: BoxItem[] = [];
  for (const { unit, models } of items) {
    const room = quota.get(unit.id) ?? 0;
    const taken = Math.min(room, models);
    quota.set(unit.id, room - taken);
    if (taken > 0) within.push({ unit, models: taken });
    if (taken < models) beyond.push({ unit, models: models - taken });
  }
  return { within, beyond };
}

/** The priced kits and sets that close a gap for the least money. Null past `MOST_MODELS_PRICED`. */
export function cheapestBoxes(
  toBuy: readonly Shortfall[],
  catalogue: Catalogue,
  currency: Currency,
): ShoppingList | null {
  if (sumBy(toBuy, ({ models }) => models.short) > MOST_MODELS_PRICED) return null;
  const isPriced = ({ catalogUnitId: id }: Shortfall): boolean =>
    id !== null && catalogue.sourcesOf(id).some(({ box }) => boxPrice(box, currency));
  const wanted = new Map(toBuy.filter(isPriced).map(({ key, models }) => [key, models.short]));
  const { bought, exact } = cheapestCover(offersFor([...wanted.keys()], catalogue, currency), wanted);

  const orders = [...groupBy(bought, ({ offer }) => offer)].map(([{ box, estimate }, alike]): Order => {
    const copies = alike.map((copy) => itemsOf(copy, catalogue));
    const { within, beyond } = splitByQuota(merged(copies.flat()), wanted);
    return { box, copies, price: { minor: costOf(alike), estimate }, covers: within, leftOver: beyond };
  });
  return {
    orders,
    total: { minor: costOf(bought), estimate: orders.some(({ price }) => price.estimate) },
    unpriced: toBuy.filter((shortfall) => !isPriced(shortfall)),
    exact,
  };
}

/** Each box's contents, less the models that the wishlist already holds, so that nothing is wished for twice. */
export function unwishedBoxes(
  orders: readonly Order[],
  wishes: readonly { catalogUnitId: string | null; models: number }[],
): { box: CatalogBox; items: BoxItem[] }[] {
  const wished = totalsBy(wishes.map(({ catalogUnitId, models }) => [catalogUnitId, models]));
  return orders
    .map(({ box, copies }) => ({ box, items: splitByQuota(copies.flat(), wished).beyond }))
    .filter(({ items }) => items.length > 0);
}

import { minorIn, toMinor } from '@contract/money';
import type { Currency } from '@contract/vocabulary';

import type { CatalogBox } from '@/data/types';
import { sumBy } from '@/lib/lists/sum-by';

import { contentsOf, sharesOf } from './box-contents';
import type { UnitCatalogue } from './catalogue';

export interface Price {
  minor: number;
  /** It comes from a price band or an exchange rate, not from a figure in this currency. */
  estimate: boolean;
}

/** The publisher's price in a currency, an estimate where it has none in that currency, or null when unpriced. */
export function boxPrice(box: CatalogBox, currency: Currency): Price | null {
  const published: Partial<Record<Currency, number | null>> = {
    USD: box.listPriceUSD,
    GBP: box.listPriceGBP,
    EUR: box.listPriceEUR,
  };
  const exact = published[currency];
  if (exact) return { minor: toMinor(exact, currency), estimate: false };

  published.USD ??= box.bandPriceUSD;
  for (const from of ['USD', 'GBP', 'EUR'] as const) {
    const amount = published[from];
    if (amount) return { minor: minorIn(currency, amount, from), estimate: true };
  }
  return null;
}

/** One half's share of a split box's price. A null half is the whole box. */
export function halfPrice(
  box: CatalogBox,
  catalogue: UnitCatalogue,
  half: string | null,
  currency: Currency,
): Price | null {
  const price = boxPrice(box, currency);
  if (!price || half === null) return price;
  const shares = sharesOf(price.minor, contentsOf(box, catalogue)).filter(
    (_, index) => box.lines[index].half === half,
  );
  return { minor: sumBy(shares, (share) => share), estimate: true };
}

import { amountIn } from '@contract/money';
import type { Currency } from '@contract/vocabulary';

import { formatAmount } from '@/lib/money/format-money';
import { joinFacts } from '@/lib/text/counted';

import type { OwnedUnit } from './shown-unit';

export type Prices = Pick<OwnedUnit, 'pricePaid' | 'listPrice' | 'currency'>;

/** `convert` keeps what the prices are worth; `relabel` keeps their figures, which were in the new currency all along. */
export type Repricing = 'convert' | 'relabel';

export function repriced(prices: Prices, currency: Currency, how: Repricing): Prices {
  const from = how === 'convert' ? prices.currency : currency;
  const moved = (amount: number | null): number | null =>
    amount === null ? null : amountIn(currency, amount, from);
  return { pricePaid: moved(prices.pricePaid), listPrice: moved(prices.listPrice), currency };
}

export function priceFacts({ pricePaid, listPrice, currency }: Prices): string {
  return joinFacts(
    pricePaid !== null && `Paid ${formatAmount(pricePaid, currency)}`,
    listPrice !== null && `List price ${formatAmount(listPrice, currency)}`,
  );
}

import type { Cell } from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';
import { amountIn } from '@contract/money';
import type { Currency } from '@contract/vocabulary';

// A price's cell holds the currency that it was entered in, so it keeps its worth whichever currency wins a merge.

interface Price {
  amount: number;
  currency: Currency;
}

export function priceCell(amount: number | null, currency: Currency, stamp: number): Cell {
  return [stamp, amount === null ? null : ({ amount, currency } satisfies Price)];
}

export function readPrice(cell: Cell | undefined, currency: Currency): number | null {
  const price = (cell?.[1] ?? null) as Price | null;
  if (price === null) return null;
  if (price.currency === currency && typeof price.amount === 'number') return price.amount;
  const converted = amountIn(currency, price.amount, price.currency);
  if (Number.isNaN(converted)) throw new TypeError('A price lacks its amount or a known currency');
  // Two valid edits must merge into a valid record.
  return Math.min(converted, INPUT_LIMITS.amount);
}

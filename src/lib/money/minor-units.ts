import type { Currency } from '@contract/vocabulary';

import { RATES_PER_USD } from '@/data/rates';
import { sumBy } from '@/lib/lists/sum-by';

// Records hold decimal amounts. Arithmetic is in whole minor units: cents, pence or yen.

export function decimalsOf(currency: Currency): number {
  return currency === 'JPY' ? 0 : 2;
}

export function toMinor(amount: number, currency: Currency): number {
  // The inner rounding drops binary noise: 1.005 * 100 is 100.49999999999999.
  return Math.round(Math.round(amount * 10 ** (decimalsOf(currency) + 3)) / 1000);
}

export function fromMinor(minor: number, currency: Currency): number {
  return minor / 10 ** decimalsOf(currency);
}

/** At the bundled rates. */
export function convertMinor(minor: number, from: Currency, to: Currency): number {
  if (from === to) return minor;
  return toMinor((fromMinor(minor, from) / RATES_PER_USD[from]) * RATES_PER_USD[to], to);
}

/** A record's decimal amount, as minor units of another currency. */
export function minorIn(to: Currency, amount: number, from: Currency): number {
  return convertMinor(toMinor(amount, from), from, to);
}

/** Shares by weight that add up to `total` exactly. The odd cents go to the largest remainders. */
export function splitMinor(total: number, weights: readonly number[]): number[] {
  const allWeight = sumBy(weights, (weight) => weight);
  const exact = weights.map((weight) =>
    allWeight > 0 ? (total * weight) / allWeight : total / weights.length,
  );
  const shares = exact.map(Math.floor);
  const odd = total - sumBy(shares, (share) => share);
  const byRemainder = exact
    .map((share, index) => ({ index, remainder: share - shares[index] }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of byRemainder.slice(0, odd)) shares[index] += 1;
  return shares;
}

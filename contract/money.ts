import rates from './generated/rates.json';
import type { Currency } from './vocabulary';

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
  return toMinor((fromMinor(minor, from) / rates.perUsd[from]) * rates.perUsd[to], to);
}

/** A record's decimal amount, as minor units of another currency. */
export function minorIn(to: Currency, amount: number, from: Currency): number {
  return convertMinor(toMinor(amount, from), from, to);
}

/** A record's decimal amount, as a decimal amount of another currency. */
export function amountIn(to: Currency, amount: number, from: Currency): number {
  return fromMinor(minorIn(to, amount, from), to);
}

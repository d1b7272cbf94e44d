import { decimalsOf, fromMinor } from '@contract/money';
import type { Currency } from '@contract/vocabulary';

const formats = new Map<string, Intl.NumberFormat>();

function formatOf(currency: Currency, decimals: number): Intl.NumberFormat {
  const key = currency + decimals;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(key, format);
  return format;
}

/** "$47.50", from a record's decimal amount. */
export function formatAmount(amount: number, currency: Currency): string {
  return formatOf(currency, decimalsOf(currency)).format(amount);
}

export function formatMinor(minor: number, currency: Currency): string {
  return formatAmount(fromMinor(minor, currency), currency);
}

/** "$1,248", for tiles and chart axes. */
export function formatMinorRounded(minor: number, currency: Currency): string {
  return formatOf(currency, 0).format(fromMinor(minor, currency));
}

/** "47.50", as a form field starts out. An unknown amount is blank. */
export function amountText(amount: number | null, currency: Currency): string {
  return amount === null ? '' : amount.toFixed(decimalsOf(currency));
}

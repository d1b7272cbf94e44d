import { INPUT_LIMITS } from '@contract/input-limits';
import { decimalsOf } from '@contract/money';
import { CURRENCIES, type Currency } from '@contract/vocabulary';

import { formatCount } from '@/lib/text/counted';

export type DecimalMark = '.' | ',';

export type ParsedAmount =
  /** `currency` is the one that the text names, or else the one expected. */
  | { ok: true; amount: number; currency: Currency }
  /** `ambiguous` means that knowing the decimal mark would settle it. */
  | { ok: false; message: string; ambiguous: boolean };

/** What each sign can mean. Unless it fits the expected currency, it means the first. */
const SIGNS = new Map<string, Currency[]>([
  ...CURRENCIES.map((code): [string, Currency[]] => [code.toLowerCase(), [code]]),
  ...Object.entries<Currency[]>({
    $: ['USD', 'AUD', 'CAD', 'NZD'],
    us$: ['USD'],
    a$: ['AUD'],
    au$: ['AUD'],
    c$: ['CAD'],
    ca$: ['CAD'],
    nz$: ['NZD'],
    '£': ['GBP'],
    '€': ['EUR'],
    '¥': ['JPY'],
    円: ['JPY'],
    fr: ['CHF'],
    kč: ['CZK'],
    zł: ['PLN'],
    kr: ['SEK', 'DKK', 'NOK'],
  }),
]);

const SIGN_FIGURE_SIGN =
  /^(?:([^\d\s.,]+)\.?)?\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]?)?\s*(?:([^\d\s.,]+)\.?)?$/;

const FIGURES: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

function refuse(message: string, ambiguous: boolean = false): ParsedAmount {
  return { ok: false, message, ambiguous };
}

/** The values that a figure has under these decimal marks, largest first. */
function readings(figure: string, marks: DecimalMark[]): number[] {
  const values = marks.flatMap((mark) => {
    const [, whole, fraction = '0'] = FIGURES[mark].exec(figure) ?? [];
    return whole === undefined ? [] : Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  });
  return [...new Set(values)].sort((a, b) => b - a);
}

/** The currencies that fit every sign around a figure, as in "$47 CAD". */
function currenciesNamed(signs: string[]): Currency[] {
  return CURRENCIES.filter((currency) => signs.every((sign) => SIGNS.get(sign)?.includes(currency)));
}

/** Reads a price as people type it: "47,50", "£47.50", "1 250,00 kr". Pass `decimalMark` where it is known. */
export function parseAmount(text: string, expected: Currency, decimalMark?: DecimalMark): ParsedAmount {
  const typed = text.slice(0, INPUT_LIMITS.nameLength).normalize('NFKC').trim().toLowerCase();
  if (/^\D*[-−(]\D*\d/.test(typed)) return refuse('An amount cannot be negative');

  const [, before, figure, after] = SIGN_FIGURE_SIGN.exec(typed) ?? [];
  const named = currenciesNamed([before, after].filter(Boolean));
  const [amount, other] = figure ? readings(figure, decimalMark ? [decimalMark] : ['.', ',']) : [];
  if (amount === undefined || named.length === 0 || text.length > INPUT_LIMITS.nameLength) {
    return refuse(`Enter an amount such as ${decimalsOf(expected) > 0 ? '47.50' : '4750'}`);
  }

  const currency = named.includes(expected) ? expected : named[0];
  if (currency !== expected && [before, after].includes('kr'))
    return refuse('Write DKK, NOK or SEK in place of "kr"');

  const decimals = decimalsOf(currency);
  if (other !== undefined && decimals > 0) {
    return refuse(`Is that ${amount} or ${other}? Type it with no thousands separator`, true);
  }
  if (amount > INPUT_LIMITS.amount) return refuse(`Enter at most ${formatCount(INPUT_LIMITS.amount)}`);
  if (Number(amount.toFixed(decimals)) !== amount) {
    return refuse(decimals > 0 ? 'Use at most 2 decimals' : `${currency} has no decimals`);
  }
  return { ok: true, amount, currency };
}

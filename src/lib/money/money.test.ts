import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { convertMinor, fromMinor, toMinor } from '@contract/money';
import { CURRENCIES } from '@contract/vocabulary';

import { optionalAmountField } from './amount-field';
import { formatMinor, formatMinorRounded } from './format-money';
import { parseAmount } from './parse-amount';
import { splitMinor } from './split-minor';

describe('reading a typed amount', () => {
  test.each([
    ['47,50', 'USD', 47.5, 'USD'],
    ['47.50', 'USD', 47.5, 'USD'],
    [' £47.5 ', 'USD', 47.5, 'GBP'],
    ['$47', 'CAD', 47, 'CAD'],
    ['$47', 'GBP', 47, 'USD'],
    ['$47 NZD', 'USD', 47, 'NZD'],
    ['1.250,00 €', 'EUR', 1250, 'EUR'],
    ['1,250.00', 'USD', 1250, 'USD'],
    ['1\u202f250,00 kr.', 'DKK', 1250, 'DKK'],
    ["Fr. 1'250.-", 'CHF', 1250, 'CHF'],
    ['1,250,000', 'USD', 1_250_000, 'USD'],
    ['￥４,５００', 'JPY', 4500, 'JPY'],
    ['.5', 'USD', 0.5, 'USD'],
    ['0', 'USD', 0, 'USD'],
  ] as const)('%s where %s is expected is %d %s', (text, expected, amount, currency) => {
    expect(parseAmount(text, expected)).toEqual({ ok: true, amount, currency });
  });

  test.each([
    ['abc', 'USD', 'Enter an amount such as 47.50'],
    ['1e5', 'USD', 'Enter an amount such as 47.50'],
    ['12,34,5', 'USD', 'Enter an amount such as 47.50'],
    ['£4 USD', 'USD', 'Enter an amount such as 47.50'],
    ['-$4', 'USD', 'An amount cannot be negative'],
    ['0.125', 'USD', 'Use at most 2 decimals'],
    ['45.5', 'JPY', 'JPY has no decimals'],
    ['100000000', 'USD', 'Enter at most 99,999,999'],
    ['300 kr', 'USD', 'Write DKK, NOK or SEK in place of "kr"'],
  ] as const)('%s in %s is refused: %s', (text, currency, message) => {
    expect(parseAmount(text, currency)).toEqual({ ok: false, message, ambiguous: false });
  });

  test('one separator before three digits is asked about, unless the decimal mark is known', () => {
    expect(parseAmount('1,250', 'EUR')).toMatchObject({ ok: false, ambiguous: true });
    expect(parseAmount('1,250', 'EUR', '.')).toMatchObject({ amount: 1250 });
    expect(parseAmount('1,250', 'EUR', ',')).toMatchObject({ amount: 1.25 });
  });

  test('whatever the app prints reads back the same', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999), fc.constantFrom(...CURRENCIES), (minor, currency) => {
        expect(parseAmount(formatMinor(minor, currency), 'USD')).toEqual({
          ok: true,
          amount: fromMinor(minor, currency),
          currency,
        });
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('a blank field is unknown, and the sign of another currency is refused', () => {
    const field = optionalAmountField('USD');
    expect([field.parse(' '), field.parse('$47,50')]).toEqual([null, 47.5]);
    expect(field.safeParse('£47').error?.issues[0].message).toBe(
      'Enter the amount in USD, or change the currency',
    );
  });
});

test('minor units are whole, and yen have no fraction', () => {
  expect([toMinor(1.005, 'USD'), toMinor(19.99, 'GBP'), toMinor(4500, 'JPY')]).toEqual([101, 1999, 4500]);
  expect([formatMinor(124_850, 'USD'), formatMinor(4500, 'JPY')]).toEqual(['$1,248.50', '¥4,500']);
  expect(formatMinorRounded(124_850, 'GBP')).toBe('£1,249');
});

test('conversion goes through the dated dollar rates', () => {
  expect(convertMinor(10_000, 'USD', 'JPY')).toBe(15_748);
  expect(convertMinor(15_748, 'JPY', 'USD')).toBe(10_000);
  expect(convertMinor(10_000, 'GBP', 'EUR')).toBe(11_653);
});

test('shares add up to the cent, and none is a cent or more from exact', () => {
  expect(splitMinor(6500, [1, 1, 1])).toEqual([2167, 2167, 2166]);
  expect(splitMinor(101, [0, 0])).toEqual([51, 50]);
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.array(fc.integer({ min: 1, max: 4000 }), { minLength: 1 }),
      (total, weights) => {
        const shares = splitMinor(total, weights);
        const allWeight = weights.reduce((a, b) => a + b);
        expect(shares.reduce((a, b) => a + b)).toBe(total);
        shares.forEach((share, index) =>
          expect(Math.abs(share - (total * weights[index]) / allWeight)).toBeLessThan(1),
        );
      },
    ),
    { seed: 1 },
  );
});

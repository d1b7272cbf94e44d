import { expect, it } from 'vitest';

import { optionalWholeNumberField, wholeNumberField } from './whole-number-field';

it('reads whole numbers as people type them', () => {
  expect([' 7 ', '2,000', '2 000'].map((text) => wholeNumberField(1, 5000).parse(text))).toEqual([
    7, 2000, 2000,
  ]);
  expect(optionalWholeNumberField(0, 5).parse(' ')).toBeNull();
});

it.each(['', '0', '-1', '2.5', '2,5', '1e2', '0x10', 'abc', '1000'])(
  'refuses "%s" with the range',
  (text) => {
    expect(wholeNumberField(1, 999).safeParse(text).error?.issues[0].message).toBe(
      'Enter a whole number from 1 to 999',
    );
  },
);

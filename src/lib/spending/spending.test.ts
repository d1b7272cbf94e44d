import { expect, it, vi } from 'vitest';

import { dayOf } from '@/lib/dates/days';

import { saved } from '../../../test/support/saved';
import { budgetsOf, daysLeftInMonth, describeLeft } from './budget';
import { entryFormSchema } from './forms';
import { ledgerOf, spentByFaction, spentBySource, summarise } from './ledger';

// Round rates, so that every answer below can be checked by hand.
vi.mock('@contract/generated/rates.json', () => ({ default: { perUsd: { USD: 1, GBP: 0.8, JPY: 150 } } }));

const factionShares = [
  { factionId: 'orks', weight: 1 },
  { factionId: 'necrons', weight: 2 },
];
const entries = [
  saved('spendEntry', 'box', { date: '2026-12-31', amount: 100, currency: 'USD', factionShares }),
  saved('spendEntry', 'kit', {
    date: '2027-01-31',
    amount: 40,
    currency: 'GBP',
    source: 'trade',
    unitId: 'boyz',
  }),
  saved('spendEntry', 'glue', {
    date: '2027-01-02',
    amount: 1000,
    currency: 'JPY',
    source: 'local store',
    unitId: 'gone',
  }),
  saved('spendEntry', 'brush', { date: '2027-02-01', amount: 10.1, currency: 'USD', source: 'local store' }),
];
const goals = [
  { month: '2026-12', limit: 80, currency: 'GBP' },
  { month: '2027-01', limit: 8000, currency: 'JPY' },
  { month: '2027-02', limit: 50, currency: 'USD' },
  { month: '2027-03', limit: 0, currency: 'USD' },
] as const;
const dollars = ledgerOf(entries, 'USD');

it('converts each entry, latest first, and yen to whole yen', () => {
  expect(dollars.map(({ id, minor }) => `${id} ${minor}`)).toEqual([
    'brush 1010',
    'kit 5000',
    'glue 667',
    'box 10000',
  ]);
  expect(ledgerOf(entries, 'JPY').map(({ minor }) => minor)).toEqual([1515, 7500, 1000, 15000]);
});

it("ends a month at the user's midnight", () => {
  const [london, tokyo] = ['Europe/London', 'Asia/Tokyo'].map((zone) => dayOf('2027-01-31T20:00Z', zone));
  expect(summarise(dollars, london)).toEqual({
    month: 5667,
    year: 6677,
    allTime: 16677,
    monthlyAverage: 7834,
  });
  expect(summarise(dollars, tokyo)).toEqual({
    month: 1010,
    year: 6677,
    allTime: 16677,
    monthlyAverage: 5559,
  });
  expect([london, tokyo, '2028-02-01'].map(daysLeftInMonth)).toEqual([1, 28, 29]);
});

it('holds spending in any currency against a budget in any other', () => {
  const standings = (currency) =>
    [...budgetsOf(goals, ledgerOf(entries, currency), currency).values()].map(
      (budget) => `${budget.standing}: ${describeLeft(budget)}`,
    );
  expect(standings('USD')).toEqual([
    'close: $0.00 left',
    'over: $3.34 over',
    'within: $39.90 left',
    'within: $0.00 left',
  ]);
  expect(standings('JPY')).toEqual([
    'close: ¥0 left',
    'over: ¥500 over',
    'within: ¥5,985 left',
    'within: ¥0 left',
  ]);
});

it('divides every cent by source and by faction, with the unnamed last', () => {
  expect(spentBySource(dollars)).toEqual([
    { key: 'trade', minor: 5000 },
    { key: 'local store', minor: 1677 },
    { key: null, minor: 10000 },
  ]);
  expect(spentByFaction(dollars, [{ id: 'boyz', factionId: 'orks' }])).toEqual([
    { key: 'orks', minor: 8333 },
    { key: 'necrons', minor: 6667 },
    { key: null, minor: 1677 },
  ]);
});

it("reads a form's amount in the form's own currency", () => {
  const read = (amount, currency) =>
    entryFormSchema.safeParse({
      amount,
      currency,
      date: '2027-01-09',
      title: ' Glue ',
      source: null,
      unitId: null,
    });
  expect(read('¥1,200', 'JPY').data).toMatchObject({ amount: 1200, title: 'Glue' });
  for (const amount of ['', '-5', 'ten', '£5', '1e400'])
    expect(read(amount, 'USD').error.issues).toMatchObject([{ path: ['amount'] }]);
});

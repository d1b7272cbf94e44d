import { expect, test } from 'vitest';

import { daysLeftInMonth } from '@/lib/spending/budget';

import { describeDates } from './board';
import { runsOn } from './runs';

const run = runsOn('2027-01-09').find(({ lastDay }) => lastDay === '2027-01-31');

test.each([
  ['2027-01-01', 31, 'Ends 31 Jan · 31 days left'],
  ['2027-01-30', 2, 'Ends 31 Jan · 2 days left'],
  ['2027-01-31', 1, 'Ends today'],
])('on %s, a challenge and a budget that end together both count today', (today, days, words) => {
  expect(describeDates({ run, place: 'joined', progress: 0, wonOn: null }, today)).toBe(words);
  expect(daysLeftInMonth(today)).toBe(days);
});

import { expect, it } from 'vitest';

import { describeLoan, describeLoanDates, loanPlace } from './loans';
import { circleNews, feedNews, loanNews } from './news';

const ash = { id: 'ash', displayName: 'Ash' };
const LENT_AT = '2024-03-01T23:30:00Z';
const loanOf = (fromId, lenderId, status) => ({
  id: 'loan',
  armyName: 'Host',
  friend: ash,
  fromId,
  lenderId,
  status,
  lentAt: status === 'accepted' ? LENT_AT : null,
});

it.each([
  ['ash', 'me', 'pending', 'to-answer', 'Ash asked to borrow it', ['Ash asks to borrow Host']],
  ['ash', 'ash', 'pending', 'to-answer', 'Ash offered to lend it', ['Ash offers to lend you Host']],
  ['me', 'ash', 'pending', 'waiting', 'You asked Ash for it', []],
  ['me', 'ash', 'accepted', 'borrowed', 'Borrowed from Ash', ['Ash accepted the loan of Host']],
  ['ash', 'me', 'accepted', 'lent', 'Lent to Ash', []],
  ['me', 'me', 'declined', 'past', 'You offered it to Ash', ['Ash declined the loan of Host']],
])('reads a request from %s for an army of %s that is %s', (fromId, lenderId, status, place, words, news) => {
  const loan = loanOf(fromId, lenderId, status);
  expect([loanPlace(loan), describeLoan(loan), loanNews([], [loan])]).toEqual([place, words, news]);
  expect(loanNews([loan], [loan])).toEqual([]);
});

it("counts a loan's days in the user's time zone", () => {
  const loan = loanOf('me', 'me', 'accepted');
  expect(describeLoanDates(loan, '2024-03-02', 'UTC')).toBe('Out since 1 Mar 2024 · 1 day');
  expect(describeLoanDates(loan, '2024-03-02', 'Asia/Tokyo')).toBe('Out since today');
});

it("announces what friends did, but not the user's own answers, old finishes or retractions", () => {
  const circle = (standing?) => ({ friends: [], incoming: [], outgoing: [], [standing]: [ash] });
  expect(circleNews(circle(), circle('incoming'))).toEqual(['Ash wants to be friends']);
  expect(circleNews(circle('outgoing'), circle('friends'))).toEqual(['Ash accepted your friend request']);
  expect(circleNews(circle('incoming'), circle('friends'))).toEqual([]);

  const event = (id, amount, more?) => ({
    ...ash,
    id,
    amount,
    type: 'finish',
    userId: 'ash',
    day: '2024-03-09',
    ...more,
  });
  const after = [
    event('grew', 7),
    event('shrank', 1),
    event('mine', 1, { userId: 'me' }),
    event('old', 1, { day: '2024-03-01' }),
  ];
  expect(feedNews([event('grew', 5), event('shrank', 5)], after, 'me', '2024-03-10')).toEqual([
    'Ash finished 7 models',
  ]);
});

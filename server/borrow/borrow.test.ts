import { expect, it } from 'vitest';

import { deleted, edited, newRecord, testBackend } from '../../test/support/backend';
import { socialSteps } from '../../test/support/social';

const backend = await testBackend();
const { call, signIn } = backend;
const { must, store, friendOf } = socialSteps(backend);

const army = newRecord('army', 'army', { name: 'Vanguard' });
const propose = (who, other, offer = false) =>
  call(who, 'POST /borrow', { armyId: army.id, toId: other.user.id, offer });
const answer = (who, { id }, status) => call(who, `PATCH /borrow/${id}`, { status });
const statusesOf = async (who) => (await must(who, 'GET /borrow')).map(({ status }) => status);

/** A lender, and two friends who have each asked for the army. */
async function twoRequests(tier) {
  const lender = await signIn({ tier });
  await store(lender, army);
  const friends = [await friendOf(lender), await friendOf(lender)];
  const requests = await Promise.all(friends.map(async (friend) => (await propose(friend, lender)).body));
  return { lender, friends, requests };
}

it('lets anyone ask, decline and return, and only Premium lend', async () => {
  const { lender, friends, requests } = await twoRequests('free');
  expect((await propose(friends[0], lender)).body.message).toMatch('already have a request open');
  expect((await answer(lender, requests[1], 'declined')).body.status).toBe('declined');
  expect((await answer(lender, requests[0], 'accepted')).body.refusal).toEqual({ feature: 'lending' });
  expect((await propose(lender, friends[1], true)).body.refusal).toEqual({ feature: 'lending' });

  await backend.setTier(lender, 'premium');
  expect((await answer(lender, requests[1], 'accepted')).body.message).toMatch('already been declined');
  expect((await answer(friends[0], requests[0], 'returned')).body.message).toMatch('not been accepted');
  const { lentAt } = (await answer(lender, requests[0], 'accepted')).body;
  await backend.setTier(lender, 'free');
  expect((await answer(lender, requests[0], 'returned')).body).toMatchObject({ status: 'returned', lentAt });
});

it('lends an army to one friend at a time, also when two requests are accepted at once', async () => {
  const { lender, requests } = await twoRequests('premium');
  const answers = await Promise.all(requests.map((request) => answer(lender, request, 'accepted')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await propose(await friendOf(lender), lender)).body.message).toMatch('out on loan');

  const [out, waiting] = answers[0].status === 200 ? requests : requests.toReversed();
  await answer(lender, out, 'returned');
  expect((await answer(lender, waiting, 'accepted')).status).toBe(200);
});

it('gives a loan the new name of its army, but not for a former friend', async () => {
  const { lender, friends, requests } = await twoRequests('premium');
  await answer(lender, requests[0], 'accepted');
  await must(lender, `DELETE /friends/${friends[0].user.id}`);
  await store(lender, edited(army, { name: 'Rearguard' }));

  const loans = await Promise.all(friends.map((friend) => must(friend, 'GET /borrow')));
  expect(loans.flat().map(({ armyName }) => armyName)).toEqual(['Vanguard', 'Rearguard']);
});

it.each([
  ['the army is deleted', (lender) => store(lender, deleted(army))],
  [
    'the friendships end',
    (lender, friends) => Promise.all(friends.map((who) => must(who, `PUT /blocks/${lender.user.id}`))),
  ],
])('keeps what is out, and drops what is only asked for, when %s', async (_, end) => {
  const { lender, friends, requests } = await twoRequests('premium');
  await answer(lender, requests[0], 'accepted');
  await end(lender, friends);
  expect(await Promise.all([lender, ...friends].map(statusesOf))).toEqual([['accepted'], ['accepted'], []]);
  expect((await answer(lender, requests[0], 'returned')).status).toBe(200);
});

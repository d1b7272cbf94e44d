import { expect, it } from 'vitest';

import { startingProgress } from '@contract/records/unit-progress';

import { joinedFields, runById } from '@/lib/challenges/runs';

import { deleted, edited, newRecord, newUnit, testBackend } from '../../test/support/backend';
import { finishedOn, lineOf, socialSteps } from '../../test/support/social';

const backend = await testBackend();
const { call, signIn } = backend;
const { must, store, friendOf } = socialSteps(backend);

const DAY = '2024-01-20';
const LONG_BEFORE = '2023-01-01T00:00:00Z';
const feedOf = (who, more = '') => must(who, `GET /feed?month=2024-01${more}`);
const eventsOf = async (who, type) => (await feedOf(who)).events.filter((event) => event.type === type);
const joining = (id) => newRecord('challenge', id, joinedFields(runById(id), null));

async function painterAndFriend() {
  const painter = await signIn({ tier: 'hero' });
  return [painter, await friendOf(painter, 'hero')];
}

it('makes one event of a batch, none of a repeated sync, and retracts what moves back', async () => {
  const [painter, friend] = await painterAndFriend();
  const socket = await backend.connect(friend);
  const batch = [1, 2, 3, 4, 5].map((size) => newUnit(`${size}`, finishedOn(DAY, size)));
  await store(painter, ...batch, newUnit('long-ago', finishedOn(null, 9)));
  const { events } = await feedOf(friend);
  expect(events).toMatchObject([
    { type: 'finish', day: DAY, amount: 15, names: ['Unit 5', 'Unit 4', 'Unit 3'], unnamed: 2 },
  ]);

  await store(painter, ...batch);
  await store(painter, edited(batch[0], { location: 'Shelf' }));
  expect((await feedOf(friend)).events).toEqual(events);

  await store(painter, edited(batch[4], startingProgress('painting', 5)));
  expect((await feedOf(friend)).events).toMatchObject([{ id: events[0].id, amount: 10 }]);
  await store(painter, ...batch.slice(0, 4).map((unit) => deleted(unit, Date.now() + 1)));
  expect(await feedOf(friend)).toMatchObject({ events: [], totals: { finish: 0 } });
  expect((await must(friend, 'GET /friends')).friends[0].stages).toMatchObject({ painting: 5, finished: 9 });
  await expect
    .poll(() => socket.events.map(([name]) => name))
    .toEqual(['feed:new', 'social:changed', 'social:changed']);
});

it('completes an army with its last finish, but not a list of models finished before it was written', async () => {
  const [painter, friend] = await painterAndFriend();
  const own = newUnit('own', { name: 'Renamed since' });
  const lines = [lineOf('squad', 5), lineOf(null, 1, { ownedUnitId: own.id })];
  const army = newRecord('army', 'army', { name: 'Vanguard', lines, createdAt: LONG_BEFORE });
  await store(
    painter,
    army,
    own,
    newUnit('squad', { catalogUnitId: 'squad', ...finishedOn('2024-01-03', 5) }),
  );
  expect(await eventsOf(friend, 'army')).toEqual([]);

  await store(painter, edited(own, finishedOn(DAY)));
  await store(painter, newRecord('army', 'afterthought', { name: 'Afterthought', lines }));
  expect(await eventsOf(friend, 'army')).toMatchObject([
    { refId: 'army', names: ['Vanguard'], day: DAY, amount: 6 },
  ]);

  await store(painter, edited(army, { lines: [...lines, lineOf('unowned', 1)] }));
  expect(await eventsOf(friend, 'army')).toEqual([]);
});

it("scores challenges in the painter's time zone, and drops one that is left", async () => {
  const [painter, friend] = await painterAndFriend();
  const [muster, resolve] = ['2024-winter-muster', '2024-fresh-resolve'].map(joining);
  const scores = async ({ id }) =>
    (await must(friend, `GET /leaderboards/challenges/${id}`)).map(({ score }) => score);
  await store(painter, muster, resolve, newUnit('a', finishedOn('2024-01-02', 19)));
  expect([await scores(muster), await eventsOf(friend, 'challenge')]).toEqual([[19], []]);

  await store(painter, newUnit('b', finishedOn(DAY, 2)), newUnit('too-late', finishedOn('2024-04-01')));
  expect(await scores(muster)).toEqual([21]);
  expect(await eventsOf(friend, 'challenge')).toMatchObject([{ names: ['Winter Muster'], day: DAY }]);

  await store(painter, newRecord('session', 'late', { startedAt: '2024-01-31T20:00:00Z', minutes: 30 }));
  expect(await scores(resolve)).toEqual([1]);
  await store(painter, newRecord('settings', 'settings', { timeZone: 'Pacific/Auckland' }));
  expect(await scores(resolve)).toEqual([0]);

  await store(painter, deleted(muster));
  expect([await scores(muster), await eventsOf(friend, 'challenge')]).toEqual([[], []]);
});

it('pages a month without a gap or a repeat, and ranks it for Hero alone', async () => {
  const [painter, friend] = await painterAndFriend();
  const idler = await friendOf(painter);
  const days = Array.from({ length: 31 }, (_, index) => `2024-01-${String(31 - index).padStart(2, '0')}`);
  const units = [...days, '2024-02-01', '2023-12-31'].map((day) => newUnit(day, finishedOn(day)));
  await Promise.all([store(painter, ...units), store(friend, ...units)]);

  const first = await feedOf(painter);
  const second = await feedOf(painter, `&before=${first.next}`);
  expect([...first.events, ...second.events].map(({ day }) => day)).toEqual(
    days.flatMap((day) => [day, day]),
  );
  expect([first.totals.finish, second.next]).toEqual([62, null]);

  const board = await must(painter, 'GET /leaderboards/months/2024-01');
  expect(board.map(({ rank, score }) => `${rank}: ${score}`)).toEqual(['1: 31', '1: 31', '3: 0']);
  expect((await call(idler, 'GET /leaderboards/months/2024-01')).body.refusal).toEqual({
    feature: 'leaderboards',
  });
});

it('never fails a push over text or dates that PostgreSQL cannot hold', async () => {
  const [painter, friend] = await painterAndFriend();
  const odd = 'nul \0, half \ud83d, "{quote}\\';
  const far = ['0000-01-01', '9999-12-31'];
  await store(
    painter,
    newUnit('odd', { name: odd, catalogUnitId: odd, ...finishedOn(DAY) }),
    newRecord('army', 'army', { name: odd, lines: [lineOf(odd, 1), lineOf(null, 1, { ownedUnitId: odd })] }),
    newRecord('army', 'done', { name: odd, lines: [lineOf(odd, 1)], createdAt: `${far[0]}T00:00:00Z` }),
    newRecord('photo', 'photo', {
      parentType: 'showcase',
      parentId: odd,
      width: 2 ** 40,
      takenAt: LONG_BEFORE,
    }),
    joining('2024-long-nights'),
    { ...joining('2024-clear-the-desk'), id: '9999-clear-the-desk' },
    ...far.map((day) => newUnit(day, finishedOn(day))),
    ...far.map((day) => newRecord('session', day, { startedAt: `${day}T23:59:00Z`, minutes: 600 })),
  );
  expect((await feedOf(friend)).events.map(({ names }) => names)).toEqual([[odd], [odd]]);
  const { armies } = await must(friend, `GET /friends/${painter.user.id}/collection`);
  expect(armies.map(({ name }) => name)).toEqual([odd, odd]);
  await must(friend, 'POST /borrow', { armyId: 'army', toId: painter.user.id });
  await must(friend, `GET /shares/${(await must(painter, 'PUT /armies/army/share', {})).shareCode}`);
  expect((await call(painter, 'GET /armies/%00/share')).status).toBe(400);
});

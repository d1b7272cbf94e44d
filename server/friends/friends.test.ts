import { readdirSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';

import { joinedFields, runById } from '@/lib/challenges/runs';

import { productionApi } from '../../test/support/api-process';
import { connectSocket, newRecord, newUnit, testBackend } from '../../test/support/backend';
import { finishedOn, lineOf, socialSteps, TODAY } from '../../test/support/social';

const backend = await testBackend();
const { call, signIn, query } = backend;
const { must, store, ask, friendOf, addPhoto } = socialSteps(backend);
const enter = (who, code) => call(who, 'POST /friends', { code });
const accept = (who, other) => call(who, `POST /friends/${other.user.id}/accept`);
const friendsOf = async (who) => (await must(who, 'GET /friends')).friends;

async function freeUserWith(count) {
  const who = await signIn();
  for (let made = 0; made < count; made++) await friendOf(who);
  return who;
}

it('takes a code in any case and spacing or as a link, and has a message for each way that it fails', async () => {
  const [one, other] = [await signIn(), await signIn()];
  const spaced = [...other.user.friendCode.toLowerCase()].join(' -');
  expect((await enter(one, spaced)).body.status).toBe('pending');
  expect((await enter(one, spaced)).body.message).toMatch('already asked');
  const message = `Game #2 on Friday? sprueborn://invite/${one.user.friendCode}/?from=chat See you 7/8pm`;
  expect((await enter(other, message)).body.status).toBe('active');

  expect((await ask(one, other)).body.message).toMatch('already friends');
  expect((await ask(one, one)).body.message).toMatch('your own code');
  expect((await enter(one, 'OOOOOOOO')).body.message).toMatch('Nobody has this code');
  expect((await enter(one, 'ACD')).body.message).toMatch('has 8 letters and digits');
});

it('treats a renewed code, and that of someone who blocked the user, as unknown', async () => {
  const [one, blocked, late] = [await signIn(), await signIn(), await signIn()];
  await must(one, `PUT /blocks/${blocked.user.id}`);
  expect((await ask(blocked, one)).body).toEqual((await enter(blocked, 'OOOOOOOO')).body);
  expect((await ask(one, blocked)).body.message).toMatch('Unblock');
  await must(one, `DELETE /blocks/${blocked.user.id}`);
  expect((await ask(blocked, one)).status).toBe(200);

  const { friendCode } = await must(one, 'POST /friends/code');
  expect([(await ask(late, one)).status, (await enter(late, friendCode)).status]).toEqual([404, 200]);
});

it('holds the free limit on both sides, also when requests are accepted at once', async () => {
  const others = await Promise.all([1, 2, 3, 4].map(() => signIn({ tier: 'premium' })));
  const [asked, asking] = [await freeUserWith(2), await freeUserWith(2)];
  for (const other of others) await Promise.all([ask(other, asked), ask(asking, other)]);

  const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
  expect(await statuses(others.map((other) => accept(asked, other)))).toEqual([200, 403, 403, 403]);
  expect(await statuses(others.map((other) => accept(other, asking)))).toEqual([200, 409, 409, 409]);
  expect([(await friendsOf(asked)).length, (await friendsOf(asking)).length]).toEqual([3, 3]);
  expect((await ask(asking, await signIn())).body.refusal).toEqual({ limit: 'friends' });
});

it('allows 30 wrong codes an hour for an account or an address, however fast they come', async () => {
  const [who, other] = [await signIn(), await signIn()];
  await ask(who, await signIn());
  const guess = (caller, index) =>
    caller && index % 2 ? enter(caller, 'OOOOOOOO') : call(caller, 'GET /shares/OOOOOOOOOO');
  for (const caller of [who, null]) {
    const answers = await Promise.all(Array.from({ length: 40 }, (_, index) => guess(caller, index)));
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(30).fill(404),
      ...Array(10).fill(429),
    ]);
  }
  expect((await ask(who, other)).body.message).toMatch('30 wrong codes in an hour');
  expect((await enter(other, 'OOOOOOOO')).status).toBe(404);

  await query("update request_counts set ends_at = ends_at - interval '61 minutes'");
  expect((await ask(who, other)).status).toBe(200);
});

it('sends feed and loan events to a friend on another process', async () => {
  const api = await (await productionApi('api-for-friends'))({ DATABASE_URL: backend.databaseUrl });
  onTestFinished(async () => void (await api.stop()));
  const lender = await signIn({ tier: 'premium' });
  const friend = await friendOf(lender);
  const { events } = await connectSocket(api.url, friend);

  await store(lender, newUnit('a', finishedOn(TODAY)), newRecord('army', 'army', { name: 'Army' }));
  const { id } = await must(lender, 'POST /borrow', { armyId: 'army', toId: friend.user.id, offer: true });
  await must(friend, `PATCH /borrow/${id}`, { status: 'accepted' });
  await expect
    .poll(() => Object.fromEntries(events), { timeout: 20_000 })
    .toEqual({ 'feed:new': { id: expect.any(String) }, 'borrow:new': { id }, 'borrow:update': { id } });
});

it("leaves no row or file of a deleted account, and its friends' routes carry on", async () => {
  const leaver = await signIn({ tier: 'hero' });
  const friend = await friendOf(leaver, 'hero');
  const run = runById('2024-winter-muster');
  for (const [who, other] of [
    [leaver, friend],
    [friend, leaver],
  ]) {
    await store(
      who,
      newUnit('unit', { catalogUnitId: 'unit', ...finishedOn('2024-02-02', 20) }),
      newRecord('army', 'army', { name: 'Army', lines: [lineOf('unit', 1)] }),
      newRecord('challenge', run.id, joinedFields(run, null)),
    );
    await addPhoto(who, 'photo', 'showcase', 'unit');
    await must(who, 'PUT /units/unit/showcase', { audience: 'community', caption: '' });
    await must(who, 'PUT /armies/army/share', { public: true });
    const { id } = await must(who, 'POST /borrow', { armyId: 'army', toId: other.user.id, offer: true });
    await must(other, `PATCH /borrow/${id}`, { status: 'accepted' });
    const [post] = (await must(other, `GET /friends/${who.user.id}/showcase`)).posts;
    await must(other, `POST /showcase/${post.id}/report`, { reason: 'spam' });
  }
  await must(await signIn(), `PUT /blocks/${leaver.user.id}`);

  const socket = await backend.connect(friend);
  await Promise.all([socket.next('social:changed'), must(leaver, 'DELETE /account')]);

  for (const { tablename } of await query("select tablename from pg_tables where schemaname = 'public'")) {
    const rows = await query(`select from ${tablename} as held where strpos(held::text, $1) > 0`, [
      leaver.user.id,
    ]);
    expect(rows, tablename).toEqual([]);
  }
  expect(readdirSync(backend.context.settings.mediaDir)).toEqual([friend.user.id]);
  for (const path of [
    '/friends',
    '/borrow',
    '/feed?month=2024-02',
    '/showcase',
    `/leaderboards/challenges/${run.id}`,
  ]) {
    expect(JSON.stringify(await must(friend, `GET ${path}`))).not.toContain(leaver.user.id);
  }
});

import { expect, it } from 'vitest';

import { connectSocket, edited, newRecord, newUnit, testBackend } from '../test/support/backend';
import { finishedOn, lineOf, socialSteps, TODAY } from '../test/support/social';
import { joinedFields, runById } from '@/lib/challenges/runs';

// Who gets what of one owner's data. Everything that is private holds a marker.
const MARKER = 'PRIVATE-MARKER';
const PRICE = 73519.37;
const DAY = '1987-06-05';
const MARKERS = new RegExp([MARKER, PRICE, DAY, 'CHF', 'magnetized'].join('|').replace('.', '\\.'));

const backend = await testBackend();
const { call, signIn } = backend;
const { must, store, ask, friendOf, addPhoto } = socialSteps(backend);

const hero = () => signIn({ tier: 'hero' });
const owner = await hero();
const people = {
  owner,
  friend: await friendOf(owner, 'hero'),
  pending: await hero(),
  exFriend: await friendOf(owner, 'hero'),
  blocked: await friendOf(owner, 'hero'),
  stranger: await hero(),
  nobody: null,
};
const ownerId = owner.user.id;
await ask(people.pending, owner);
await must(owner, `DELETE /friends/${people.exFriend.user.id}`);
await must(owner, `PUT /blocks/${people.blocked.user.id}`);

const run = runById('2024-winter-muster');
const secrets = {
  location: MARKER,
  notes: MARKER,
  boxId: MARKER,
  pricePaid: PRICE,
  listPrice: PRICE,
  currency: 'CHF',
  acquiredOn: DAY,
};
const [shownUnit, publicUnit] = ['shown-unit', 'public-unit'].map((id) => {
  const unit = newUnit(id, { catalogUnitId: id, tags: ['magnetized'], ...secrets, ...finishedOn(TODAY, 5) });
  return { ...unit, cells: { ...unit.cells, fromANewerApp: [1, MARKER] } };
});
const army = (id, unit) =>
  newRecord('army', id, { name: id, lines: [lineOf(unit.id, 2, { fromANewerApp: MARKER })] });
await store(
  owner,
  shownUnit,
  publicUnit,
  army('shared-army', shownUnit),
  army('public-army', publicUnit),
  newRecord('challenge', run.id, { ...joinedFields(run, null), title: MARKER }),
  newRecord('note', 'note', {
    title: MARKER,
    body: MARKER,
    client: MARKER,
    price: PRICE,
    armyId: 'public-army',
  }),
  newRecord('spendEntry', 'spend', { date: DAY, amount: PRICE, unitId: shownUnit.id }),
  newRecord('session', 'session', {
    startedAt: `${DAY}T10:00:00Z`,
    minutes: 5,
    note: MARKER,
    unitId: shownUnit.id,
  }),
  newRecord('repairItem', 'repair', { unitId: shownUnit.id, note: MARKER }),
  newRecord('stashItem', 'stash', { name: MARKER }),
  newRecord('project', 'project', { name: MARKER, unitIds: [shownUnit.id] }),
);
await addPhoto(owner, 'for-friends', 'showcase', shownUnit.id, {
  caption: MARKER,
  takenAt: `${DAY}T10:00:00Z`,
});
await addPhoto(owner, 'for-all', 'showcase', publicUnit.id);
await addPhoto(owner, `${MARKER}-documentation`, 'documentation', publicUnit.id);
await addPhoto(owner, `${MARKER}-unit`, 'unit', publicUnit.id);

const shared = await must(owner, 'PUT /armies/shared-army/share', {});
const published = await must(owner, 'PUT /armies/public-army/share', { public: true });
await must(owner, 'PUT /units/shown-unit/showcase', { audience: 'friends', caption: 'For friends' });
await must(owner, 'PUT /units/public-unit/showcase', { audience: 'community', caption: 'For all' });
const [forAll, forFriends] = (await must(owner, 'GET /showcase')).posts.map(({ id }) => `/showcase/${id}`);
const offer = { armyId: 'shared-army', toId: people.friend.user.id, offer: true };
const loan = await must(owner, 'POST /borrow', offer);

const OWNER = ['owner'];
const FRIEND = ['friend'];
const CIRCLE = ['owner', 'friend'];
const COMMUNITY = [...CIRCLE, 'pending', 'exFriend', 'stranger'];
const MONTH = TODAY.slice(0, 7);

/** A request, who gets through, and what of the owner's their answer holds. With no `holds`, any success counts. */
const TABLE: [route: string, allowed: string[], more?: { holds?: string; body?: object }][] = [
  ['GET /account', OWNER, { holds: owner.user.friendCode }],
  ['GET /sync', OWNER, { holds: MARKER }],
  ['POST /export', OWNER, { holds: shared.shareCode, body: { types: ['ownedUnit', 'army', 'note'] } }],
  ['GET /photos', OWNER, { holds: 'for-friends' }],
  ['GET /photos/for-all', OWNER],
  [`GET /photos/${MARKER}-documentation`, OWNER],
  ['GET /friends', FRIEND, { holds: '"finished":10' }],
  [`POST /friends/${ownerId}/accept`, FRIEND],
  [`GET /friends/${ownerId}/collection`, CIRCLE],
  [`GET /friends/${ownerId}/showcase`, CIRCLE],
  ['POST /friends/owners', FRIEND, { holds: ownerId, body: { catalogUnitIds: ['shown-unit'] } }],
  [`GET /feed?month=${MONTH}`, CIRCLE, { holds: ownerId }],
  [`GET /leaderboards/months/${MONTH}`, CIRCLE, { holds: ownerId }],
  [`GET /leaderboards/challenges/${run.id}`, CIRCLE, { holds: ownerId }],
  ['GET /armies/shared-army/share', OWNER, { holds: shared.shareCode }],
  ['PUT /armies/shared-army/share', OWNER, { body: {} }],
  [`GET /shares/${shared.shareCode}`, CIRCLE],
  [`GET /shares/${published.shareCode}`, [...COMMUNITY, 'nobody']],
  ['GET /showcase?wall=friends', CIRCLE, { holds: ownerId }],
  ['GET /showcase?wall=community', COMMUNITY, { holds: 'For all' }],
  ['GET /showcase?wall=community', [], { holds: 'For friends' }],
  [`GET ${forFriends}/photos/for-friends`, CIRCLE],
  [`GET ${forAll}/photos/for-all?size=thumbnail`, COMMUNITY],
  [`GET ${forAll}/photos/for-friends`, []],
  [`GET ${forAll}/photos/${MARKER}-documentation`, []],
  [`GET ${forAll}/photos/${MARKER}-unit`, []],
  ['GET /units/shown-unit/showcase', OWNER, { holds: 'For friends' }],
  ['PUT /units/shown-unit/showcase', OWNER, { body: { audience: 'friends', caption: 'For friends' } }],
  [`PUT ${forFriends}/hidden`, FRIEND],
  [`POST ${forFriends}/report`, FRIEND, { body: { reason: 'spam' } }],
  ['GET /borrow', CIRCLE, { holds: loan.id }],
  ['POST /borrow', FRIEND, { body: { armyId: 'public-army', toId: ownerId } }],
  [`PATCH /borrow/${loan.id}`, FRIEND, { body: { status: 'accepted' } }],
  [`DELETE /borrow/${loan.id}`, []],
  [`PATCH /borrow/${loan.id}`, CIRCLE, { body: { status: 'returned' } }],
];

/** These act on the caller's own data, whatever ids they are given. */
const OWN_WRITES: [route: string, body?: object][] = [
  ['POST /sync/push', { records: [newUnit(shownUnit.id, { name: 'Mine now' })] }],
  ['POST /sync/upload', { records: [newUnit(publicUnit.id, { name: 'Mine now' })] }],
  ['PATCH /account', { displayName: 'Mine now' }],
  ['POST /friends/code'],
  ['DELETE /armies/public-army/share'],
  ['DELETE /units/public-unit/showcase'],
  [`DELETE ${forAll}/hidden`],
  ['POST /friends', { code: owner.user.friendCode }],
  [`DELETE /friends/${ownerId}`],
  [`PUT /blocks/${ownerId}`],
  [`DELETE /blocks/${ownerId}`],
];

/** These take nothing that could name another user, and their own folders test them. */
const IMPERSONAL = /^\w+ \/(auth|health|capabilities|openapi|receipts)|^DELETE \/account|^POST \/photos/;

async function attempt(name, route, body?) {
  const answer = await call(people[name], route, body);
  const text = Buffer.isBuffer(answer.body) ? '' : JSON.stringify(answer.body);
  expect(answer.status, `${name}: ${route}`).toBeLessThan(500);
  if (name !== 'owner')
    expect(text.replace(/"friendCode":"\w+"/, ''), `${name}: ${route}`).not.toMatch(MARKERS);
  return { ...answer, text };
}

it('has a row for every route', async () => {
  const { paths } = await must(null, 'GET /openapi.json');
  const tried = [...TABLE, ...OWN_WRITES].map(([route]) => route.split('?')[0]);
  const untried = Object.keys(paths)
    .flatMap((path) => Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`))
    .filter((route) => !IMPERSONAL.test(route))
    .filter((route) => !tried.some((sent) => new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(sent)));
  expect(untried).toEqual([]);
});

it('sends another person these fields and no others', async () => {
  const fieldsOf = (value) => Object.keys(value).sort().join(' ');
  const collection = await must(people.friend, `GET /friends/${ownerId}/collection`);
  const opened = await must(null, `GET /shares/${published.shareCode}`);
  const [post] = (await must(people.stranger, 'GET /showcase?wall=community')).posts;

  for (const unit of [collection.units[0], opened.units[0]]) {
    expect(fieldsOf(unit)).toBe(
      'catalogUnitId customName factionId id legacy models name quantity role stages status subFactionId system',
    );
  }
  for (const list of [collection.armies[0], opened.army]) {
    expect(fieldsOf(list)).toBe('extraPoints factionId freeAuxiliaries id lines name pointsLimit system');
    expect(fieldsOf(list.lines[0])).toBe(
      'catalogUnitId id models name ownedUnitId points regiment reinforced',
    );
  }
  for (const person of [
    collection.owner,
    post.owner,
    loan.friend,
    (await must(people.pending, 'GET /friends')).outgoing[0],
  ]) {
    expect(fieldsOf(person)).toBe('displayName id');
  }
  expect(fieldsOf(post.unit)).toBe('customName factionId id name subFactionId');
  expect(fieldsOf(post.photos[0])).toBe('height id url width');
  expect(opened).toMatchObject({
    friendId: null,
    units: [{ id: publicUnit.id, models: 2, stages: { finished: 2 } }],
  });
});

it.each(TABLE.map(([route, allowed, more]) => ({ route, allowed, ...more })))(
  '$route reaches $allowed',
  async ({ route, allowed, holds = '', body }) => {
    const reached = [];
    for (const name of Object.keys(people)) {
      const { status, text } = await attempt(name, route, body);
      if (status < 300 && text.includes(holds)) reached.push(name);
    }
    expect(reached).toEqual(allowed);
  },
);

it('sends each socket event only to those that it concerns', async () => {
  const { nobody, ...signedIn } = people;
  await expect(connectSocket(backend.url, nobody)).rejects.toThrow('signed-out');
  const sockets = await Promise.all(Object.values(signedIn).map(backend.connect));

  await store(owner, edited(shownUnit, finishedOn(TODAY, 6)));
  await store(owner, edited(publicUnit, finishedOn(TODAY, 4)));
  await addPhoto(owner, 'later', 'documentation', publicUnit.id);
  await must(owner, `DELETE /borrow/${(await must(owner, 'POST /borrow', offer)).id}`);
  // Events keep their order, so a socket that has heard of its own new name has heard everything.
  for (const [index, who] of Object.values(signedIn).entries()) {
    await Promise.all([
      sockets[index].next('user:changed'),
      must(who, 'PATCH /account', { displayName: 'Renamed' }),
    ]);
  }

  const heardBy = {};
  for (const [index, name] of Object.keys(signedIn).entries()) {
    for (const [event] of sockets[index].events) (heardBy[event] ??= []).push(name);
  }
  expect(heardBy).toEqual({
    'records:changed': ['owner', 'owner', 'owner'],
    'photo:stored': OWNER,
    'feed:new': CIRCLE,
    'social:changed': CIRCLE,
    'borrow:new': CIRCLE,
    'borrow:update': CIRCLE,
    'user:changed': Object.keys(signedIn),
  });
  expect(JSON.stringify(sockets.map(({ events }) => events))).not.toMatch(MARKERS);
});

it("lets nobody else's write change what the owner holds or shares", async () => {
  const reads = [
    'GET /account',
    `GET /friends/${ownerId}/collection`,
    `GET /friends/${ownerId}/showcase`,
    'GET /armies/public-army/share',
  ];
  const held = () => Promise.all(reads.map((route) => must(owner, route)));
  const before = await held();

  for (const name of Object.keys(people).slice(1)) {
    for (const [route, body] of OWN_WRITES) await attempt(name, route, body);
  }
  expect(await held()).toEqual(before);
  expect((await must(owner, 'GET /friends')).blocked).toMatchObject([{ id: people.blocked.user.id }]);
});

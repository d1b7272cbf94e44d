import { subDays } from 'date-fns/subDays';
import { describe, expect, it, vi } from 'vitest';

import { tombstoneOf } from '@contract/envelope';
import { readRecord } from '@contract/records/codec';

import { joinedFields, runsOn } from '@/lib/challenges/runs';

import { deleted, edited, newRecord, newUnit, testBackend } from '../../test/support/backend';
import { housekeep } from '../housekeeping';
import { withConnection } from '../db/database';
import { readHeld } from './record-rows';

const backend = await testBackend();
const { signIn, push, pull, call } = backend;

const units = (count, prefix = 'u') =>
  Array.from({ length: count }, (_, index) => newUnit(`${prefix}${index}`));
const ids = (records) => records.map(({ id }) => id);
const daysAgo = (days) => subDays(Date.now(), days).getTime();
const runHousekeeping = () => housekeep(backend.context, new AbortController().signal);

describe('cursors', () => {
  it('merges two devices field by field, and sends each only what it lacks', async () => {
    const who = await signIn();
    const unit = newUnit('a');
    const { cursor } = (await push(who, [unit])).body;
    expect(await pull(who, cursor)).toMatchObject({ records: [], more: false, cursor });

    const phone = (await push(who, [edited(unit, { effort: 5 })], cursor)).body;
    const tablet = (await push(who, [edited(unit, { location: 'Shelf' })], cursor)).body;

    expect(phone).toMatchObject({ records: [], more: false });
    expect(tablet.more).toBe(true);
    expect(readRecord('ownedUnit', tablet.records[0])).toMatchObject({ effort: 5, location: 'Shelf' });
    expect((await pull(who, phone.cursor)).records).toEqual(tablet.records);
  });

  it('changes nothing when a push is repeated', async () => {
    const who = await signIn();
    const records = units(40);
    const first = await call(who, 'POST /sync/upload', { records });
    expect((await push(who, records)).status).toBe(200);
    expect(await pull(who, first.body.cursor)).toMatchObject({ records: [], cursor: first.body.cursor });
  });

  it('pages by count and by size, and misses nothing that is edited between pages', async () => {
    const who = await signIn({ tier: 'premium' });
    const many = units(1200);
    const bulky = [0, 1, 2].map((id) => ({
      type: 'later',
      id: `b${id}`,
      cells: { text: [1, 'x'.repeat(1_500_000)] },
    }));
    for (const batch of [many.slice(0, 500), many.slice(500, 1000), many.slice(1000), bulky])
      await push(who, batch);

    const pages = [await pull(who)];
    await push(who, [edited(many[0], { effort: 1 })]);
    while (pages.at(-1).more) pages.push(await pull(who, pages.at(-1).cursor));

    expect(pages.map((page) => page.records.length)).toEqual([1000, 202, 2]);
    expect(ids(pages.flatMap((page) => page.records))).toEqual([...ids(many), ...ids(bulky), 'u0']);
  });

  it('does not know a cursor from after a backup, even once the counter has passed it again', async () => {
    const who = await signIn();
    const kept = (await push(who, [newUnit('a')])).body.cursor;
    const restore = await backend.backUp();
    await push(who, [newUnit('b')]);
    // This device has read no further than the backup, but its own write is lost.
    const lost = (await push(who, [newUnit('c')], kept)).body.cursor;
    await restore();
    await push(who, units(2));

    expect(await pull(who, lost)).toMatchObject({ code: 'unknown-cursor' });
    expect((await push(who, [newUnit('d')], lost)).status).toBe(409);
    expect(await pull(who, 'nonsense')).toMatchObject({ code: 'unknown-cursor' });
    expect(ids((await pull(who, kept)).records)).toEqual(['u0', 'u1']);
  });

  it('keeps accounts apart, though their records share an id', async () => {
    const [one, other] = await Promise.all([signIn(), signIn()]);
    const [mine, theirs] = [newUnit('a', { location: 'Mine' }), newUnit('a', { location: 'Theirs' })];
    const { cursor } = (await push(one, [mine])).body;
    expect((await push(other, [theirs])).body.records).toEqual([]);
    expect((await pull(one)).records).toEqual([mine]);
    expect(await pull(other, cursor)).toMatchObject({ code: 'unknown-cursor' });
  });
});

describe('limits', () => {
  it('stores what fits and names the rest, which fit after an upgrade', async () => {
    const who = await signIn();
    const records = [
      newUnit('a', { quantity: 39 }),
      newUnit('b', { quantity: 2 }),
      newUnit('c'),
      newUnit('d'),
    ];
    const { status, body } = await push(who, records);

    expect(status).toBe(403);
    expect(body).toMatchObject({ code: 'limit', message: 'The Free plan holds 40 units.' });
    expect(body.refused).toEqual(
      ['b', 'd'].map((id) => ({ type: 'ownedUnit', id, refusal: { limit: 'units' } })),
    );
    expect(ids((await pull(who)).records)).toEqual(['a', 'c']);

    await backend.setTier(who, 'premium');
    expect((await push(who, records)).body).toMatchObject({ refused: [], tier: 'premium' });
  });

  it('holds when pushes arrive at once', async () => {
    const who = await signIn();
    const answers = await Promise.all(['a', 'b', 'c', 'd'].map((prefix) => push(who, units(30, prefix))));
    expect(answers.flatMap(({ body }) => body.refused)).toHaveLength(80);
    expect((await pull(who)).records).toHaveLength(40);
  });

  it('lets a delete free room wherever it stands in the batch', async () => {
    const who = await signIn();
    const full = newUnit('a', { quantity: 40 });
    await push(who, [full]);
    expect((await push(who, [newUnit('b', { quantity: 40 }), deleted(full)])).status).toBe(200);
  });

  it('after a downgrade keeps all, allows edits and bringing back, and refuses growth', async () => {
    const who = await signIn({ tier: 'hero' });
    const [big, small] = [
      newUnit('a', { quantity: 50, customName: 'The Silent' }),
      newUnit('b', { quantity: 10 }),
    ];
    await push(who, [big, small]);
    await backend.setTier(who, 'free');

    const binned = deleted(small);
    expect((await push(who, [edited(big, { location: 'Loft' }), binned])).status).toBe(200);
    expect(ids((await push(who, [newUnit('c'), edited(binned, {})])).body.refused)).toEqual(['c']);
    const grown = await push(who, [edited(big, { quantity: 51 })]);
    expect(grown.body).toMatchObject({ refused: [{ id: 'a' }], records: [] });
  });

  it('lets no quantity grow into the room that a delete or a smaller quantity left above the limit', async () => {
    const who = await signIn({ tier: 'premium' });
    const [big, small] = [newUnit('a', { quantity: 50 }), newUnit('b', { quantity: 10 })];
    await push(who, [big, small]);
    await backend.setTier(who, 'free');
    const [shrunk, binned] = [edited(big, { quantity: 45 }), deleted(small)];
    await push(who, [shrunk, binned]);

    const grown = [edited(shrunk, { quantity: 46 }), edited(binned, { quantity: 11 })];
    expect(ids((await push(who, grown)).body.refused)).toEqual(['a', 'b']);
    expect((await push(who, [edited(binned, {})])).status).toBe(200);
  });

  it('counts documentation photos for each unit, on every tier', async () => {
    const who = await signIn({ tier: 'hero' });
    const takenAt = new Date().toISOString();
    const photo = (id, parentId) =>
      newRecord('photo', id, { parentType: 'documentation', parentId, takenAt });
    const eleven = Array.from({ length: 11 }, (_, index) => photo(`p${index}`, 'a'));
    const elsewhere = photo('other', 'b');
    expect(ids((await push(who, [...eleven, elsewhere])).body.refused)).toEqual(['p10']);
    expect(ids((await push(who, [edited(elsewhere, { parentId: 'a' })])).body.refused)).toEqual(['other']);
  });

  it('refuses a paid feature, also by way of Recently deleted', async () => {
    const who = await signIn();
    const project = newRecord('project', 'p', { name: 'Bases' });
    const refused = [{ type: 'project', id: 'p', refusal: { feature: 'projects' } }];
    expect((await push(who, [project])).body.refused).toEqual(refused);
    const binned = deleted(project);
    expect((await push(who, [binned])).status).toBe(200);
    expect((await push(who, [edited(binned, {})])).body.refused).toEqual(refused);
  });

  it('asks the library, not the record, whether a challenge is free', async () => {
    const runs = runsOn('2030-04-10');
    const joined = runs.map((run) =>
      newRecord('challenge', run.id, { ...joinedFields(run, 'UTC'), free: true }),
    );
    const { refused } = (await push(await signIn(), joined)).body;
    const paid = runs.filter(({ challenge }) => !challenge.free);
    expect(paid).not.toEqual([]);
    expect(refused).toEqual(
      paid.map(({ id }) => ({ type: 'challenge', id, refusal: { feature: 'challengeLibrary' } })),
    );
  });

  it('refuses an oversized push whole, naming the limit', async () => {
    const who = await signIn({ tier: 'premium' });
    const tooMany = await push(who, units(501));
    expect([tooMany.status, tooMany.body.message]).toEqual([413, expect.stringContaining('500 records')]);
    const tooBig = await push(who, [
      { type: 'later', id: 'a', cells: { text: [1, 'x'.repeat(5 * 2 ** 20)] } },
    ]);
    expect([tooBig.status, tooBig.body.message]).toEqual([413, expect.stringContaining('5 MB')]);
    expect((await pull(who)).records).toEqual([]);
  });
});

describe('odd records', () => {
  it('reports each invalid record and stores the others', async () => {
    const who = await signIn();
    const withCell = (id, name, cell) => ({ ...newUnit(id), cells: { ...newUnit(id).cells, [name]: cell } });
    const invalid = [
      newUnit('effort', { effort: 9 }),
      newUnit('nul\0id'),
      newUnit('x'.repeat(201), { name: 'Long id' }),
      withCell('shape', 'size', [1, { quantity: 'many' }]),
      withCell('list', 'tags', [1, 7]),
      withCell('future', 'effort', [9e15, 1]),
      withCell('negative', 'effort', [-1, 1]),
      withCell('created', 'createdAt', [1, 'yesterday']),
      withCell('deep', 'later', [1, JSON.parse('['.repeat(99) + ']'.repeat(99))]),
      newRecord('photo', 'parent', { parentId: '\0', takenAt: new Date().toISOString() }),
      { type: 'owned/Unit', id: 'type', cells: { a: [1, 1] } },
      { type: 'paint', id: 'empty', cells: {} },
      { type: 'paint', id: 'bare' },
    ];
    const { status, body } = await push(who, [...invalid, newUnit('good')]);

    expect(status).toBe(200);
    expect(ids(body.invalid)).toEqual(ids(invalid));
    expect(body.invalid[0].message).toBe('effort: Enter a whole number from 1 to 5');
    expect(ids((await pull(who)).records)).toEqual(['good']);
  });

  it('returns unknown types, unknown fields and any text exactly as they came', async () => {
    const who = await signIn();
    const unit = newUnit('{"a\\,b"}', { location: "NUL \0, half \ud83d, whole 🎨, '); --" });
    const records = [
      { type: 'terrainBoard', id: 'NULL', cells: { size: [1, [44, 60]] } },
      { ...unit, cells: { ...unit.cells, 'weight\0': [5, { grams: 1e21 }] } },
    ];
    await push(who, records);
    expect((await pull(who)).records).toEqual(records);
    expect((await push(who, records)).body).toMatchObject({ records: [], invalid: [] });
  });

  it('keeps a record editable after the latest stamp that it accepts', async () => {
    const who = await signIn();
    const late = edited(newUnit('a'), { effort: 1 }, Date.UTC(9000, 0));
    await push(who, [late]);
    await push(who, [edited(late, { effort: 2 })]);
    expect(readRecord('ownedUnit', (await pull(who)).records[0]).effort).toBe(2);
  });
});

describe('housekeeping', () => {
  it('leaves a tombstone after 30 days, which an old copy cannot refill but a later edit can', async () => {
    const who = await signIn();
    const unit = newUnit('a', { location: 'Loft' }, daysAgo(60));
    const recent = deleted(newUnit('b', {}, daysAgo(60)), daysAgo(29));
    const old = deleted(unit, daysAgo(31));
    const then = vi.spyOn(Date, 'now').mockReturnValue(daysAgo(29));
    await push(who, [old, recent]).finally(() => then.mockRestore());
    expect((await pull(who)).records).toEqual([old, recent]);

    await runHousekeeping();
    expect((await pull(who)).records).toEqual([recent, tombstoneOf(old)]);
    expect((await push(who, [unit])).body.records).toEqual([tombstoneOf(old)]);

    const [revived] = (await push(who, [edited(unit, { effort: 5 })])).body.records;
    expect(readRecord('ownedUnit', revived)).toMatchObject({ deletedAt: null, location: 'Loft', effort: 5 });
  });

  it('forgets old cursors, but never the newest', async () => {
    const who = await signIn();
    const old = (await push(who, [newUnit('a')])).body.cursor;
    const newest = (await push(who, [newUnit('b')], old)).body.cursor;
    await backend.query("update sync_writes set written_at = now() - interval '1 year' where user_id = $1", [
      who.user.id,
    ]);
    await runHousekeeping();
    expect(await pull(who, old)).toMatchObject({ code: 'unknown-cursor' });
    expect(await pull(who, newest)).toMatchObject({ records: [], more: false });
  });
});

describe('export', () => {
  it('holds only the chosen arrays, of live records, with their derived fields', async () => {
    const [who, other] = await Promise.all([signIn(), signIn()]);
    const stages = { unbuilt: 0, built: 0, primed: 0, painting: 0, finished: 1 };
    const freeRun = runsOn('2025-03-04').find(({ challenge }) => challenge.free);
    const repair = (id, unitId, fixed) => newRecord('repairItem', id, { unitId, fixed, note: 'Banner' });
    await push(who, [
      newUnit('a', { status: 'finished', stages, finishes: [{ date: '2025-03-04', models: 1 }] }, daysAgo(2)),
      newUnit('b'),
      deleted(newUnit('gone')),
      repair('open', 'a', false),
      repair('fixed', 'b', true),
      repair('hidden', 'gone', false),
      newRecord('paint', 'p', { name: 'Red' }),
      newRecord('challenge', freeRun.id, joinedFields(freeRun, 'UTC')),
    ]);
    const exported = async (user, types) => (await call(user, 'POST /export', { types })).body;

    expect(await exported(who, ['paint'])).toEqual({
      paints: [expect.objectContaining({ id: 'p', name: 'Red' })],
    });
    expect(await exported(who, ['ownedUnit'])).toEqual({
      units: [
        expect.objectContaining({
          id: 'a',
          userId: who.user.id,
          finishedAt: '2025-03-04',
          needsRepair: true,
        }),
        expect.objectContaining({ id: 'b', finishedAt: null, needsRepair: false }),
      ],
    });
    expect(ids((await exported(who, ['repairItem'])).repairItems).sort()).toEqual(['fixed', 'open']);
    expect(await exported(who, ['challenge'])).toEqual({
      challenges: [expect.objectContaining({ progress: 1 })],
    });
    expect(await exported(other, ['paint'])).toEqual({ paints: [] });
    expect(await exported(who, [])).toMatchObject({ code: 'bad-request' });
  });

  it('gives each army its regiments', async () => {
    const who = await signIn();
    const line = (id, regiment) => ({
      id,
      name: id,
      models: 1,
      catalogUnitId: null,
      ownedUnitId: null,
      points: null,
      reinforced: false,
      regiment,
    });
    const lines = [
      line('liberators', { id: 'first', place: 'follower' }),
      line('lord', { id: 'first', place: 'general' }),
      line('auxiliary', null),
      line('hired', { id: 'second', place: 'renown' }),
    ];
    await push(who, [
      newRecord('army', 'a', { name: 'Host', system: 'secondary', lines }, daysAgo(1)),
      newRecord('army', 'b', { name: 'Legion' }),
    ]);
    const { armies } = (await call(who, 'POST /export', { types: ['army'] })).body;
    expect(armies.map(({ regiment }) => regiment)).toEqual([
      {
        generalLineId: 'lord',
        regiments: [
          { id: 'first', renown: false, leaderLineId: 'lord', lineIds: ['liberators', 'lord'] },
          { id: 'second', renown: true, leaderLineId: null, lineIds: ['hired'] },
        ],
      },
      null,
    ]);
  });
});

it("looks records up by id, even for a user whom the planner's statistics lack", async () => {
  const batch = units(500);
  const [known, newcomer] = [await signIn({ tier: 'hero' }), await signIn({ tier: 'hero' })];
  await backend.query('truncate records');
  await push(known, batch);
  await backend.query('analyze records');
  await push(newcomer, batch);

  const rowsRead = await withConnection(backend.databaseUrl, async (client) => {
    await client.query('begin');
    await readHeld(client, newcomer.user.id, batch);
    return client.query(
      "select (seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables where relname = 'records'",
    );
  });
  expect(rowsRead.rows).toEqual([{ count: batch.length }]);
});

import { describe, expect, test } from 'vitest';

import { TierError } from '@contract/tiers';

import { contentsOf } from '@/lib/catalogue/box-contents';
import { cataloguePart } from '@/lib/catalogue/catalogue';
import { boughtByDay } from '@/lib/collection/by-day';
import { totalsBy } from '@/lib/lists/totals-by';
import { ledgerOf, spentByFaction } from '@/lib/spending/ledger';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { addBox, addUnit, draftBox, draftUnits } from './add-units';
import { commit } from './commit';
import { updateSettings } from './records';
import { moveModels } from './units';

const catalogue = await cataloguePart.load();
const patrol = catalogue.box('p.box.combat-patrol-necrons-2023')!;
const patrolContents = contentsOf(patrol, catalogue);
const purchase = { amount: 149.99, currency: 'EUR', logSpending: true } as const;

test("a unit arrives in the user's currency, and earns no credit when added as Finished", async () => {
  const workspace = await openWorkspace();
  await updateSettings(workspace, { currency: 'NZD' });
  await addUnit(workspace, { ...WARRIORS, status: 'finished' });
  expect(workspace.store.records.all('ownedUnit')).toMatchObject([
    {
      currency: 'NZD',
      stages: { finished: 10 },
      finishes: [{ date: null, models: 10 }],
    },
  ]);
});

describe('what counts as bought', () => {
  /** It is 1 February in Auckland. */
  async function collectingSince(createdAt: string) {
    const workspace = await openWorkspace({ clock: () => Date.parse('2027-01-31T20:00:00Z') });
    const { records } = workspace.store;
    await updateSettings(workspace, { timeZone: 'Pacific/Auckland' });
    await addUnit(workspace, { ...WARRIORS, createdAt });
    return { workspace, records, bought: () => Object.fromEntries(boughtByDay(records.all('ownedUnit'))) };
  }

  test('is, in the first two weeks, only what is logged or given a date', async () => {
    const { workspace, records, bought } = await collectingSince('2027-01-19T00:00:00.000Z');
    await addBox(workspace, patrol, patrolContents);
    await addUnit(workspace, WARRIORS, { ...purchase, logSpending: false });
    expect(bought()).toEqual({});
    await addUnit(workspace, { ...WARRIORS, status: 'finished' }, purchase);
    await addBox(workspace, patrol, patrolContents, { purchase, acquiredOn: '2026-12-24' });
    expect(bought()).toEqual({ '2026-12-24': 18, '2027-02-01': 10 });
    expect(
      records
        .all('spendEntry')
        .map(({ date }) => date)
        .sort(),
    ).toEqual(['2026-12-24', '2027-02-01']);
  });

  test('is later whatever arrives Unbuilt, but for imports and "long ago"', async () => {
    const { workspace, bought } = await collectingSince('2027-01-17T00:00:00.000Z');
    const grant = async (to) => {
      const { result: id } = await addUnit(workspace, { ...WARRIORS, status: 'wishlist' });
      await moveModels(workspace, [id], { to });
    };
    await commit(workspace, (draft) => draftUnits(draft, [WARRIORS]));
    await addUnit(workspace, { ...WARRIORS, acquiredOn: null });
    await addBox(workspace, patrol, patrolContents, { status: 'primed' });
    await grant('finished');
    expect(bought()).toEqual({});
    await addBox(workspace, patrol, patrolContents);
    await grant('unbuilt');
    expect(bought()).toEqual({ '2027-02-01': 28 });
  });
});

describe('a box', () => {
  test('splits its price to the cent and logs one purchase, which one Undo takes back', async () => {
    const workspace = await openWorkspace();
    const { records } = workspace.store;
    const { result, undo } = await addBox(workspace, patrol, patrolContents, { purchase });
    expect(
      result
        .map((id) => records.get('ownedUnit', id))
        .map((unit) => [unit?.name, unit?.models, unit?.pricePaid]),
    ).toEqual([
      ['Canoptek Doomstalker', 1, 48.27],
      ['Canoptek Scarab Swarms', 3, 13.79],
      ['Necron Warriors', 10, 27.59],
      ['Overlord', 1, 31.03],
      ['Skorpekh Destroyers', 3, 29.31],
    ]);
    expect(records.all('spendEntry')).toMatchObject([{ amount: 149.99, currency: 'EUR', boxId: patrol.id }]);
    await undo();
    expect([...records.all('ownedUnit'), ...records.all('spendEntry')]).toEqual([]);
  });

  test('is all or nothing against the cap', async () => {
    const workspace = await openWorkspace();
    await addUnit(workspace, { ...WARRIORS, quantity: 36, models: 360 });
    await expect(addBox(workspace, patrol, patrolContents, { purchase })).rejects.toThrow(TierError);
    expect(workspace.store.records.all('ownedUnit')).toHaveLength(1);
    expect(workspace.store.records.all('spendEntry')).toEqual([]);
  });

  test('can be added by half', async () => {
    const workspace = await openWorkspace();
    const leviathan = catalogue.box('p.box.warhammer-40000-leviathan')!;
    await addBox(workspace, leviathan, contentsOf(leviathan, catalogue, 'Tyranids'));
    expect(workspace.store.records.all('ownedUnit').map(({ factionId }) => factionId)).toEqual(
      Array(9).fill('tyranids'),
    );
  });

  test('makes valid rows, whichever box it is', async () => {
    const workspace = await openWorkspace({ tier: 'premium' });
    await commit(workspace, (draft) =>
      catalogue.boxes.map((box) => draftBox(draft, box, contentsOf(box, catalogue))),
    );
    expect(workspace.store.records.all('ownedUnit')).toHaveLength(
      catalogue.boxes.flatMap(({ lines }) => lines).length,
    );
  });
});

describe('a unit on the wishlist', () => {
  test('becomes the owned one, even at the cap, and keeps what the owner wrote', async () => {
    const workspace = await openWorkspace();
    await addUnit(workspace, { ...WARRIORS, catalogUnitId: null, quantity: 39 });
    const wish = await addUnit(workspace, {
      ...WARRIORS,
      status: 'wishlist',
      tags: ['kitbashed'],
      listPrice: 100,
    });
    const owned = await addUnit(workspace, WARRIORS, purchase);
    expect(owned.result).toBe(wish.result);
    expect(workspace.store.records.get('ownedUnit', wish.result)).toMatchObject({
      status: 'unbuilt',
      stages: { unbuilt: 10 },
      tags: ['kitbashed'],
      currency: 'EUR',
      pricePaid: 149.99,
      listPrice: 88.02,
    });
    await owned.undo();
    expect(workspace.store.records.get('ownedUnit', wish.result)).toMatchObject({
      status: 'wishlist',
      listPrice: 100,
      acquiredOn: null,
    });
  });

  test('stays for the copies that have not arrived', async () => {
    const workspace = await openWorkspace();
    const wish = await addUnit(workspace, { ...WARRIORS, status: 'wishlist', quantity: 3, models: 30 });
    const owned = await addUnit(workspace, WARRIORS);
    expect([wish, owned].map(({ result }) => workspace.store.records.get('ownedUnit', result))).toMatchObject(
      [
        { status: 'wishlist', quantity: 2, models: 20 },
        { status: 'unbuilt', quantity: 1, models: 10 },
      ],
    );
  });
});

test("a box's entry keeps its source, and counts toward the factions that were added from it", async () => {
  const box = catalogue.boxes.find(({ halves }) => halves.length === 2)!;
  for (const half of [null, box.halves[0].label]) {
    const workspace = await openWorkspace({ tier: 'premium' });
    const { records } = workspace.store;
    await addBox(workspace, box, contentsOf(box, catalogue, half), {
      purchase: { ...purchase, source: 'trade' },
    });
    const paid = totalsBy(
      records.all('ownedUnit').map((unit) => [unit.factionId, Math.round(unit.pricePaid! * 100)]),
    );
    const spent = spentByFaction(ledgerOf(records.all('spendEntry'), 'EUR'), []);
    expect(spent).toHaveLength(half ? 1 : 2);
    expect(new Map(spent.map(({ key, minor }) => [key, minor]))).toEqual(paid);
    expect(records.all('spendEntry')).toMatchObject([{ source: 'trade' }]);
  }
});

import { expect, it } from 'vitest';

import { TierError } from '@contract/tiers';
import type { GameSystem } from '@contract/vocabulary';

import { cheapestBoxes } from '@/lib/armies/cheapest-boxes';
import { reinforcing, unlistedUnits } from '@/lib/armies/edit-lines';
import { gapOf } from '@/lib/armies/gap';
import { armyRulesPart } from '@/lib/armies/rules';
import { sheetOf } from '@/lib/armies/sheet';
import { cataloguePart } from '@/lib/catalogue/catalogue';
import { ownedUnitFields } from '@/lib/catalogue/unit-fields';

import { openWorkspace } from '../../test/support/workspace';
import { addUnit } from './add-units';
import {
  copyArmy,
  editLine,
  enlistCatalogueUnit,
  enlistOwnedUnits,
  removeLines,
  repostLine,
  wishlistOrders,
} from './armies';
import { createRecord } from './records';
import { linkUnit } from './units';

async function setUp(system: GameSystem) {
  const [workspace, rules] = await Promise.all([openWorkspace(), armyRulesPart.load()]);
  const { records } = workspace.store;
  const { result: id } = await createRecord(workspace, 'army', { name: 'Test', system });
  const named = (name: string) => rules.units.find((unit) => unit.system === system && unit.name === name)!;
  const army = () => records.get('army', id)!;
  const units = () => records.all('ownedUnit');
  const own = async (name: string, fields = {}) =>
    (await addUnit(workspace, { ...ownedUnitFields(named(name)), ...fields })).result;
  return { workspace, rules, id, named, army, units, own, sheet: () => sheetOf(army(), units(), rules) };
}

it('writes a line for each copy of a selected unit, and keeps unitIds in step', async () => {
  const { workspace, rules, id, army, units, own } = await setUp('primary');
  const [warriors, spare] = [
    await own('Necron Warriors', { quantity: 2, models: 21 }),
    await own('Immortals'),
  ];
  await enlistOwnedUnits(workspace, id, [warriors], rules);
  expect(army()).toMatchObject({ unitIds: [warriors], lines: [{ models: 11 }, { models: 10 }] });
  expect(unlistedUnits(army(), units())).toMatchObject([{ id: spare }]);

  await removeLines(workspace, id, new Set([army().lines[0].id]));
  expect(army().unitIds).toEqual([warriors]);
  const { undo } = await removeLines(workspace, id, new Set([army().lines[0].id]));
  expect(army()).toMatchObject({ unitIds: [], lines: [] });
  await undo();
  expect(army()).toMatchObject({ unitIds: [warriors], lines: [{ models: 10 }] });
});

it('forms selected units into legal regiments, whatever their order', async () => {
  const { workspace, rules, id, own, sheet } = await setUp('secondary');
  const names = [
    'Liberators',
    'The Shadow Queen',
    'Lord-Vigilant on Gryph-stalker',
    'Clanrats',
    'Morathi-Khaine',
  ];
  await enlistOwnedUnits(workspace, id, await Promise.all(names.map((name) => own(name))), rules);
  expect(sheet().groups.map(({ title, entries }) => [title, ...entries.map(({ name }) => name)])).toEqual([
    ['General’s regiment', 'Morathi-Khaine', 'The Shadow Queen'],
    ['Regiment 2', 'Lord-Vigilant on Gryph-stalker', 'Liberators'],
    ['Auxiliary units', 'Clanrats'],
  ]);
  expect(sheet().problems).toEqual([]);
});

it('keeps one general, and reinforces an imported line without doubling its enhancement', async () => {
  const { workspace, rules, id, named, army, sheet } = await setUp('secondary');
  for (const name of ['Knight-Questor', 'Lord-Veritant'])
    await enlistCatalogueUnit(workspace, id, named(name), rules, { regimentId: null });
  const [, second] = army().lines;
  await repostLine(workspace, id, second.id, { id: second.regiment!.id, place: 'general' });
  expect(army().lines.map(({ regiment }) => regiment?.place)).toEqual(['leader', 'general']);

  const { points, minModels } = named('Liberators');
  await enlistCatalogueUnit(workspace, id, named('Liberators'), rules);
  await editLine(workspace, id, army().lines[2].id, { points: points + 10 });
  await editLine(workspace, id, army().lines[2].id, reinforcing(sheet().entries[2], true));
  expect(sheet().entries[2]).toMatchObject({
    models: 2 * minModels,
    cost: 2 * points + 10,
    reinforced: true,
  });
});

it("copies a friend's army without the ids of their units, up to the free limit", async () => {
  const { workspace, rules, id, army, own } = await setUp('primary');
  await enlistOwnedUnits(workspace, id, [await own('Immortals')], rules);
  const mine = await openWorkspace();
  for (let copies = 0; copies < 5; copies++) await copyArmy(mine, army());
  await expect(copyArmy(mine, army())).rejects.toThrow(TierError);
  expect(mine.store.records.all('army')[0]).toMatchObject({
    unitIds: [],
    lines: [{ name: 'Immortals', ownedUnitId: null }],
  });
});

it('wishlists boxes as the build that is needed, and nothing twice', async () => {
  const { workspace, rules, id, named, army, units, own } = await setUp('primary');
  await own('Tyrant Guard', { status: 'wishlist' });
  for (let copies = 0; copies < 2; copies++)
    await enlistCatalogueUnit(workspace, id, named('Tyrant Guard'), rules);
  const { orders } = cheapestBoxes(gapOf([army()], units()).toBuy, await cataloguePart.load(), 'USD')!;
  await wishlistOrders(workspace, orders);
  await wishlistOrders(workspace, orders);
  const wish = { name: 'Tyrant Guard', status: 'wishlist', models: 3 };
  expect(units()).toMatchObject([wish, wish]);
  expect(units().map(({ boxId }) => boxId)).toContain('p.box.hive-guard');
});

it('takes a unit off the wishlist when a kit is switched to it', async () => {
  const { workspace, named, units, own } = await setUp('primary');
  await own('Tyrant Guard', { status: 'wishlist' });
  const { undo } = await linkUnit(workspace, await own('Hive Guard'), named('Tyrant Guard'));
  expect(units()).toMatchObject([{ name: 'Tyrant Guard', status: 'unbuilt' }]);
  await undo();
  expect(units()).toHaveLength(2);
});

import { expect, test } from 'vitest';

import { mergeEnvelopes } from '@contract/envelope';
import rates from '@contract/generated/rates.json';
import { INPUT_LIMITS } from '@contract/input-limits';
import { type Patch, readRecord, writeFields } from '@contract/records/codec';
import { TierError } from '@contract/tiers';

import { unitsPart } from '@/lib/catalogue/catalogue';
import { listDeleted } from '@/lib/collection/deleted';
import { withQuantity } from '@/lib/collection/resize';
import { unitFormSchema } from '@/lib/collection/unit-form';
import { mergeEdits } from '@/lib/forms/merge-edits';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { addUnit } from './add-units';
import { bringBack } from './bring-back';
import { createRecord, deleteRecords, updateRecords, updateSettings } from './records';
import {
  changeCurrency,
  editUnit,
  finishLongAgo,
  linkUnit,
  moveModels,
  retagUnits,
  undateFinishes,
} from './units';

const NOW = Date.parse('2027-01-31T20:00:00Z');
const DAY = 86_400_000;

async function withUnit(fields: Patch<'ownedUnit'> = {}) {
  const workspace = await openWorkspace({ clock: () => NOW });
  const { records } = workspace.store;
  const { result: id } = await addUnit(workspace, { ...WARRIORS, ...fields });
  const envelope = () => records.stored('ownedUnit', id)!.envelope;
  return { workspace, records, id, envelope, unit: () => records.get('ownedUnit', id)! };
}

test("a move is dated in the user's time zone, and Undo takes all of it back", async () => {
  const { workspace, id, unit } = await withUnit({ status: 'wishlist' });
  await updateSettings(workspace, { timeZone: 'Pacific/Auckland' });
  const { undo } = await moveModels(workspace, [id], { to: 'finished', count: 3 });
  expect(unit()).toMatchObject({ finishes: [{ date: '2027-02-01', models: 3 }] });
  await undo();
  expect(unit()).toMatchObject({ status: 'wishlist', acquiredOn: null, finishes: [] });
});

test('"long ago" undates only the models that it finishes', async () => {
  const { workspace, id, unit } = await withUnit();
  await updateSettings(workspace, { timeZone: 'UTC' });
  const painted = { date: '2027-01-31', models: 3 };
  await moveModels(workspace, [id], { to: 'finished', count: 3 });
  const { result: finishes } = await moveModels(workspace, [id], { to: 'finished', count: 5 });
  await undateFinishes(workspace, finishes);
  expect(unit().finishes).toEqual([{ date: null, models: 5 }, painted]);
  await finishLongAgo(workspace, [id]);
  expect(unit()).toMatchObject({ status: 'finished', finishes: [{ date: null, models: 7 }, painted] });

  await deleteRecords(workspace, 'ownedUnit', [id]);
  await undateFinishes(workspace, finishes);
  expect(unit()).toBeUndefined();
});

test("a unit's form keeps the size that another device set while it was open", async () => {
  const { workspace, id, unit } = await withUnit();
  const opened = unit();
  const submit = (fields) => {
    const typed = unitFormSchema(opened.system).parse({ ...opened, quantity: '1', models: '10', ...fields });
    return editUnit(workspace, id, (held) => mergeEdits('ownedUnit', { opened, held, typed }));
  };
  await editUnit(workspace, id, { quantity: 8, models: 80 });
  await submit({ name: 'Phalanx' });
  expect(unit()).toMatchObject({ name: 'Phalanx', quantity: 8, models: 80 });
  await submit({ models: '5' });
  expect(unit()).toMatchObject({ name: 'Phalanx', quantity: 1, models: 5 });
});

test('a unit keeps its sub-faction until its faction changes', async () => {
  const { workspace, id, unit } = await withUnit({
    factionId: 'space-marines',
    subFactionId: 'blood-angels',
  });
  await editUnit(workspace, id, { name: 'Veterans', factionId: 'space-marines' });
  expect(unit().subFactionId).toBe('blood-angels');
  await editUnit(workspace, id, { factionId: 'orks' });
  expect(unit().subFactionId).toBeNull();
});

test('another copy arrives unbuilt, and leaves the progress stamp to whoever is painting', async () => {
  const { workspace, id, unit, envelope } = await withUnit({ status: 'finished' });
  const { progress } = envelope().cells;
  await editUnit(workspace, id, withQuantity(unit(), 2));
  expect(unit()).toMatchObject({ models: 20, stages: { unbuilt: 10, finished: 10 } });
  expect(envelope().cells.progress).toEqual(progress);
});

test('models that leave return with Undo, but lend no progress to new ones', async () => {
  const { workspace, id, unit } = await withUnit();
  await moveModels(workspace, [id], { to: 'finished' });
  await (await editUnit(workspace, id, { quantity: 1, models: 6 })).undo();
  expect(unit().finishes).toMatchObject([{ date: expect.any(String), models: 10 }]);
  await editUnit(workspace, id, { quantity: 1, models: 6 });
  await editUnit(workspace, id, { quantity: 1, models: 10 });
  expect(unit().stages).toMatchObject({ unbuilt: 4, finished: 6 });
});

test('a bad value, or a quantity past the limit, changes nothing', async () => {
  const { workspace, id, unit } = await withUnit();
  const before = unit();
  await expect(updateRecords(workspace, 'ownedUnit', [id], { effort: 9 })).rejects.toThrow('from 1 to 5');
  await expect(editUnit(workspace, id, { quantity: 0, models: 10 })).rejects.toThrow('from 1 to 999');
  await expect(editUnit(workspace, id, withQuantity(before, 41))).rejects.toThrow(TierError);
  expect(unit()).toBe(before);
});

test('a price is converted or relabelled, to whole yen, and an unknown one stays unknown', async () => {
  const { workspace, id, unit } = await withUnit({ pricePaid: 47.5 });
  const { undo } = await changeCurrency(workspace, id, 'JPY', 'convert');
  expect(unit()).toMatchObject({ pricePaid: Math.round(47.5 * rates.perUsd.JPY), listPrice: null });
  await undo();
  await changeCurrency(workspace, id, 'JPY', 'relabel');
  expect(unit()).toMatchObject({ pricePaid: 48, listPrice: null, currency: 'JPY' });
});

test('prices edited on two devices both survive, each at its worth in the currency that wins', async () => {
  const { workspace, id, envelope } = await withUnit({ pricePaid: 47.5 });
  const start = envelope();
  const mergedWith = (patch: Patch<'ownedUnit'>) =>
    readRecord('ownedUnit', mergeEnvelopes(envelope(), writeFields('ownedUnit', id, start, patch, NOW)));
  const yen = (dollars: number) => Math.round(dollars * rates.perUsd.JPY);

  await updateRecords(workspace, 'ownedUnit', [id], { listPrice: 60 });
  expect(mergedWith({ pricePaid: 50 })).toMatchObject({ pricePaid: 50, listPrice: 60, currency: 'USD' });
  expect(mergedWith({ pricePaid: null })).toMatchObject({ pricePaid: null, listPrice: 60 });

  await changeCurrency(workspace, id, 'JPY', 'convert');
  expect(mergedWith({ pricePaid: 50 })).toMatchObject({
    pricePaid: yen(50),
    listPrice: yen(60),
    currency: 'JPY',
  });
  expect(mergedWith({ pricePaid: INPUT_LIMITS.amount }).pricePaid).toBe(INPUT_LIMITS.amount);
});

test('converting a price there and back loses nothing', async () => {
  const { workspace, id, unit } = await withUnit({ pricePaid: 4999, currency: 'JPY' });
  for (const currency of ['GBP', 'SEK', 'JPY'] as const)
    await changeCurrency(workspace, id, currency, 'convert');
  expect(unit()).toMatchObject({ pricePaid: 4999, currency: 'JPY' });
});

test("linking a unit of one's own keeps its progress, tags and sub-faction", async () => {
  const own = {
    catalogUnitId: null,
    name: 'Red lads',
    factionId: 'space-marines',
    subFactionId: 'blood-angels',
  };
  const { workspace, id, unit } = await withUnit({
    ...own,
    status: 'primed',
    tags: ['printed', 'kitbashed'],
  });
  await retagUnits(workspace, [id], { add: ['magnetized'], remove: ['printed'] });
  await linkUnit(workspace, id, (await unitsPart.load()).unit('p.space-marines.intercessor-squad')!);
  expect(unit()).toMatchObject({
    name: 'Intercessor Squad',
    subFactionId: 'blood-angels',
    stages: { primed: 10 },
    tags: ['kitbashed', 'magnetized'],
  });
});

test('a deleted repair waits 30 days, and brings its deleted unit back with it', async () => {
  const { workspace, records, id, unit } = await withUnit();
  const { result: repairId } = await createRecord(workspace, 'repairItem', { unitId: id });
  await deleteRecords(workspace, 'repairItem', [repairId]);
  await deleteRecords(workspace, 'ownedUnit', [id]);
  const after = (days: number) => listDeleted('repairItem', records.deleted('repairItem'), NOW + days * DAY);
  expect([0, 1.5, 29.9, 30.1].map((days) => after(days)[0]?.daysLeft)).toEqual([30, 29, 1, undefined]);
  await bringBack(workspace, after(0));
  expect([unit().id, ...records.all('repairItem').map((repair) => repair.id)]).toEqual([id, repairId]);
});

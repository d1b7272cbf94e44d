import { expect, test } from 'vitest';

import { purgeExpired } from '@/db/purge-expired';
import { findInLibrary, paintLibraryPart } from '@/lib/paints/library';
import { fieldsUnit, readStep, shoppingListOf, shoppingText } from '@/lib/paints/recipes';

import { line } from '../../test/support/armies';
import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { keepPaints } from './paints';
import { copyRecipe, moveStep, removeStep, saveStep } from './recipes';
import { createRecord, deleteRecords, restoreRecords } from './records';

const library = await paintLibraryPart.load();
const [BLUE, OIL, METAL] = ['macragge blue', 'nuln oil', 'leadbelcher'].map(
  (name) => findInLibrary(library, name)[0],
);

async function desk(tier = 'free') {
  const workspace = await openWorkspace({ tier });
  const { records } = workspace.store;
  const make = async (type, fields) => (await createRecord(workspace, type, fields)).result;
  const unit = { scope: 'unit', targetId: await make('ownedUnit', WARRIORS) };
  return {
    workspace,
    records,
    make,
    unit,
    write: (id, paint, target = unit) => saveStep(workspace, target, { id, paint, note: id }),
    read: (id = unit.targetId) =>
      records.get('recipe', id)?.steps.map((step) => {
        const { paint, standing } = readStep(step, records.get('paint', step.paintId));
        return `${step.note}: ${paint?.name ?? 'none'}, ${standing}`;
      }),
    toBuy: () => shoppingListOf(records.all('paint'), records.all('recipe')),
  };
}

test("a step's form keeps the paint that another device chose while it was open", async () => {
  const { workspace, records, unit, write, read } = await desk();
  await write('Base', BLUE);
  const [opened] = records.get('recipe', unit.targetId).steps;
  await write('Base', METAL);
  await saveStep(workspace, unit, { id: 'Base', paint: BLUE, note: 'Two coats' }, opened);
  expect(read()).toEqual([`Two coats: ${METAL.name}, not-owned`]);
});

test('a step outlives its deleted paint, and takes it up again if it is brought back', async () => {
  const { workspace, records, make, write, read } = await desk();
  const mix = await make('paint', { name: 'Grave mud', colourHex: '#443322' });
  await keepPaints(workspace, [OIL], true);
  await write('Base', records.get('paint', mix));
  await write('Wash', OIL);

  await deleteRecords(workspace, 'paint', [mix, OIL.id]);
  expect(read()).toEqual(['Base: Grave mud, deleted', 'Wash: Nuln Oil, not-owned']);
  await restoreRecords(workspace, 'paint', [mix]);
  await keepPaints(workspace, [OIL], true);
  expect(read()).toEqual(['Base: Grave mud, owned', 'Wash: Nuln Oil, owned']);

  await deleteRecords(workspace, 'paint', [mix, OIL.id]);
  await purgeExpired(workspace.store, Date.now() + 31 * 86_400_000);
  expect(records.deleted('paint')).toEqual([]);
  await keepPaints(workspace, [OIL], true);
  expect(read()).toEqual(['Base: Grave mud, deleted', 'Wash: Nuln Oil, owned']);
});

test('at 40 paints Free adds no more, but still buys a wanted one and writes a recipe', async () => {
  const { workspace, records, write, read } = await desk();
  const full = { refusal: { limit: 'paints' } };
  await expect(keepPaints(workspace, library.paints.slice(0, 41), true)).rejects.toMatchObject(full);
  await keepPaints(workspace, library.paints.slice(0, 39), true);
  await keepPaints(workspace, [OIL], false);
  await expect(keepPaints(workspace, [BLUE], true)).rejects.toMatchObject(full);

  await keepPaints(workspace, [OIL], true);
  await write('Base', BLUE);
  await write('Wash', OIL);
  expect(read()).toEqual(['Base: Macragge Blue, not-owned', 'Wash: Nuln Oil, owned']);
  expect(records.all('paint')).toHaveLength(40);
});

test('steps move, and a copy replaces, stands alone and can be undone', async () => {
  const { workspace, make, unit, write, read } = await desk();
  const other = { scope: 'unit', targetId: await make('ownedUnit', WARRIORS) };
  await write('Wash', OIL);
  await write('Prime', null);
  await write('Old', METAL, other);
  await moveStep(workspace, unit, 'Prime', -1);
  await moveStep(workspace, unit, 'Prime', -1);

  const { undo } = await copyRecipe(workspace, unit.targetId, [other.targetId]);
  await removeStep(workspace, unit, 'Prime');
  expect(read()).toEqual(['Wash: Nuln Oil, not-owned']);
  expect(read(other.targetId)).toEqual(['Prime: none, unpainted', 'Wash: Nuln Oil, not-owned']);
  await undo();
  expect(read(other.targetId)).toEqual(['Old: Leadbelcher, not-owned']);
});

test('the shopping list holds each wanted or needed paint once, until it is bought or its unit goes', async () => {
  const { workspace, make, unit, write, toBuy } = await desk();
  const counts = () => toBuy().map(({ paint, recipes }) => [paint.name, recipes]);
  const other = await make('ownedUnit', WARRIORS);
  await keepPaints(workspace, [METAL], false);
  for (const [note, paint] of [
    ['Wash', OIL],
    ['Base', BLUE],
    ['Tidy', BLUE],
  ])
    await write(note, paint);
  await copyRecipe(workspace, unit.targetId, [other]);
  expect(counts()).toEqual([
    ['Leadbelcher', 0],
    ['Macragge Blue', 2],
    ['Nuln Oil', 2],
  ]);

  await keepPaints(workspace, [BLUE], true);
  expect(shoppingText(toBuy())).toBe('Citadel · Base: Leadbelcher\nCitadel · Shade: Nuln Oil');
  await deleteRecords(workspace, 'ownedUnit', [unit.targetId, other]);
  expect(counts()).toEqual([['Leadbelcher', 0]]);
});

test("an army's recipe reaches the units that fill its lines, and grows only on Hero", async () => {
  const { workspace, records, make, unit, write, read } = await desk('hero');
  const stranger = await make('ownedUnit', { ...WARRIORS, catalogUnitId: 'p.necrons.immortals' });
  const targetId = await make('army', { name: 'Phalanx', lines: [line(WARRIORS.catalogUnitId, 10)] });
  const fields = (id) => fieldsUnit(records.get('army', targetId), id, records.all('ownedUnit'));
  expect([fields(unit.targetId), fields(stranger)]).toEqual([true, false]);

  const army = { scope: 'army', targetId };
  await write('Base', METAL, army);
  workspace.tier = 'premium';
  await expect(write('Wash', OIL, army)).rejects.toMatchObject({ refusal: { feature: 'armyRecipes' } });
  await write('Base', BLUE, army);
  expect(read(targetId)).toEqual(['Base: Macragge Blue, not-owned']);
});

import { expect, test } from 'vitest';

import { addBox, addUnit } from '@/repositories/add-units';

import { openWorkspace, WARRIORS } from '../../../test/support/workspace';
import { contentsOf } from './box-contents';
import { cataloguePart } from './catalogue';
import { describeHoldings } from './holdings';

test('a unit and a box each say what the user already has', async () => {
  const catalogue = await cataloguePart.load();
  const patrol = catalogue.box('p.box.combat-patrol-necrons-2023')!;
  const workspace = await openWorkspace();
  const answers = () =>
    [catalogue.unit(WARRIORS.catalogUnitId)!, patrol].map((entry) =>
      describeHoldings(entry, (id) => workspace.store.records.where('ownedUnit', 'catalogUnitId', id)),
    );

  expect(answers()).toEqual(['', '']);
  await addUnit(workspace, { ...WARRIORS, status: 'wishlist' });
  expect(answers()).toEqual(['On your wishlist', '']);
  await addUnit(workspace, { ...WARRIORS, status: 'finished' });
  expect(answers()).toEqual(['You own 1', 'You own 1 of its 5 units']);
  await addBox(workspace, patrol, contentsOf(patrol, catalogue));
  expect(answers()).toEqual(['You own 2 · 10 unbuilt', 'You own 1 · 18 unbuilt']);
});

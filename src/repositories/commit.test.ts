import { describe, expect, it } from 'vitest';

import { startingProgress } from '@contract/records/unit-progress';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { commit } from './commit';
import { createRecord, deleteRecords, restoreRecords, updateRecords } from './records';

const add = (workspace, fields = {}) => createRecord(workspace, 'ownedUnit', { ...WARRIORS, ...fields });
const update = (workspace, id, patch) => updateRecords(workspace, 'ownedUnit', [id], patch);
const quantities = ({ store }) => store.records.all('ownedUnit').map((unit) => unit.quantity);
const AT_LIMIT = 'The Free plan holds 40 units.';

describe('commit', () => {
  it('blocks the 41st unit by add, quantity and undo', async () => {
    const workspace = await openWorkspace();
    const { result: id } = await add(workspace, { quantity: 40, models: 400 });
    await expect(add(workspace)).rejects.toThrow(AT_LIMIT);
    await expect(update(workspace, id, { quantity: 41 })).rejects.toThrow(AT_LIMIT);
    const deletion = await deleteRecords(workspace, 'ownedUnit', [id]);
    await add(workspace);
    await expect(deletion.undo()).rejects.toThrow(AT_LIMIT);
    expect(quantities(workspace)).toEqual([1]);
  });

  it('lets only one of two adds at once take the last place', async () => {
    const workspace = await openWorkspace();
    await add(workspace, { quantity: 39, models: 390 });
    const results = await Promise.allSettled([add(workspace), add(workspace)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('after a downgrade allows edits and restores up to the most held, but no growth', async () => {
    const hero = await openWorkspace({ tier: 'hero' });
    const { result: id } = await add(hero, { quantity: 50, models: 500, customName: 'First Legion' });
    const free = { ...hero, tier: 'free' };
    await update(free, id, { location: 'Loft' });
    await deleteRecords(free, 'ownedUnit', [id]);
    await restoreRecords(free, 'ownedUnit', [id]);
    await expect(add(free)).rejects.toThrow(AT_LIMIT);
    await expect(update(free, id, { customName: 'Second Legion' })).rejects.toThrow('Hero plan');
    expect(free.store.records.get('ownedUnit', id)).toMatchObject({
      quantity: 50,
      customName: 'First Legion',
      location: 'Loft',
    });
  });

  it('after a downgrade lets no Undo grow a quantity, which the server would refuse', async () => {
    const hero = await openWorkspace({ tier: 'hero' });
    const { result: id } = await add(hero, { quantity: 50, models: 500 });
    const { undo } = await update({ ...hero, tier: 'free' }, id, { quantity: 45 });
    await expect(undo()).rejects.toThrow(AT_LIMIT);
  });

  it('drops nothing from a restored backup', async () => {
    const workspace = await openWorkspace();
    await commit(
      workspace,
      (draft) => draft.create('ownedUnit', { ...WARRIORS, quantity: 90, models: 900 }),
      'unlimited',
    );
    expect(quantities(workspace)).toEqual([90]);
  });

  it('refuses a bad value and changes nothing', async () => {
    const workspace = await openWorkspace();
    const { result: id } = await add(workspace);
    await expect(update(workspace, id, { quantity: 2, effort: 9 })).rejects.toThrow('from 1 to 5');
    expect(quantities(workspace)).toEqual([1]);
  });

  it('undoes a change without undoing a later one', async () => {
    const workspace = await openWorkspace();
    const { result: id } = await add(workspace);
    const first = await update(workspace, id, {
      ...startingProgress('primed', 10),
      tags: ['magnetized'],
      location: 'Loft',
    });
    await update(workspace, id, { location: 'Case', tags: ['magnetized', 'printed'] });
    await first.undo();
    expect(workspace.store.records.get('ownedUnit', id)).toMatchObject({
      status: 'unbuilt',
      tags: ['printed'],
      location: 'Case',
    });
  });
});

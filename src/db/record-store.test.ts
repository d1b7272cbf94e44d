import { describe, expect, it } from 'vitest';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { migrateValue, NewerFormatError } from './migrations';
import { purgeExpired } from './purge-expired';
import { StorageWriteError } from './record-store';

const DAY = 24 * 60 * 60 * 1000;
const KEY = 'space/guest/record/ownedUnit/kept';

async function withOneUnit(options = {}) {
  const opened = await openWorkspace(options);
  await opened.store.write((draft) => draft.put('ownedUnit', 'kept', WARRIORS));
  return opened;
}

function addBox(store) {
  return store.write((draft) => {
    draft.update('ownedUnit', 'kept', { location: 'Loft' });
    for (let line = 0; line < 4; line++) draft.create('ownedUnit', WARRIORS);
  });
}

const summary = ({ records }) => [records.all('ownedUnit').length, records.get('ownedUnit', 'kept').location];

describe('the record store on AsyncStorage', () => {
  it('keeps records and their place in the sync queue over a restart', async () => {
    const { store, device } = await withOneUnit();
    await addBox(store);
    const restarted = (await openWorkspace({ device })).store;
    expect(restarted.records.all('ownedUnit')).toEqual(store.records.all('ownedUnit'));
    expect(restarted.records.everything().map(({ mark }) => mark)).toEqual(Array(5).fill('waiting'));
  });

  it('lists records oldest first, through edits and the arrival of an older one', async () => {
    const { store } = await openWorkspace();
    const put = (id, year) =>
      store.write((draft) =>
        draft.put('ownedUnit', id, { ...WARRIORS, createdAt: `${year}-01-01T00:00:00.000Z` }),
      );
    const ids = () => store.records.all('ownedUnit').map(({ id }) => id);
    await put('new', 2025);
    await put('middle', 2024);
    expect(ids()).toEqual(['middle', 'new']);
    await store.write((draft) => draft.update('ownedUnit', 'middle', { location: 'Loft' }));
    expect(ids()).toEqual(['middle', 'new']);
    await put('old', 2023);
    expect(ids()).toEqual(['old', 'middle', 'new']);
  });

  it('holds a whole box or none of it, wherever the app is killed, in recovery too', async () => {
    const outcomes = new Set();
    for (let writes = 0; writes < 20; writes++) {
      const { store, device } = await withOneUnit();
      device.writesBeforeKill = writes;
      const saved = await addBox(store).then(
        () => true,
        () => false,
      );
      device.writesBeforeKill = 2;
      await openWorkspace({ device }).catch(() => undefined);
      device.writesBeforeKill = Infinity;
      expect(summary((await openWorkspace({ device })).store)).toEqual(saved ? [5, 'Loft'] : [1, null]);
      expect(device.values.size).toBe(saved ? 5 : 1);
      outcomes.add(saved);
    }
    expect(outcomes.size).toBe(2);
  });

  it('rolls back on full storage, and carries on once there is room', async () => {
    const { store, device } = await withOneUnit();
    const before = new Map(device.values);
    device.capacity = device.size() * 4;
    await expect(addBox(store)).rejects.toThrow(StorageWriteError);
    expect(summary(store)).toEqual([1, null]);
    expect(device.values).toEqual(before);
    device.capacity = Infinity;
    await addBox(store);
    expect(summary(store)).toEqual([5, 'Loft']);
  });

  it.each(['{"v":1,"cel', 'null', '', '{"v":1}', '{"v":1,"cells":{"size":[1,{"models":"ten"}]}}'])(
    'sets the value %j aside and opens the rest',
    async (value) => {
      const { device } = await withOneUnit();
      device.values.set('space/guest/record/ownedUnit/bad', value);
      for (let start = 0; start < 2; start++) {
        const { store } = await openWorkspace({ device });
        expect(summary(store)).toEqual([1, null]);
        await store.readRest();
        expect(store.setAside.map((entry) => entry.value)).toEqual([value]);
      }
    },
  );

  it('finds damage in a type that no screen has asked for, and redraws once a batch', async () => {
    const { device } = await withOneUnit();
    for (let id = 0; id < 250; id++) device.values.set(`space/guest/record/paint/${id}`, '{"v":1,"cel');
    const { store } = await openWorkspace({ device });
    const counts = [];
    store.subscribe(() => counts.push(store.setAside.length));
    await store.readRest();
    expect(counts.at(-1)).toBe(250);
    expect(counts.length).toBeLessThanOrEqual(3);
  });

  it.each([
    ['everything', ({ records }) => records.everything().map(({ envelope }) => envelope.id)],
    ['the queue', ({ records }) => records.unsettled().waiting.map(({ envelope }) => envelope.id)],
    ['a type', ({ records }) => records.all('ownedUnit').map(({ id }) => id)],
  ])('answers for %s whole, as its first question after a start', async (_, ask) => {
    const { store, device } = await withOneUnit();
    await addBox(store);
    const restarted = await openWorkspace({ device });
    expect(ask(restarted.store).sort()).toEqual(ask(store).sort());
    expect(ask(store)).toHaveLength(5);
  });

  it('does not bring back unread records after an erase', async () => {
    const { store } = await openWorkspace({ device: (await withOneUnit()).device });
    await store.erase();
    expect(store.records.everything()).toEqual([]);
  });

  it('never overwrites a newer format', async () => {
    const { store, device } = await withOneUnit();
    device.values.set(KEY, '{"v":99}');
    await expect(openWorkspace({ device })).rejects.toThrow(NewerFormatError);
    await expect(addBox(store)).rejects.toThrow(NewerFormatError);
    expect([...device.values]).toEqual([[KEY, '{"v":99}']]);
  });

  it('runs only the migrations that a value has not had', () => {
    const steps = [(value) => ({ ...value, second: true }), (value) => ({ ...value, third: true })];
    expect(migrateValue({ v: 2 }, steps)).toEqual({ v: 2, third: true });
  });

  it('keeps spaces apart', async () => {
    const { device } = await withOneUnit();
    const account = await withOneUnit({ device, space: 'account' });
    await addBox(account.store);
    await account.store.erase();
    expect(account.store.records.all('ownedUnit')).toEqual([]);
    expect([...device.values.keys()]).toEqual([KEY]);
  });

  it('brings a unit back with its repairs for 30 days, then keeps only ids and stamps', async () => {
    let now = 100 * DAY;
    const { store } = await withOneUnit({ clock: () => now });
    await store.write((draft) => draft.create('repairItem', { unitId: 'kept', note: 'Gauss flayer' }));
    await store.write((draft) => draft.remove('ownedUnit', 'kept'));
    expect(store.records.all('repairItem')).toEqual([]);
    now += 29 * DAY;
    await purgeExpired(store);
    await store.write((draft) => draft.restore('ownedUnit', 'kept'));
    expect(store.records.where('repairItem', 'unitId', 'kept')).toMatchObject([{ note: 'Gauss flayer' }]);
    await store.write((draft) => draft.remove('ownedUnit', 'kept'));
    now += 31 * DAY;
    await purgeExpired(store);
    expect(store.records.everything().map(({ envelope }) => envelope.cells)).toEqual([{}, {}]);
    expect(store.records.deleted('ownedUnit')).toEqual([]);
  });
});

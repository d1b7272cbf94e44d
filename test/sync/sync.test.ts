import { getAdapter } from 'axios';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { readSettings } from '@/db/read-settings';
import { restoreRecords } from '@/repositories/records';
import { deleteAccount } from '@/services/api/account-calls';
import { createApi } from '@/services/api/client';
import { enterAccount, settleClosedAccounts } from '@/services/session/account-actions';
import { sessionApi } from '@/services/session/link-account';
import { tokenKey } from '@/services/session/session';
import { SyncEngine } from '@/services/sync/sync-engine';

import { testBackend } from '../support/backend';
import { openSession } from '../support/device-session';
import { createFakeApi } from '../support/fake-api';
import { MemoryAsyncStorage } from '../support/memory-async-storage';
import { twoTabs } from '../support/two-tabs';
import { WARRIORS } from '../support/workspace';

const servers = [
  ['the in-memory fake', createFakeApi()],
  ['the real API', await testBackend()],
];

const ids = (count, prefix = 'u') => Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const putUnits = (store, unitIds, fields = WARRIORS) =>
  store.write((draft) => unitIds.forEach((id) => draft.put('ownedUnit', id, fields)));

describe.each(servers)('sync against %s', (_, server) => {
  const send = server.adapter ?? getAdapter('http');
  const guestApi = createApi({ url: server.url });
  guestApi.defaults.adapter = send;

  /** `device.around` stands between the client and the network, to watch or spoil a request. */
  function connect(session, options = {}) {
    const { store, token } = session.state.getState();
    const api = sessionApi(session, token);
    const prompts = [];
    const engine = new SyncEngine({ store, api, onRefusal: (refusal) => prompts.push(refusal), ...options });
    const device = {
      session,
      store,
      api,
      prompts,
      requests: [],
      around: (go, _config) => go(),
      sync: () => (engine.expectChanges(), engine.sync()),
      pushOnly: () => engine.sync(),
      edit: (id, fields) => putUnits(store, [id], fields),
      remove: (id) => store.write((draft) => draft.remove('ownedUnit', id)),
      unit: (id) => store.records.get('ownedUnit', id),
      unitIds: () =>
        store.records
          .all('ownedUnit')
          .map(({ id }) => id)
          .sort(),
      marked: (mark) =>
        store.records
          .unsettled()
          [mark].map(({ envelope }) => envelope.id)
          .sort(),
    };
    api.defaults.adapter = (config) => {
      device.requests.push(config.url);
      return device.around(() => send(config), config);
    };
    return device;
  }

  async function signIn(account, { tier, disk = new MemoryAsyncStorage(), clock, ...options } = {}) {
    const session = await openSession(disk, { apiUrl: server.url, clock });
    await enterAccount(session, guestApi, await server.signIn({ account, tier }), account);
    return Object.assign(connect(session, options), { disk, account });
  }

  async function twoDevices(tier = 'hero') {
    const phone = await signIn(randomUUID(), { tier });
    const tablet = await signIn(phone.account);
    await putUnits(phone.store, ['u0']);
    await syncInTurn(phone, tablet);
    return { phone, tablet };
  }

  async function syncInTurn(...devices) {
    for (const device of devices) await device.sync();
  }

  const ended = (device, reason) =>
    vi.waitFor(() =>
      expect(device.session.state.getState()).toMatchObject({ hasEntered: false, ended: reason }),
    );

  it('carries a large collection across in batches and pages', async () => {
    const { phone, tablet } = await twoDevices();
    await putUnits(phone.store, ids(1_100, 'big'));
    await syncInTurn(phone, tablet);
    expect(tablet.store.records.all('ownedUnit')).toEqual(phone.store.records.all('ownedUnit'));
    expect([tablet.unitIds().length, phone.marked('waiting'), tablet.marked('waiting')]).toEqual([
      1_101,
      [],
      [],
    ]);
  });

  it('keeps an edit made while its record was being pushed', async () => {
    const { phone, tablet } = await twoDevices();
    await phone.edit('u0', { location: 'Loft' });
    phone.around = (go) => go().finally(() => phone.edit('u0', { effort: 5 }));
    await phone.pushOnly();
    expect(phone.marked('waiting')).toEqual(['u0']);
    await syncInTurn(phone, tablet);
    expect(tablet.unit('u0')).toMatchObject({ location: 'Loft', effort: 5 });
  });

  it.each([
    ['a Wi-Fi sign-in page', { status: 200, headers: { 'content-type': 'text/html' }, data: '<p>Log in' }],
    ["a firewall's 403", { status: 403, headers: {}, data: '{"error":"blocked"}' }],
  ])('keeps the queue when %s answers', async (_name, response) => {
    const { phone } = await twoDevices();
    await phone.edit('u0', { location: 'Loft' });
    phone.around = async () => response;
    await expect(phone.pushOnly()).rejects.toMatchObject({ code: 'unreachable' });
    expect(phone.marked('waiting')).toEqual(['u0']);
  });

  it('marks what the plan refuses, prompts once, and syncs it when room is freed or the plan grows', async () => {
    const { phone, tablet } = await twoDevices('free');
    await putUnits(phone.store, ids(41));
    await phone.sync();
    await putUnits(phone.store, ['later', 'last']);
    await phone.edit('u0', { location: 'Loft' });
    await syncInTurn(phone, tablet);
    expect(phone.prompts).toEqual([{ limit: 'units' }]);
    expect([phone.unitIds().length, phone.marked('refused').length, tablet.unitIds().length]).toEqual([
      43, 3, 40,
    ]);
    expect(tablet.unit('u0').location).toBe('Loft');

    phone.requests.length = 0;
    await phone.sync();
    expect(phone.requests).toEqual(['/sync']);

    await tablet.remove('u0');
    await syncInTurn(tablet, phone);
    expect(phone.marked('refused')).toHaveLength(2);

    await server.setTier(phone.session.state.getState(), 'premium');
    await syncInTurn(phone, tablet);
    expect([phone.marked('refused'), tablet.unitIds()]).toEqual([[], phone.unitIds()]);
  });

  it('prompts for the refusal that holds back the most records, and counts all that were refused', async () => {
    const onRefusal = vi.fn();
    const phone = connect((await twoDevices('free')).phone.session, { onRefusal });
    await phone.store.write((draft) => draft.create('project', { name: 'Bases' }));
    await putUnits(phone.store, ids(42));
    await phone.sync();
    expect(phone.marked('refused')).toHaveLength(3);
    expect(onRefusal.mock.calls).toEqual([[{ limit: 'units' }, 3]]);
  });

  it('after a downgrade, lets one device bring back what another deleted', async () => {
    const { phone, tablet } = await twoDevices('premium');
    await putUnits(phone.store, ids(45));
    await phone.sync();
    await server.setTier(phone.session.state.getState(), 'free');
    await phone.remove('u0');
    await syncInTurn(phone, tablet);
    await restoreRecords({ store: tablet.store, tier: 'free' }, 'ownedUnit', ['u0']);
    await syncInTurn(tablet, phone);
    expect(phone.unitIds()).toHaveLength(45);
  });

  it('lets no invalid or oversized record hold up the rest', async () => {
    const { phone, tablet } = await twoDevices();
    await putUnits(phone.store, ['invalid'], { ...WARRIORS, effort: 9 });
    await putUnits(phone.store, ['huge'], { ...WARRIORS, location: '€'.repeat(2_000_000) });
    await putUnits(phone.store, ['sound']);
    await syncInTurn(phone, tablet);
    expect([phone.marked('refused'), tablet.unitIds(), phone.prompts]).toEqual([
      ['huge', 'invalid'],
      ['sound', 'u0'],
      [],
    ]);
    await phone.edit('invalid', { effort: 4 });
    await syncInTurn(phone, tablet);
    expect(tablet.unit('invalid').effort).toBe(4);
  });

  it('keeps a record that it cannot read, and pulls past it', async () => {
    const { phone, tablet } = await twoDevices();
    await putUnits(phone.store, ['newer'], { ...WARRIORS, models: 77 });
    await putUnits(phone.store, ['sound']);
    tablet.around = async (go) => {
      const response = await go();
      return { ...response, data: response.data.replace('"models":77', '"models":{"each":77}') };
    };
    await syncInTurn(phone, tablet);
    const restarted = connect(await openSession(tablet.disk));
    expect([restarted.unitIds(), restarted.marked('foreign'), restarted.store.setAside]).toEqual([
      ['sound', 'u0'],
      ['newer'],
      [],
    ]);
  });

  it('pulls a damaged value again, once', async () => {
    const { phone } = await twoDevices();
    phone.disk.values.set(`space/${phone.store.space}/record/ownedUnit/u0`, '{"v":1,"cel');
    const restarted = connect(await openSession(phone.disk, { apiUrl: server.url }));
    expect(restarted.unitIds()).toEqual([]);
    await restarted.sync();
    await restarted.pushOnly();
    expect([restarted.unitIds(), restarted.requests]).toEqual([['u0'], ['/sync']]);
  });

  it('refills a database that was put back, even for an account made since its backup', async () => {
    const { phone, tablet } = await twoDevices();
    const putBack = await server.backUp();
    const { phone: newcomer } = await twoDevices('free');
    await phone.edit('u0', { location: 'Loft' });
    await phone.sync();
    await putBack();

    await putUnits(tablet.store, ['u1', 'u2']);
    await syncInTurn(tablet, phone, tablet);
    expect([tablet.unit('u0').location, phone.unitIds()]).toEqual(['Loft', ['u0', 'u1', 'u2']]);

    await expect(newcomer.sync()).rejects.toMatchObject({ code: 'signed-out' });
    await ended(newcomer, 'signed-out');
    const again = [await signIn(newcomer.account, { disk: newcomer.disk }), await signIn(newcomer.account)];
    await syncInTurn(...again);
    expect(again[1].unitIds()).toEqual(['u0']);
  });

  it('corrects a wrong clock, so that the later edit still wins', async () => {
    const { tablet } = await twoDevices();
    const fast = await signIn(tablet.account, { clock: () => Date.now() + 400 * DAY });
    await fast.sync();
    await fast.edit('u0', { location: 'Earlier' });
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 120_000 });
    onTestFinished(() => void vi.useRealTimers());
    await tablet.edit('u0', { location: 'Later' });
    await syncInTurn(tablet, fast);
    expect(fast.unit('u0').location).toBe('Later');
  });

  it('purges a deletion after 30 days, unless another device brought the record back', async () => {
    const { phone, tablet } = await twoDevices();
    await putUnits(phone.store, ['gone']);
    await phone.store.write((draft) =>
      ['u0', 'gone'].forEach((unitId) => draft.put('repairItem', unitId, { unitId, note: 'Arm' })),
    );
    await Promise.all(['u0', 'gone'].map(phone.remove));
    await syncInTurn(phone, tablet);
    await tablet.store.write((draft) => draft.restore('ownedUnit', 'u0'));
    await tablet.sync();

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 31 * DAY });
    onTestFinished(() => void vi.useRealTimers());
    await syncInTurn(phone, tablet);
    for (const { store, marked } of [phone, tablet]) {
      expect(store.records.all('repairItem')).toMatchObject([{ unitId: 'u0', note: 'Arm' }]);
      expect(
        ['ownedUnit', 'repairItem'].map((type) => store.records.stored(type, 'gone').envelope.cells),
      ).toEqual([{}, {}]);
      expect(marked('waiting')).toEqual([]);
    }
  });

  it('takes the time zone from the device that last moved', async () => {
    let phoneZone = 'Europe/London';
    const phone = await signIn(randomUUID(), { timeZone: () => phoneZone });
    const laptop = await signIn(phone.account, { timeZone: () => 'America/Chicago' });
    const zones = () => [phone, laptop].map(({ store }) => readSettings(store.records).timeZone);
    await syncInTurn(phone, laptop, phone, laptop);
    expect(zones()).toEqual(['Europe/London', 'Europe/London']);
    phoneZone = 'Asia/Tokyo';
    await syncInTurn(phone, laptop, phone);
    expect(zones()).toEqual(['Asia/Tokyo', 'Asia/Tokyo']);
  });

  it("never lets one tab's slow answer put the cursor behind the other's push", async () => {
    const { disk, tabs } = twoTabs();
    const { store } = await signIn(randomUUID(), { disk });
    const [slow, quick] = await Promise.all(
      tabs.map(async (storage) => connect(await openSession(disk, { apiUrl: server.url, storage }))),
    );
    const savedCursor = () => disk.values.get(`space/${store.space}/note/cursor`);
    let afterPush;
    slow.around = async (go) => {
      const response = await go();
      if (afterPush) return response;
      await putUnits(quick.store, ['u0']);
      await quick.sync();
      afterPush = savedCursor();
      return response;
    };
    await slow.sync();
    expect([savedCursor(), slow.unitIds()]).toEqual([afterPush, ['u0']]);
  });

  it("uploads a guest's records, ids kept, into an account that already has some", async () => {
    const { phone } = await twoDevices();
    const disk = new MemoryAsyncStorage();
    await putUnits((await openSession(disk)).state.getState().store, ['from-guest']);
    const laptop = await signIn(phone.account, { disk });
    await syncInTurn(laptop, phone);
    await laptop.edit('u0', { effort: 1 });
    await laptop.pushOnly();
    expect([laptop.unitIds(), phone.unitIds()]).toEqual(Array(2).fill(['from-guest', 'u0']));
    expect(laptop.requests).toEqual(['/sync', '/sync/upload', '/sync/push']);
  });

  it('keeps unsynced edits through a 401, for that account alone', async () => {
    const { phone, tablet } = await twoDevices();
    await phone.edit('u0', { location: 'Loft' });
    await phone.api.delete('/auth/session');
    await expect(phone.sync()).rejects.toMatchObject({ code: 'signed-out' });
    await ended(phone, 'signed-out');

    const stranger = await signIn(randomUUID(), { disk: phone.disk });
    await stranger.sync();
    expect([stranger.unitIds(), stranger.requests]).toEqual([[], ['/sync']]);

    await syncInTurn(await signIn(phone.account, { disk: phone.disk }), tablet);
    expect(tablet.unit('u0').location).toBe('Loft');
  });

  it("erases a deleted account from the user's other devices", async () => {
    const { phone, tablet } = await twoDevices();
    await deleteAccount(phone.api);
    await expect(tablet.sync()).rejects.toMatchObject({ code: 'account-deleted' });
    await ended(tablet, 'account-deleted');
    await putUnits(tablet.store, ['typed-as-the-screen-closed']);
    expect([...tablet.disk.values.keys()]).toEqual(['session']);
  });

  it.each([
    ['signed out', ({ session }) => session.end(session.state.getState().token)],
    [
      'was sent to Welcome by a 401',
      async (device) => {
        await device.api.delete('/auth/session');
        await device.sync().catch(() => ended(device, 'signed-out'));
      },
    ],
    ['lost its keychain', ({ disk, store }) => disk.values.delete(tokenKey(store.space))],
  ])(
    'erases a deleted account from a device that %s, also if its owner signs up again',
    async (_name, leave) => {
      const { phone, tablet } = await twoDevices();
      await leave(tablet);
      await deleteAccount(phone.api);
      const twin = Object.assign(new MemoryAsyncStorage(), { values: new Map(tablet.disk.values) });

      const restarted = await openSession(tablet.disk);
      await settleClosedAccounts(restarted, guestApi);
      expect([[...tablet.disk.values.keys()], restarted.state.getState().ended]).toEqual([
        ['session'],
        'account-deleted',
      ]);

      expect((await signIn(phone.account, { disk: twin })).unitIds()).toEqual([]);
      expect([...twin.values].join()).not.toContain(tablet.store.space);
    },
  );

  it('ends a session that was left offline at the next connection, and no other', async () => {
    const { phone, tablet } = await twoDevices();
    const { token } = phone.session.state.getState();
    await phone.session.end(token);
    expect([...phone.disk.values].join()).not.toContain(token);
    await phone.api.get('/account');

    // A new phone that was set up from the tablet's backup has its records but not its keychain.
    const newPhone = Object.assign(new MemoryAsyncStorage(), { values: new Map(tablet.disk.values) });
    newPhone.values.delete(tokenKey(tablet.store.space));
    for (const disk of [phone.disk, newPhone]) await settleClosedAccounts(await openSession(disk), guestApi);

    await expect(phone.api.get('/account')).rejects.toMatchObject({ code: 'signed-out' });
    await tablet.sync();
    expect((await signIn(phone.account, { disk: phone.disk })).unitIds()).toEqual(['u0']);
  });
});

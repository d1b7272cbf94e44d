import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createApi } from '@/services/api/client';
import { FRESH_STARTS_NOTE } from '@/services/sync/cursor';
import { SyncEngine } from '@/services/sync/sync-engine';

import { startLocalBackend } from '../../dev/backend';
import { dropDatabase, ensureDatabase } from '../../dev/database';
import { withConnection } from '../../server/db/database';
import { openSession } from '../support/device-session';
import { MemoryAsyncStorage } from '../support/memory-async-storage';
import { openWorkspace } from '../support/workspace';

const RELEASES = 'test/fixtures/releases';

/** Moves every moment on, as if the dump were made just now, so that no session or plan in it has run out. */
async function bringUpToDate(client, madeAt: string) {
  const { rows } = await client.query(
    `select format('update %I set %2$I = %2$I + (now() - %L)', table_name, column_name, $1::text) as sql
     from information_schema.columns where table_schema = 'public' and data_type like 'timestamp%'`,
    [madeAt],
  );
  await client.query(rows.map(({ sql }) => sql).join(';'));
}

describe.each(readdirSync(RELEASES))('what release %s left', (release) => {
  const read = (name) => readFileSync(join(RELEASES, release, name), 'utf8');
  const { madeAt, answers, records } = JSON.parse(read('expected.json'));

  async function openDevice() {
    const device = new MemoryAsyncStorage();
    device.values = new Map(Object.entries(JSON.parse(read('device.json'))));
    return (await openSession(device)).state.getState();
  }

  async function startServer() {
    const database = `sprueborn_test_${crypto.randomUUID()}`;
    const url = await ensureDatabase(database);
    onTestFinished(() => dropDatabase(database));
    await withConnection(url, (client) =>
      client.query(read('database.sql')).then(() => bringUpToDate(client, madeAt)),
    );
    const backend = await startLocalBackend({ settings: { DATABASE_URL: url } });
    onTestFinished(backend.stop);
    cpSync(join(RELEASES, release, 'media'), backend.context.settings.mediaDir, { recursive: true });
    return backend;
  }

  function expectEveryRecord(store) {
    for (const [type, expected] of Object.entries(records)) {
      expect(store.records.all(type), type).toHaveLength(expected.length);
      expect(expected.map(({ id }) => store.records.get(type, id))).toMatchObject(expected);
    }
  }

  it('on a device opens signed in, with every record and the deleted one', async () => {
    const { store, user } = await openDevice();
    expect(user).toMatchObject({ id: answers['/account'].id, tier: 'hero' });
    expect(store.setAside).toEqual([]);
    expectEveryRecord(store);

    await store.write((draft) => draft.restore('stashItem', 'binned'));
    expect(store.records.get('stashItem', 'binned').name).toBe('Bent banner');
  });

  it('on a server migrates, and keeps its sessions, plans, friends, loans, shares and photos', async () => {
    const [backend, { token, user }] = [await startServer(), await openDevice()];
    const api = createApi({ url: backend.url, token });
    for (const [path, answer] of Object.entries(answers))
      expect((await api.get(path)).data, path).toMatchObject(answer);

    const photo = await fetch(`${backend.url}/photos/display`, {
      headers: { authorization: `Bearer ${token}` },
    });
    expect((await photo.blob()).type).toBe('image/jpeg');
    expect((await backend.signIn({ account: 'painter' })).user.id).toBe(user.id);
  });

  it('carries on syncing: an edit that was waiting reaches a new device, with all the rest', async () => {
    const [{ url }, { token, store }] = [await startServer(), await openDevice()];
    const { store: newStore } = await openWorkspace();
    for (const each of [store, newStore])
      await new SyncEngine({ store: each, api: createApi({ url, token }) }).sync();

    expect(store.note(FRESH_STARTS_NOTE)).toBeFalsy();
    expectEveryRecord(newStore);
  });
});

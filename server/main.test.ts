import { describe, expect, it, onTestFinished } from 'vitest';

import { dropDatabase, ensureDatabase } from '../dev/database';
import { productionApi } from '../test/support/api-process';
import { connectSocket, newUnit, testBackend } from '../test/support/backend';
import { migrateDatabase, withConnection } from './db/database';

const backend = await testBackend();
const { call, signIn } = backend;
const startProcess = await productionApi('api-under-test');

/** A process of the production build, beside the backend's own on the same database. */
async function secondProcess(databaseUrl = backend.databaseUrl) {
  const api = await startProcess({ DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await api.stop()));
  return api;
}

describe('the production build', () => {
  it.each([
    ['DATABASE_URL is not set', { DATABASE_URL: '' }],
    ['MEDIA_DIR must be a folder', { MEDIA_DIR: 'main.mjs' }],
    ['HOST and PORT must be free', { PORT: new URL(backend.url).port }],
  ])('does not start, and says that %s', async (fault, settings) => {
    await expect(startProcess({ DATABASE_URL: backend.databaseUrl, ...settings })).rejects.toThrow(fault);
  });

  it('says what is off, has no stand-ins, logs no token or user text, and stops cleanly', async () => {
    const api = await secondProcess();
    const who = await signIn();
    expect((await call(null, `GET ${api.url}/capabilities`)).body).toEqual({
      providers: [],
      stores: [],
      lifetimeOfferEndsAt: null,
    });
    expect(
      (await call(null, `POST ${api.url}/auth/session`, await backend.identify('someone'))).body.code,
    ).toBe('not-set-up');
    expect((await call(null, `GET ${api.url}/local/google/keys?note=private-words`)).status).toBe(404);

    await backend.query("alter table records add constraint failing check (id <> 'private-words')");
    const failed = await call(who, `POST ${api.url}/sync/push`, { records: [newUnit('private-words')] });
    expect(failed.body).toEqual({ code: 'internal', message: expect.not.stringContaining('records') });

    const dropped = (await connectSocket(api.url, who)).next('disconnect');
    expect(await api.stop()).toBe(0);
    expect((await dropped)[0]).toBe('transport close');
    const log = api.log.join('\n');
    expect(log).toMatch(/Google sign-in is off[^]*violates check constraint/);
    expect(log).not.toContain('private-words');
    expect(log).not.toContain(who.token);
  });
});

describe('two processes', () => {
  it('migrate an empty database at the same time', async () => {
    const name = `${new URL(backend.databaseUrl).pathname.slice(1)}_empty`;
    const url = await ensureDatabase(name);
    onTestFinished(() => dropDatabase(name));
    await Promise.all([migrateDatabase(url), migrateDatabase(url), migrateDatabase(url)]);
    expect((await withConnection(url, (client) => client.query('select from users'))).rows).toEqual([]);
  });

  it("tell only the user's other devices of a write, and close sockets at sign-out and delete", async () => {
    const api = await secondProcess();
    const [phone, tablet] = [await signIn({ account: 'owner' }), await signIn({ account: 'owner' })];
    const [onPhone, onTablet, onStranger] = await Promise.all(
      [phone, tablet, await signIn()].map((who) => connectSocket(api.url, who)),
    );

    await Promise.all([
      onTablet.next('records:changed'),
      call(phone, 'POST /sync/push', { records: [newUnit('a')], socketId: onPhone.socket.id }),
    ]);
    await Promise.all([onTablet.next('disconnect'), call(tablet, 'DELETE /auth/session')]);
    await expect(connectSocket(api.url, tablet)).rejects.toThrow('signed-out');
    await Promise.all([onPhone.next('disconnect'), call(phone, 'DELETE /account')]);

    expect(onTablet.events).toEqual([['records:changed'], ['session:ended', 'signed-out']]);
    expect(onPhone.events).toEqual([['session:ended', 'account-deleted']]);
    expect([onStranger.events, onStranger.socket.connected]).toEqual([[], true]);
    await expect(connectSocket(api.url, null)).rejects.toThrow('signed-out');
    for (const who of [phone, tablet])
      await expect(connectSocket(api.url, who)).rejects.toThrow('account-deleted');
  });

  it('carry on after the database drops their connections', async () => {
    const databaseUrl = new URL(backend.databaseUrl);
    databaseUrl.searchParams.set('application_name', 'dropped');
    const api = await secondProcess(databaseUrl.href);
    const who = await signIn();
    const { events } = await connectSocket(api.url, who);
    await backend.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'dropped'`);

    const heardOfAWrite = async () => (await backend.push(who, [newUnit('a')]), events.length > 0);
    await expect.poll(heardOfAWrite, { timeout: 20_000, interval: 250 }).toBe(true);
    expect((await call(null, `GET ${api.url}/health`)).body).toEqual({ status: 'ok' });
  });
});

import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Context } from '../server/context';
import { type LocalApiOptions, startLocalApi } from './api';
import { dropDatabase, ensureDatabase } from './database';
import { freePort } from './free-port';
import { type TestAccounts, testAccounts } from './test-accounts';
import { createLocalVendors, type LocalVendors } from './vendors/local-vendors';

export interface BackendOptions {
  port?: number;
  /** A web export to serve on the API's own origin. */
  webDir?: string;
  settings?: LocalApiOptions['settings'];
}

export interface LocalBackend extends TestAccounts {
  url: string;
  databaseUrl: string;
  vendors: LocalVendors;
  /** The running API's own database handle, settings and sockets. */
  readonly context: Context;
  restartApi(): Promise<void>;
  /** Copies the database, and returns the function that puts the copy back. Both restart the API. */
  backUp(): Promise<() => Promise<void>>;
  stop(): Promise<void>;
}

/** The whole backend on a free loopback port, with a database and a media folder that `stop` throws away. */
export async function startLocalBackend({
  port,
  webDir,
  settings,
}: BackendOptions = {}): Promise<LocalBackend> {
  const database = `sprueborn_test_${randomBytes(6).toString('hex')}`;
  const copies: string[] = [];
  const databaseUrl = await ensureDatabase(database);
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'sprueborn-media-'));
  const url = `http://127.0.0.1:${port || (await freePort())}`;
  const vendors = await createLocalVendors(url);
  const options: LocalApiOptions = {
    url,
    vendors,
    settings: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      WEB_DIR: webDir ?? mediaDir,
      LOG_LEVEL: 'error',
      REQUESTS_PER_MINUTE: '1000000000',
      ...settings,
    },
  };

  async function throwAway(): Promise<void> {
    await Promise.all([...[database, ...copies].map(dropDatabase), rm(mediaDir, { recursive: true })]);
  }

  let api = await startLocalApi(options).catch(async (error: unknown) => {
    await throwAway();
    throw error;
  });

  async function whileStopped(work?: () => Promise<unknown>): Promise<void> {
    await api.app.close();
    await work?.();
    api = await startLocalApi(options);
  }

  return {
    ...testAccounts(url, vendors),
    url,
    databaseUrl,
    vendors,
    get context() {
      return api.context;
    },
    restartApi: () => whileStopped(),
    async backUp() {
      const copy = `${database}_${copies.length}`;
      copies.push(copy);
      await whileStopped(() => ensureDatabase(copy, database));
      return () => whileStopped(() => dropDatabase(database).then(() => ensureDatabase(database, copy)));
    },
    stop: () => api.app.close().then(throwAway),
  };
}

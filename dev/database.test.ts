import { afterEach, expect, it, vi } from 'vitest';

import { withConnection } from '../server/db/database';
import { devDatabaseName, dropDatabase, ensureDatabase } from './database';

afterEach(() => vi.unstubAllEnvs());

it('creates the database that DATABASE_URL names when it is missing, and keeps it when it is not', async () => {
  const name = `sprueborn_test_${crypto.randomUUID().slice(0, 8)}`;
  const url = await ensureDatabase(name);
  await dropDatabase(name);

  vi.stubEnv('DATABASE_URL', url);
  await withConnection(await ensureDatabase(devDatabaseName()), (client) =>
    client.query('create table kept as select 1 as n'),
  );
  await ensureDatabase(devDatabaseName());
  const { rows } = await withConnection(url, (client) => client.query('select n from kept'));

  vi.unstubAllEnvs();
  await dropDatabase(name);
  expect(rows).toEqual([{ n: 1 }]);
});

it("keeps its tables out of the server's own database", () => {
  vi.stubEnv('DATABASE_URL', 'postgres://localhost/postgres');
  expect(devDatabaseName()).toBe('sprueborn_dev');
});

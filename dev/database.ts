import { escapeIdentifier } from 'pg';

import { withConnection } from '../server/db/database';

const DEFAULT_SERVER = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** Development and tests make databases of their own on this server, and leave the one that it names alone. */
function serverUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_SERVER;
}

/** Creates the database if it is missing, empty or as a copy of another, and returns its address. */
export async function ensureDatabase(name: string, copyOf: string = 'template0'): Promise<string> {
  await withConnection(serverUrl(), async (client) => {
    const { rowCount: exists } = await client.query('select from pg_database where datname = $1', [name]);
    if (exists) return;
    await client.query(
      `create database ${escapeIdentifier(name)} template ${escapeIdentifier(copyOf)} encoding 'UTF8'`,
    );
  });
  const url = new URL(serverUrl());
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await withConnection(serverUrl(), (client) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}

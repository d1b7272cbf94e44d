import { type Client, DatabaseError, escapeIdentifier } from 'pg';

import { withConnection } from '../server/db/database';

/** Every server has this database, and it is for administration, not for an app's tables. */
const MAINTENANCE = 'postgres';
const DEFAULT_URL = `postgres://postgres:postgres@127.0.0.1:5432/${MAINTENANCE}`;
const NO_SUCH_DATABASE = '3D000';

function givenUrl(): URL {
  const url = process.env.DATABASE_URL || DEFAULT_URL;
  if (!URL.canParse(url)) throw new Error(`DATABASE_URL must be an address like ${DEFAULT_URL}.`);
  return new URL(url);
}

function urlOf(database: string): string {
  return Object.assign(givenUrl(), { pathname: database }).href;
}

/** The database that `DATABASE_URL` names may be the one that is about to be made. */
function onServer(work: (client: Client) => Promise<unknown>): Promise<unknown> {
  return withConnection(givenUrl().href, work).catch((error: Error) => {
    if (!(error.cause instanceof DatabaseError && error.cause.code === NO_SUCH_DATABASE)) throw error;
    return withConnection(urlOf(MAINTENANCE), work);
  });
}

/** The database that `npm run dev` keeps its data in. Tests make their own on the same server. */
export function devDatabaseName(): string {
  const named = decodeURIComponent(givenUrl().pathname.slice(1));
  return named && named !== MAINTENANCE ? named : 'sprueborn_dev';
}

/** Creates the database if it is missing, empty or as a copy of another, and returns its address. */
export async function ensureDatabase(name: string, copyOf: string = 'template0'): Promise<string> {
  await onServer(async (client) => {
    const { rowCount: exists } = await client.query('select from pg_database where datname = $1', [name]);
    if (exists) return;
    await client.query(
      `create database ${escapeIdentifier(name)} template ${escapeIdentifier(copyOf)} encoding 'UTF8'`,
    );
  });
  return urlOf(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer((client) => client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`));
}

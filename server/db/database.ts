import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import path from 'node:path';
import { Client, Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queries = Database | Transaction;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATIONS = path.join(__dirname, 'migrations');

export class DatabaseUnreachableError extends Error {
  constructor({ host, port, database, user }: Client, cause: unknown) {
    const [reason] = cause instanceof AggregateError ? cause.errors : [cause];
    super(`Could not connect to PostgreSQL at ${host}:${port}/${database} as ${user}: ${reason.message}`, {
      cause,
    });
    this.name = 'DatabaseUnreachableError';
  }
}

/** Runs `work` on a connection of its own. */
export async function withConnection<R>(url: string, work: (client: Client) => Promise<R>): Promise<R> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachableError(client, error);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Processes that start together take turns; the lock ends with the connection. */
export function migrateDatabase(url: string): Promise<void> {
  return withConnection(url, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('sprueborn migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  });
}

export function openDatabase(url: string, log: Pick<FastifyBaseLogger, 'warn'>): Database {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a dropped connection would end the process. The pool repeats only what its idle ones report.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection dropped')),
  );
  pool.on('error', () => undefined);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

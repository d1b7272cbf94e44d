import type { Pool, PoolClient, QueryResultRow } from 'pg';

export type Connection = Pool | PoolClient;

/**
 * SQL that each connection plans once, for the few statements that every sync runs.
 * Drizzle's own prepared queries cannot join a transaction, and building them anew was half the cost of a push.
 */
export function statement<Values extends unknown[], Row extends QueryResultRow = never>(
  name: string,
  text: string,
): (connection: Connection, ...values: Values) => Promise<Row[]> {
  return async (connection, ...values) =>
    (await connection.query<Row, unknown[]>({ name, text, values })).rows;
}

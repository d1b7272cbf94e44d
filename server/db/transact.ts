import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import type { PoolClient } from 'pg';

import { type Database, DRIZZLE_OPTIONS, type Transaction } from './database';

export interface Work {
  tx: Transaction;
  /** The connection that `tx` is open on. */
  connection: PoolClient;
  /** Holds back what cannot be rolled back, such as an event or a file's removal. A failure is only logged. */
  afterCommit(effect: () => unknown): void;
}

export async function transact<R>(
  { db, log }: { db: Database; log: FastifyBaseLogger },
  run: (work: Work) => Promise<R>,
): Promise<R> {
  const effects: (() => unknown)[] = [];
  const connection = await db.$client.connect();
  const result = await drizzle(connection, DRIZZLE_OPTIONS)
    .transaction((tx) => run({ tx, connection, afterCommit: (effect) => effects.push(effect) }))
    .finally(() => connection.release());
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      log.error({ err }, 'A step after a commit failed');
    }
  }
  return result;
}

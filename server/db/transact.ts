import type { FastifyBaseLogger } from 'fastify';

import type { Database, Transaction } from './database';

export interface Work {
  tx: Transaction;
  /** Holds back what cannot be rolled back, such as an event or a file's removal. A failure is only logged. */
  afterCommit(effect: () => unknown): void;
}

export async function transact<R>(
  { db, log }: { db: Database; log: FastifyBaseLogger },
  run: (work: Work) => Promise<R>,
): Promise<R> {
  const effects: (() => unknown)[] = [];
  const result = await db.transaction((tx) => run({ tx, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      log.error({ err }, 'A step after a commit failed');
    }
  }
  return result;
}

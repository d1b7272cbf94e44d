import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { moment } from '../db/columns';

/** Its migration makes it unlogged, so a count waits for no disk. A crash of the database starts the counts again. */
export const requestCounts = pgTable(
  'request_counts',
  {
    /** A user's id, or the hash of a signed-out caller's address. */
    caller: text().notNull(),
    /** What is counted, such as wrong codes. */
    kind: text().notNull(),
    count: integer().notNull(),
    endsAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.caller, table.kind] })],
);

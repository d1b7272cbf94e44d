import { isNotNull, sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { Envelope } from '@contract/envelope';
import type { Feature } from '@contract/tiers';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

export const records = pgTable(
  'records',
  {
    userId: userColumn(),
    type: text().notNull(),
    id: text().notNull(),
    /** The user's counter when this record last changed. */
    seq: bigint({ mode: 'number' }).notNull(),
    /**
     * `json` keeps text that `jsonb` refuses, such as NUL and half a surrogate pair.
     * SQL's JSON operators fail on the same text, so read it whole and look inside in TypeScript.
     */
    envelope: json().$type<Envelope>().notNull(),
    bytes: integer().notNull(),
    deleted: boolean().notNull(),
    /** The stamp of a delete whose fields are still kept. */
    binnedAt: bigint({ mode: 'number' }),
    usageKey: text(),
    usageAmount: integer(),
    unpaid: text().$type<Feature>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    // Every row meets the condition, which keeps the index to queries that state it. Otherwise the planner takes it
    // for look-ups by id when its statistics lack the user, and each look-up reads all of that user's rows.
    index('records_seq')
      .on(table.userId, table.seq)
      .where(sql`${table.seq} > 0`),
    index('records_usage')
      .on(table.userId, table.usageKey, table.usageAmount)
      .where(isNotNull(table.usageKey)),
    index('records_binned').on(table.binnedAt).where(isNotNull(table.binnedAt)),
  ],
);

/** One row a push. Its random token tells this history from another that reached the same counter. */
export const syncWrites = pgTable(
  'sync_writes',
  {
    userId: userColumn(),
    seq: bigint({ mode: 'number' }).notNull(),
    token: text().notNull(),
    writtenAt: moment().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.seq] }),
    index('sync_writes_age').on(table.writtenAt),
  ],
);

/** The most that a user has held of a limit, where that is above the free one. */
export const usagePeaks = pgTable(
  'usage_peaks',
  { userId: userColumn(), usageKey: text().notNull(), amount: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.usageKey] })],
);

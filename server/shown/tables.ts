import { index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { FriendArmy, FriendUnit } from '@contract/api/shown.schema';
import type { StageCounts } from '@contract/vocabulary';

import { userColumn } from '../account/user-column';

// Copies of the allowed fields of undeleted records. Routes that answer other people read these, never `records`.

export const shownUnits = pgTable(
  'shown_units',
  {
    userId: userColumn(),
    id: text().notNull(),
    /** Its `unitKey`. */
    key: text().notNull(),
    ownedModels: integer().notNull(),
    unit: json().$type<FriendUnit>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('shown_units_key').on(table.key, table.userId),
  ],
);

export const shownArmies = pgTable(
  'shown_armies',
  {
    userId: userColumn(),
    id: text().notNull(),
    /** The keys of the units that may fill it. */
    keys: text().array().notNull(),
    /** The record's own, as an ISO moment. */
    createdAt: text().notNull(),
    army: json().$type<FriendArmy>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A whole collection's models by stage, so that a list of friends reads none of their units. */
export const shownTotals = pgTable('shown_totals', {
  userId: userColumn().primaryKey(),
  stages: json().$type<StageCounts>().notNull(),
});

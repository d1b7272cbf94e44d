import { bigint, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import type { FeedType } from '@contract/api/feed.schema';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

/** The dated finishes of undeleted units. */
export const finishes = pgTable(
  'finishes',
  { userId: userColumn(), unitId: text().notNull(), day: text().notNull(), models: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.day, table.unitId] }),
    index('finishes_unit').on(table.unitId, table.userId),
  ],
);

/** Each follows from the user's records, and is there for as long as they bear it out. */
export const feedEvents = pgTable(
  'feed_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    type: text().$type<FeedType>().notNull(),
    refId: text().notNull(),
    at: moment().notNull(),
    day: text().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique('feed_events_subject').on(table.refId, table.userId, table.type),
    index('feed_events_day').on(table.userId, table.day),
  ],
);

/** One row for each challenge that a user has joined. */
export const challengeScores = pgTable(
  'challenge_scores',
  { userId: userColumn(), runId: text().notNull(), score: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.runId] })],
);

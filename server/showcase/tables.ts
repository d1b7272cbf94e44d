import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import type { Audience, ReportReason } from '@contract/api/showcase.schema';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

export const showcasePosts = pgTable(
  'showcase_posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    unitId: text().notNull(),
    /** Null once taken down. The row stays, so that posting again sheds no report and jumps no queue. */
    audience: text().$type<Audience>(),
    caption: text().notNull(),
    at: moment().notNull(),
    /** By the operator, for good. */
    removed: boolean().notNull().default(false),
  },
  (table) => [
    unique('showcase_posts_unit').on(table.userId, table.unitId),
    index('showcase_posts_community')
      .on(table.at, table.id)
      .where(sql`${table.audience} = 'community'`),
  ],
);

/** The undeleted photos of the showcase kind. No other photo is ever served to another person. */
export const showcasePhotos = pgTable(
  'showcase_photos',
  {
    userId: userColumn(),
    id: text().notNull(),
    unitId: text().notNull(),
    width: bigint({ mode: 'number' }).notNull(),
    height: bigint({ mode: 'number' }).notNull(),
    takenAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('showcase_photos_unit').on(table.unitId, table.userId),
  ],
);

/** A post that a user has hidden from themselves. With a reason, it is also a report. */
export const showcaseFlags = pgTable(
  'showcase_flags',
  {
    postId: uuid()
      .notNull()
      .references(() => showcasePosts.id, { onDelete: 'cascade' }),
    userId: userColumn(),
    reason: text().$type<ReportReason>(),
    /** The operator has dealt with the report. */
    settled: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.postId] }),
    index('showcase_flags_post').on(table.postId),
  ],
);

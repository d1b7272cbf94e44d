import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

import type { Friendship } from '@contract/api/friends.schema';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

export const friendships = pgTable(
  'friendships',
  {
    /** The one who asked. */
    aId: userColumn(),
    bId: userColumn(),
    status: text().$type<Friendship['status']>().notNull(),
    since: moment().notNull().defaultNow(),
  },
  ({ aId, bId }) => [
    primaryKey({ columns: [aId, bId] }),
    index('friendships_asked').on(bId),
    uniqueIndex('friendships_pair').on(sql`least(${aId}, ${bId})`, sql`greatest(${aId}, ${bId})`),
  ],
);

export const blocks = pgTable('blocks', { userId: userColumn(), blockedId: userColumn() }, (table) => [
  primaryKey({ columns: [table.userId, table.blockedId] }),
  index('blocks_blocked').on(table.blockedId),
]);

import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { BorrowRequest } from '@contract/api/borrow.schema';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

export const borrowRequests = pgTable(
  'borrow_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    armyId: text().notNull(),
    /** A copy, since the models are still out when the list is deleted or the friendship ends. */
    armyName: text().notNull(),
    fromId: userColumn(),
    toId: userColumn(),
    /** Whichever of the two owns the army. */
    lenderId: uuid().notNull(),
    status: text().$type<BorrowRequest['status']>().notNull().default('pending'),
    createdAt: moment().notNull().defaultNow(),
    lentAt: moment(),
    endedAt: moment(),
  },
  (table) => [
    index('borrow_requests_from').on(table.fromId),
    index('borrow_requests_to').on(table.toId),
    uniqueIndex('borrow_requests_out')
      .on(table.lenderId, table.armyId)
      .where(sql`${table.status} = 'accepted'`),
  ],
);

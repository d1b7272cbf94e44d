import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { OfferId } from '@contract/api/offers';
import type { Vendor } from '@contract/api/vendors';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

/** What a store last said of each purchase. The key ties one purchase to one account. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Vendor>().notNull(),
    id: text().notNull(),
    userId: userColumn(),
    offerId: text().$type<OfferId>().notNull(),
    isTest: boolean().notNull(),
    inForce: boolean().notNull(),
    expiresAt: moment(),
    /** A later purchase took its place, so it never grants again. */
    replaced: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.store, table.id] }), index('purchases_user').on(table.userId)],
);

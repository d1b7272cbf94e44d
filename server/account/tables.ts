import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import type { TierSource } from '@contract/api/offers';
import type { Vendor } from '@contract/api/vendors';
import type { Tier } from '@contract/tiers';

import { moment } from '../db/columns';

/** Every table that holds something of a user's references this one with `onDelete: 'cascade'`. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authProvider: text().$type<Vendor>().notNull(),
    /** The provider's own id for this person. */
    subject: text().notNull(),
    /** Apple's, kept only to revoke it when the account is deleted. */
    refreshToken: text(),
    friendCode: text().notNull().unique('users_friend_code'),
    displayName: text().notNull(),
    tier: text().$type<Tier>().notNull().default('free'),
    tierSource: text().$type<TierSource>(),
    tierExpiresAt: moment(),
    /** When to ask the stores about this user's purchases again. */
    tierCheckAt: moment(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [
    unique('users_identity').on(table.authProvider, table.subject),
    index('users_tier_check').on(table.tierCheckAt),
  ],
);

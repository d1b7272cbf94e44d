import { index, pgTable, text } from 'drizzle-orm/pg-core';

import type { Vendor } from '@contract/api/vendors';

import { userColumn } from '../account/user-column';
import { moment } from '../db/columns';

/** An ended session stays, so that its device can still learn that the account was deleted. */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userColumn(),
    expiresAt: moment().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** All that stays of a deleted account, so that its other devices can be told. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', { tokenHash: text().primaryKey() });

/** A sign-in between the app sending the browser off and the provider sending it back. */
export const signInAttempts = pgTable('sign_in_attempts', {
  state: text().primaryKey(),
  provider: text().$type<Vendor>().notNull(),
  appUrl: text().notNull(),
  appState: text().notNull(),
  expiresAt: moment().notNull(),
});

/** Apple's refresh token, between the callback and the app posting the identity token that came with it. */
export const waitingRefreshTokens = pgTable('waiting_refresh_tokens', {
  identityTokenHash: text().primaryKey(),
  refreshToken: text().notNull(),
  expiresAt: moment().notNull(),
});

/** Kept until the identity token that carried it is too old to be accepted anyway. */
export const usedNonces = pgTable('used_nonces', {
  nonce: text().primaryKey(),
  expiresAt: moment().notNull(),
});

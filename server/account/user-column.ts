import type { NotNull } from 'drizzle-orm';
import { type PgUUIDBuilderInitial, uuid } from 'drizzle-orm/pg-core';

import { users } from './tables';

/** A user, whose deletion takes the row with it. */
export function userColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** Selects a `Person`. */
export const PERSON = { id: users.id, displayName: users.displayName };

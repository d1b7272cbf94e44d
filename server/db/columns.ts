import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

export function moment(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true });
}

import { type Column, type SQL, sql } from 'drizzle-orm';

import { storableText } from './storable-text';

/** `inArray` for users' text. It takes one parameter, however long the list is. */
export function anyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...new Set(values)].map(storableText))})`;
}

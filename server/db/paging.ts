import { type Column, desc, type SQL, sql } from 'drizzle-orm';

// Pages run from the newest, and go by moment and id, so that new rows neither shift nor repeat the older ones.

interface Dated<At, Id> {
  /** Written from a `Date`, so that it has whole milliseconds. */
  at: At;
  id: Id;
}

export function newestFirst({ at, id }: Dated<Column, Column>): SQL[] {
  return [desc(at), desc(id)];
}

export function olderThan({ at, id }: Dated<Column, Column>, cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [time, lastId] = cursor.split('_');
  return sql`(${at}, ${id}) < (${new Date(Number(time)).toISOString()}, ${lastId})`;
}

/** `rows` were read with a limit of `size + 1`. */
export function pageOf<Row extends Dated<Date, string>>(
  rows: Row[],
  size: number,
): { rows: Row[]; next: string | null } {
  const last = rows[size - 1];
  return { rows: rows.slice(0, size), next: rows.length > size ? `${last.at.getTime()}_${last.id}` : null };
}

import { and, desc, eq, max, sql } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { ApiError } from '../http/api-error';
import { syncWrites } from './tables';

export interface Write {
  seq: number;
  token: string;
}

const NO_WRITE: Write = { seq: 0, token: '' };
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/;

/**
 * A cursor says how far a device has read, and names the newest write that it knows of, its own included.
 * While the server still has that write, it has everything that the device ever sent or received.
 */
export function formatCursor(readSeq: number, known: Write): string {
  return `${readSeq}.${known.seq}.${known.token}`;
}

function unknownCursor(): ApiError {
  return new ApiError(
    'unknown-cursor',
    'The server does not know this point in your history. Sync everything again.',
  );
}

/** How far a cursor has read, and the user's newest write. Throws if the cursor is from another history. */
export async function locateCursor(
  db: Queries,
  userId: string,
  cursor: string | undefined,
): Promise<{ readSeq: number; head: Write }> {
  const parts = CURSOR.exec(cursor || formatCursor(0, NO_WRITE));
  if (!parts) throw unknownCursor();
  const [readSeq, knownSeq, token] = [Number(parts[1]), Number(parts[2]), parts[3]];

  const isOwn = eq(syncWrites.userId, userId);
  const newest = db
    .select({ seq: max(syncWrites.seq) })
    .from(syncWrites)
    .where(isOwn);
  const found = await db
    .select({ seq: syncWrites.seq, token: syncWrites.token })
    .from(syncWrites)
    .where(and(isOwn, sql`${syncWrites.seq} = any(array[${knownSeq}::bigint, ${newest}])`))
    .orderBy(desc(syncWrites.seq));
  const writes = [...found, NO_WRITE];
  if (readSeq > knownSeq || !writes.some((write) => write.seq === knownSeq && write.token === token)) {
    throw unknownCursor();
  }
  return { readSeq, head: writes[0] };
}

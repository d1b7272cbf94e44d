import { type Connection, statement } from '../db/statement';
import { ApiError } from '../http/api-error';

export interface Write {
  seq: number;
  token: string;
}

const NO_WRITE: Write = { seq: 0, token: '' };
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/;

const selectWrites = statement<[userId: string, seq: number], Write>(
  'newest write and one other',
  `select seq::float8, token from sync_writes
   where user_id = $1 and seq = any(array[$2::bigint, (select max(seq) from sync_writes where user_id = $1)])
   order by seq desc`,
);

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
  connection: Connection,
  userId: string,
  cursor: string | undefined,
): Promise<{ readSeq: number; head: Write }> {
  const parts = CURSOR.exec(cursor || formatCursor(0, NO_WRITE));
  if (!parts) throw unknownCursor();
  const [readSeq, knownSeq, token] = [Number(parts[1]), Number(parts[2]), parts[3]];

  const writes = [...(await selectWrites(connection, userId, knownSeq)), NO_WRITE];
  if (readSeq > knownSeq || !writes.some((write) => write.seq === knownSeq && write.token === token)) {
    throw unknownCursor();
  }
  return { readSeq, head: writes[0] };
}

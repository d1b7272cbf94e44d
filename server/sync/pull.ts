import type { PullAnswer } from '@contract/api/sync.schema';

import type { Viewer } from '../auth/sessions';
import type { Database } from '../db/database';
import { statement } from '../db/statement';
import { formatCursor, locateCursor } from './cursor';
import { readPeaks } from './record-rows';

const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2 * 1024 * 1024;

// `seq > 0` lets it use the `records_seq` index.
const selectPage = statement<
  [userId: string, after: number, upTo: number],
  { reached: number; deleted: boolean; envelope: string }
>(
  'page of changes',
  `select seq::float8 as reached, deleted, envelope::text from (
     select seq, deleted, envelope, sum(bytes) over (order by seq) - bytes as bytes_before
     from records where user_id = $1 and seq > 0 and seq > $2 and seq <= $3 order by seq limit ${PAGE_RECORDS}
   ) as page where bytes_before < ${PAGE_BYTES} order by seq`,
);

/** A `PullAnswer` as JSON. Each record was checked on its way in, so it is sent as the text that is stored. */
export async function pullRecords(
  db: Database,
  { userId, tier }: Viewer,
  since: string | undefined,
): Promise<string> {
  const { readSeq, head } = await locateCursor(db.$client, userId, since);
  // Nothing past `head` is sent, since the cursor could not vouch for it.
  const rows = readSeq < head.seq ? await selectPage(db.$client, userId, readSeq, head.seq) : [];
  const reached = rows.at(-1)?.reached ?? head.seq;
  const rest: Omit<PullAnswer, 'records'> = {
    mostHeld: rows.some(({ deleted }) => deleted) ? await readPeaks(db, userId) : undefined,
    cursor: formatCursor(reached, head),
    more: reached < head.seq,
    serverTime: Date.now(),
    tier,
  };
  return `{"records":[${rows.map(({ envelope }) => envelope).join()}],${JSON.stringify(rest).slice(1)}`;
}

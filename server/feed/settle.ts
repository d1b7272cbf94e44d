import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';

import type { FeedType } from '@contract/api/feed.schema';

import { sortBy } from '@/lib/lists/sort-by';

import type { Context, RecordsWrite } from '../context';
import { anyOf } from '../db/any-of';
import { statement } from '../db/statement';
import { circleIds } from '../friends/circle';
import { feedEvents } from './tables';

type EventRow = typeof feedEvents.$inferSelect;

/** How a day, an army or a challenge stands after a write. With no day, it has earned no event. */
export interface Outcome {
  type: FeedType;
  refId: string;
  day: string | null;
  amount: number;
}

const EVENT_COLUMNS = ['id', 'type', 'refId', 'at', 'day', 'amount'] as const;

const upsertEvents = statement<[userId: string, ...columns: unknown[][]]>(
  'write feed events',
  `insert into feed_events (user_id, id, type, ref_id, at, day, amount)
   select $1, * from unnest($2::uuid[], $3::text[], $4::text[], $5::timestamptz[], $6::text[], $7::bigint[])
   on conflict (id) do update set at = excluded.at, day = excluded.day, amount = excluded.amount`,
);

/** For text that starts with a year. A record may hold any year, but date arithmetic gives up at the far ends. */
export function hasUsableYear(text: string): boolean {
  return /^2\d{3}/.test(text);
}

function subjectOf({ type, refId }: Pick<Outcome, 'type' | 'refId'>): string {
  return `${type}/${refId}`;
}

/** Now, or the nearest moment of the day, so that what syncs late still sorts under its own day. */
function momentOn(day: string): Date {
  const start = Date.parse(day);
  return new Date(Math.min(Math.max(Date.now(), start), start + millisecondsInDay - 1));
}

function compare(
  userId: string,
  outcomes: Outcome[],
  rows: EventRow[],
): Record<'news' | 'reduced' | 'retracted', EventRow[]> {
  const bySubject = new Map(rows.map((row) => [subjectOf(row), row]));
  const [news, reduced, retracted]: EventRow[][] = [[], [], []];
  for (const { day, ...outcome } of outcomes) {
    const held = bySubject.get(subjectOf(outcome));
    if (!day || !hasUsableYear(day)) {
      if (held) retracted.push(held);
    } else if (held?.day !== day || held.amount < outcome.amount) {
      news.push({ ...outcome, id: held?.id ?? crypto.randomUUID(), userId, day, at: momentOn(day) });
    } else if (held.amount > outcome.amount) {
      reduced.push({ ...held, ...outcome });
    }
  }
  return { news, reduced, retracted };
}

/** Makes the user's events agree with the outcomes, and tells their friends once if any changed. */
export async function settleEvents(
  write: RecordsWrite,
  { live }: Context,
  outcomes: Outcome[],
): Promise<void> {
  if (outcomes.length === 0) return;
  const { tx, connection, userId, afterCommit } = write;
  const refIds = outcomes.map(({ refId }) => refId);
  const held = await tx
    .select()
    .from(feedEvents)
    .where(and(eq(feedEvents.userId, userId), anyOf(feedEvents.refId, refIds)));

  const { news, reduced, retracted } = compare(userId, outcomes, held);
  const written = [...news, ...reduced];
  const retractedIds = retracted.map(({ id }) => id);
  if (written.length + retracted.length === 0) return;
  if (retracted.length > 0) await tx.delete(feedEvents).where(anyOf(feedEvents.id, retractedIds));
  await upsertEvents(connection, userId, ...EVENT_COLUMNS.map((column) => written.map((row) => row[column])));

  const circle = { userIds: await circleIds(tx, userId) };
  const newest = sortBy(news, ({ day }) => day).at(-1);
  afterCommit(() =>
    newest ? live.send(circle, 'feed:new', { id: newest.id }) : live.send(circle, 'social:changed'),
  );
}

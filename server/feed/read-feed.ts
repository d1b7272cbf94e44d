import { and, between, count, type SQL, sum } from 'drizzle-orm';

import type { FeedEvent, FeedPage } from '@contract/api/feed.schema';
import type { FriendUnit } from '@contract/api/shown.schema';

import { runById } from '@/lib/challenges/runs';
import { unitName } from '@/lib/collection/shown-unit';

import type { Database } from '../db/database';
import { newestFirst, olderThan, pageOf } from '../db/paging';
import { statement } from '../db/statement';
import { inCircleOf } from '../friends/circle';
import { feedEvents } from './tables';

const PAGE_SIZE = 50;
const UNITS_NAMED = 3;

interface Subject {
  id: string;
  displayName: string;
  army: { name: string } | null;
  units: FriendUnit[];
  unitCount: number;
}

// Names are read afresh for each page, so the feed follows a rename.
const selectSubjects = statement<[eventIds: string[]], Subject>(
  'feed subjects',
  `select id,
     (select display_name from users where id = event.user_id) as "displayName",
     (select army from shown_armies where type = 'army' and user_id = event.user_id and id = ref_id) as army,
     (select count(*)::int from finishes where type = 'finish' and user_id = event.user_id and day = ref_id) as "unitCount",
     array(
       select (select unit from shown_units where user_id = event.user_id and id = unit_id) from finishes
       where type = 'finish' and user_id = event.user_id and day = ref_id
       order by models desc, unit_id limit ${UNITS_NAMED}
     ) as units
   from feed_events as event where id = any($1)`,
);

/** The events of a user and their friends in one month. */
export function inMonthOf(userId: string, month: string): SQL | undefined {
  return and(inCircleOf(userId, feedEvents.userId), between(feedEvents.day, `${month}-01`, `${month}-31`));
}

function describe(
  row: typeof feedEvents.$inferSelect,
  { displayName, army, units, unitCount }: Subject,
): FeedEvent {
  const title = row.type === 'challenge' ? runById(row.refId)?.challenge.title : army?.name;
  const names = title ? [title] : [...new Set(units.map(unitName))];
  return { ...row, at: row.at.toISOString(), displayName, names, unnamed: unitCount - units.length };
}

async function readTotals(db: Database, scope: SQL | undefined): Promise<FeedPage['totals']> {
  const rows = await db
    .select({ type: feedEvents.type, events: count(), amount: sum(feedEvents.amount).mapWith(Number) })
    .from(feedEvents)
    .where(scope)
    .groupBy(feedEvents.type);
  const totals = { finish: 0, army: 0, challenge: 0 };
  for (const { type, events, amount } of rows) totals[type] = type === 'finish' ? amount : events;
  return totals;
}

export async function readFeed(
  db: Database,
  userId: string,
  month: string,
  before?: string,
): Promise<FeedPage> {
  const scope = inMonthOf(userId, month);
  const [totals, found] = await Promise.all([
    readTotals(db, scope),
    db
      .select()
      .from(feedEvents)
      .where(and(scope, olderThan(feedEvents, before)))
      .orderBy(...newestFirst(feedEvents))
      .limit(PAGE_SIZE + 1),
  ]);
  const { rows, next } = pageOf(found, PAGE_SIZE);
  const subjects = await selectSubjects(
    db.$client,
    rows.map(({ id }) => id),
  );
  // An event that was retracted between the two reads has no subject.
  const events = rows.flatMap((row) =>
    subjects.filter(({ id }) => id === row.id).map((subject) => describe(row, subject)),
  );
  return { events, totals, next };
}

import { finishedByDay } from '@/lib/collection/by-day';

import type { RecordsWrite } from '../context';
import { statement } from '../db/statement';
import { bothSides, changesOf } from '../sync/record-changes';
import type { Outcome } from './settle';

const deleteFinishes = statement<[userId: string, unitIds: string[]]>(
  'delete finishes',
  'delete from finishes where user_id = $1 and unit_id = any($2)',
);

const insertFinishes = statement<[userId: string, unitIds: string[], days: string[], models: number[]]>(
  'write finishes',
  'insert into finishes (user_id, unit_id, day, models) select $1, * from unnest($2::text[], $3::text[], $4::int[])',
);

const selectDays = statement<[userId: string, days: string[]], { day: string; models: string | null }>(
  'finishes by day',
  `select day, (select sum(models) from finishes where user_id = $1 and day = wanted.day) as models
   from unnest($2::text[]) as wanted (day)`,
);

/** All that a user finishes on one day is one event, however many pushes bring it. */
export async function finishOutcomes(write: RecordsWrite): Promise<Outcome[]> {
  const { connection, userId } = write;
  const changes = changesOf(write, 'ownedUnit', (unit) => {
    const byDay = finishedByDay([unit]);
    return byDay.size > 0 ? byDay : undefined;
  });
  if (changes.length === 0) return [];

  const rows = changes.flatMap(({ id, after = [] }) =>
    [...after].map(([day, models]) => ({ id, day, models })),
  );
  const replaced = changes.filter(({ before }) => before).map(({ id }) => id);
  if (replaced.length > 0) await deleteFinishes(connection, userId, replaced);
  await insertFinishes(
    connection,
    userId,
    rows.map(({ id }) => id),
    rows.map(({ day }) => day),
    rows.map(({ models }) => models),
  );

  const days = new Set(bothSides(changes).flatMap((byDay) => [...byDay.keys()]));
  const totals = await selectDays(connection, userId, [...days]);
  return totals.map(({ day, models }) => ({
    type: 'finish',
    refId: day,
    day: models && day,
    amount: Number(models),
  }));
}

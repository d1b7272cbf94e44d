import { dequal } from 'dequal';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { friendArmySchema, type FriendUnit, friendUnitSchema } from '@contract/api/shown.schema';
import { countModels, NO_MODELS, sumStages } from '@contract/records/unit-progress';
import { type StageCounts, STAGES } from '@contract/vocabulary';

import { unitKey } from '@/lib/armies/stock';

import type { RecordsWrite } from '../context';
import { anyOf } from '../db/any-of';
import { statement } from '../db/statement';
import { storableText } from '../db/storable-text';
import { changesOf, type RecordChange } from '../sync/record-changes';
import { shownArmies, shownUnits } from './tables';

/** The key of a line outside the catalogue. It follows its unit through renames, so any unit may fill it. */
export const ANY_UNIT = '*';

const unitCopySchema = z.compile(friendUnitSchema);

// JSON goes as lines of one text, since escaping it as an array is slow.
const upsertUnits = statement<
  [userId: string, ids: string[], keys: string[], models: number[], units: string]
>(
  'write shown units',
  `insert into shown_units (user_id, id, key, owned_models, unit)
   select $1, id, key, models, unit::json
   from unnest($2::text[], $3::text[], $4::int[], string_to_array($5, chr(10))) as sent (id, key, models, unit)
   on conflict (user_id, id) do update set key = excluded.key, owned_models = excluded.owned_models, unit = excluded.unit`,
);

const selectTotals = statement<[userId: string], { stages: StageCounts }>(
  'shown totals',
  'select stages from shown_totals where user_id = $1',
);

const upsertTotals = statement<[userId: string, stages: StageCounts]>(
  'write shown totals',
  `insert into shown_totals (user_id, stages) values ($1, $2)
   on conflict (user_id) do update set stages = excluded.stages`,
);

async function dropDeleted(
  { tx, userId }: RecordsWrite,
  table: typeof shownUnits | typeof shownArmies,
  changes: RecordChange<unknown>[],
): Promise<void> {
  const ids = changes.filter(({ after }) => !after).map(({ id }) => id);
  if (ids.length > 0) await tx.delete(table).where(and(eq(table.userId, userId), anyOf(table.id, ids)));
}

async function moveTotals(
  { connection, userId }: RecordsWrite,
  changes: RecordChange<FriendUnit>[],
): Promise<void> {
  const lost = sumStages(changes.flatMap(({ before }) => before ?? []));
  const gained = sumStages(changes.flatMap(({ after }) => after ?? []));
  if (dequal(lost, gained)) return;

  const [held] = await selectTotals(connection, userId);
  const stages = held?.stages ?? { ...NO_MODELS };
  for (const stage of STAGES) stages[stage] += gained[stage] - lost[stage];
  await upsertTotals(connection, userId, stages);
}

export async function copyUnits(write: RecordsWrite): Promise<void> {
  const changes = changesOf(write, 'ownedUnit', (unit) => unitCopySchema.parse(unit));
  const units = changes.flatMap(({ after }) => after ?? []);
  await dropDeleted(write, shownUnits, changes);
  await moveTotals(write, changes);
  if (units.length === 0) return;

  await upsertUnits(
    write.connection,
    write.userId,
    units.map(({ id }) => id),
    units.map((unit) => storableText(unitKey(unit))),
    units.map(({ stages }) => countModels(stages)),
    units.map((unit) => JSON.stringify(unit)).join('\n'),
  );
}

export async function copyArmies(write: RecordsWrite): Promise<void> {
  const changes = changesOf(write, 'army', (army) => ({
    userId: write.userId,
    id: army.id,
    keys: [...new Set(army.lines.map(({ catalogUnitId }) => storableText(catalogUnitId ?? ANY_UNIT)))],
    createdAt: army.createdAt,
    army: friendArmySchema.parse(army),
  }));
  const rows = changes.flatMap(({ after }) => after ?? []);
  await dropDeleted(write, shownArmies, changes);
  if (rows.length === 0) return;

  await write.tx
    .insert(shownArmies)
    .values(rows)
    .onConflictDoUpdate({
      target: [shownArmies.userId, shownArmies.id],
      set: { keys: sql`excluded.keys`, army: sql`excluded.army` },
    });
}

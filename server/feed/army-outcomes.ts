import { millisecondsInHour } from 'date-fns/constants';
import { and, arrayOverlaps, eq, max, or } from 'drizzle-orm';

import { musterOf } from '@/lib/armies/muster';
import { unitKey } from '@/lib/armies/stock';

import type { RecordsWrite } from '../context';
import { anyOf } from '../db/any-of';
import { storableText } from '../db/storable-text';
import { ANY_UNIT } from '../shown/copy';
import { readUnitsFor } from '../shown/read-shown';
import { shownArmies } from '../shown/tables';
import { bothSides, changesOf } from '../sync/record-changes';
import type { Outcome } from './settle';
import { finishes } from './tables';

/** This long after a day starts in UTC, it is over in every time zone. */
const DAY_IS_OVER_MS = 36 * millisecondsInHour;

async function lastFinishes(
  { tx, userId }: RecordsWrite,
  unitIds: string[],
): Promise<Map<string, string | null>> {
  if (unitIds.length === 0) return new Map();
  const rows = await tx
    .select({ unitId: finishes.unitId, day: max(finishes.day) })
    .from(finishes)
    .where(and(eq(finishes.userId, userId), anyOf(finishes.unitId, unitIds)))
    .groupBy(finishes.unitId);
  return new Map(rows.map(({ unitId, day }) => [unitId, day]));
}

/** An army is completed by its last dated finish. A list written after that earns nothing. */
async function judge(write: RecordsWrite, armies: (typeof shownArmies.$inferSelect)[]): Promise<Outcome[]> {
  if (armies.length === 0) return [];
  const units = await readUnitsFor(
    write.tx,
    write.userId,
    armies.flatMap(({ army }) => army.lines),
  );
  const musters = armies.map(({ id, createdAt, army }) => {
    const { models, stages, used } = musterOf(army.lines, units);
    return { id, createdAt, models, completedBy: stages.finished === models ? [...used.keys()] : [] };
  });
  const finishedOn = await lastFinishes(
    write,
    musters.flatMap(({ completedBy }) => completedBy),
  );

  return musters.map(({ id, createdAt, models, completedBy }) => {
    const day = completedBy
      .flatMap((unitId) => finishedOn.get(unitId) ?? [])
      .sort()
      .at(-1);
    const isEarned = day && Date.parse(createdAt) < Date.parse(day) + DAY_IS_OVER_MS;
    return { type: 'army', refId: id, day: isEarned ? day : null, amount: models };
  });
}

/** Looks again at the armies whose lines changed, and those that a changed finish could fill. */
export async function armyOutcomes(write: RecordsWrite): Promise<Outcome[]> {
  const lists = changesOf(write, 'army', ({ lines }) => ({ lines }));
  const units = changesOf(write, 'ownedUnit', (unit) =>
    unit.stages.finished > 0 ? { key: storableText(unitKey(unit)), finishes: unit.finishes } : undefined,
  );
  if (lists.length + units.length === 0) return [];

  const keys = bothSides(units).map(({ key }) => key);
  const isTouched = or(
    anyOf(
      shownArmies.id,
      lists.map(({ id }) => id),
    ),
    keys.length > 0 ? arrayOverlaps(shownArmies.keys, [ANY_UNIT, ...keys]) : undefined,
  );
  const armies = await write.tx
    .select()
    .from(shownArmies)
    .where(and(eq(shownArmies.userId, write.userId), isTouched));
  const deleted = lists
    .filter(({ after }) => !after)
    .map(({ id }): Outcome => ({ type: 'army', refId: id, day: null, amount: 0 }));
  return [...deleted, ...(await judge(write, armies))];
}

import { and, eq, type SQL } from 'drizzle-orm';

import type { FriendArmy, FriendUnit } from '@contract/api/shown.schema';

import { unitKey } from '@/lib/armies/stock';

import { anyOf } from '../db/any-of';
import type { Queries } from '../db/database';
import { ApiError } from '../http/api-error';
import { shownArmies, shownUnits } from './tables';

export async function readShownUnits(db: Queries, userId: string, only?: SQL): Promise<FriendUnit[]> {
  const rows = await db
    .select({ unit: shownUnits.unit })
    .from(shownUnits)
    .where(and(eq(shownUnits.userId, userId), only));
  return rows.map(({ unit }) => unit);
}

async function readShownArmies(db: Queries, userId: string, only?: SQL): Promise<FriendArmy[]> {
  const rows = await db
    .select({ army: shownArmies.army })
    .from(shownArmies)
    .where(and(eq(shownArmies.userId, userId), only));
  return rows.map(({ army }) => army);
}

export async function requireArmy(db: Queries, userId: string, id: string): Promise<FriendArmy> {
  const [army] = await readShownArmies(db, userId, eq(shownArmies.id, id));
  if (!army) throw new ApiError('not-found', 'This army has been deleted, or has not synced yet.');
  return army;
}

/** Every unit of a user's that could fill one of these lines. */
export async function readUnitsFor(
  db: Queries,
  userId: string,
  lines: FriendArmy['lines'],
): Promise<FriendUnit[]> {
  const ownIds = lines.flatMap(({ catalogUnitId, ownedUnitId }) => (!catalogUnitId && ownedUnitId) || []);
  const own = ownIds.length > 0 ? await readShownUnits(db, userId, anyOf(shownUnits.id, ownIds)) : [];
  return readShownUnits(db, userId, anyOf(shownUnits.key, [...lines, ...own].map(unitKey)));
}

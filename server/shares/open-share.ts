import { and, eq, or } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { SharedArmy } from '@contract/api/shares.schema';
import type { FriendArmy, FriendUnit } from '@contract/api/shown.schema';
import { countModels, fitProgress } from '@contract/records/unit-progress';

import { musterOf } from '@/lib/armies/muster';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import type { Database } from '../db/database';
import { findInCircle, inCircleOf, notBlocked } from '../friends/circle';
import { tryCode } from '../friends/guesses';
import { ApiError } from '../http/api-error';
import { readUnitsFor, requireArmy } from '../shown/read-shown';
import { armyShares } from './tables';

/** Cuts units down to the models in the list, so that a share says nothing of the rest of a collection. */
function fieldedOnly({ lines }: FriendArmy, units: FriendUnit[]): FriendUnit[] {
  const { used } = musterOf(lines, units);
  return units.flatMap((unit) => {
    const stages = used.get(unit.id);
    if (!stages) return [];
    const models = countModels(stages);
    const { status } = fitProgress({ status: unit.status, stages, finishes: [] }, models);
    return { ...unit, quantity: 1, models, status, stages };
  });
}

/** A code that the caller may not open is like one that does not exist. */
export async function openShare(db: Database, request: FastifyRequest, code: string): Promise<SharedArmy> {
  const viewerId = request.viewer?.userId;
  const isPublic = eq(armyShares.public, true);
  const mayOpen = viewerId
    ? and(or(isPublic, inCircleOf(viewerId, users.id)), notBlocked(viewerId, users.id))
    : isPublic;
  const share = await tryCode(db, request, () =>
    db
      .select({ owner: PERSON, armyId: armyShares.armyId })
      .from(armyShares)
      .innerJoin(users, eq(users.id, armyShares.userId))
      .where(and(eq(armyShares.shareCode, code), mayOpen)),
  );
  if (!share)
    throw new ApiError(
      'not-found',
      'This code is wrong, has been revoked, or is only for its owner’s friends.',
    );

  const { owner } = share;
  const army = await requireArmy(db, owner.id, share.armyId);
  const isFriend = viewerId && viewerId !== owner.id && (await findInCircle(db, viewerId, owner.id));
  return {
    ownerName: owner.displayName,
    friendId: isFriend ? owner.id : null,
    army,
    units: fieldedOnly(army, await readUnitsFor(db, owner.id, army.lines)),
  };
}

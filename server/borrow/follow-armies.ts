import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { isDeleted } from '@contract/envelope';

import type { RecordsWrite } from '../context';
import { anyOf } from '../db/any-of';
import { storableText } from '../db/storable-text';
import { inCircleOf } from '../friends/circle';
import { changesOf, idsLeft } from '../sync/record-changes';
import { involves, type Loan } from './loans';
import { borrowRequests as loans } from './tables';

function loansOf(userId: string, armyIds: string[]): SQL | undefined {
  return and(involves(userId), eq(loans.lenderId, userId), anyOf(loans.armyId, armyIds));
}

async function withdrawDeleted(write: RecordsWrite): Promise<Loan[]> {
  const armyIds = idsLeft(write, 'army', isDeleted);
  if (armyIds.length === 0) return [];
  return write.tx
    .delete(loans)
    .where(and(loansOf(write.userId, armyIds), eq(loans.status, 'pending')))
    .returning();
}

/** A former friend keeps the name that they knew. */
async function followNames(write: RecordsWrite): Promise<Loan[]> {
  const { tx, userId } = write;
  const isBetweenFriends = and(inCircleOf(userId, loans.fromId), inCircleOf(userId, loans.toId));
  const renamed: Loan[][] = [];
  for (const { id, before, after } of changesOf(write, 'army', ({ name }) => name)) {
    if (!before || !after) continue;
    renamed.push(
      await tx
        .update(loans)
        .set({ armyName: storableText(after) })
        .where(and(loansOf(userId, [id]), isNull(loans.endedAt), isBetweenFriends))
        .returning(),
    );
  }
  return renamed.flat();
}

/** Deleting an army withdraws the requests that wait for it, and open ones take its new name. Gives those changed. */
export async function followArmies(write: RecordsWrite): Promise<Loan[]> {
  return [...(await withdrawDeleted(write)), ...(await followNames(write))];
}

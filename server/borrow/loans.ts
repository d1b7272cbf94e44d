import { and, eq, isNull, or, type SQL } from 'drizzle-orm';

import type { BorrowAnswer, BorrowProposal, BorrowRequest } from '@contract/api/borrow.schema';
import type { Person } from '@contract/api/shown.schema';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { storableText } from '../db/storable-text';
import { transact } from '../db/transact';
import { findInCircle, isPair, lockPair, type Member, notAFriend } from '../friends/circle';
import { ApiError } from '../http/api-error';
import { requireFeature } from '../http/require-feature';
import { requireArmy } from '../shown/read-shown';
import { borrowRequests as loans } from './tables';

export type Loan = typeof loans.$inferSelect;
type LentArmy = Pick<Loan, 'lenderId' | 'armyId'>;

export function involves(userId: string): SQL | undefined {
  return or(eq(loans.fromId, userId), eq(loans.toId, userId));
}

export function present(
  { createdAt, lentAt, endedAt, ...loan }: Loan,
  { id, displayName }: Person,
): BorrowRequest {
  return {
    ...loan,
    friend: { id, displayName },
    createdAt: createdAt.toISOString(),
    lentAt: lentAt?.toISOString() ?? null,
    endedAt: endedAt?.toISOString() ?? null,
  };
}

function isFor({ lenderId, armyId }: LentArmy): SQL | undefined {
  return and(eq(loans.lenderId, lenderId), eq(loans.armyId, armyId));
}

async function requireAtHome(tx: Transaction, army: LentArmy): Promise<void> {
  if (await tx.$count(loans, and(isFor(army), eq(loans.status, 'accepted')))) {
    throw new ApiError('conflict', 'This army is out on loan. It can be lent again once it is returned.');
  }
}

export function propose(
  context: Context,
  fromId: string,
  { armyId, toId, offer }: BorrowProposal,
): Promise<BorrowRequest> {
  return transact(context, async (work) => {
    const { tx } = work;
    const [user, friend] = await lockPair(work, fromId, toId);
    if (!(await findInCircle(tx, fromId, toId))) throw notAFriend();
    if (offer) requireFeature(user, 'lending');

    const army = { lenderId: offer ? fromId : toId, armyId };
    const { name } = await requireArmy(tx, army.lenderId, armyId);
    await requireAtHome(tx, army);
    if (
      await tx.$count(
        loans,
        and(isFor(army), isNull(loans.endedAt), isPair([loans.fromId, loans.toId], fromId, toId)),
      )
    ) {
      throw new ApiError(
        'conflict',
        `You and ${friend.displayName} already have a request open for this army.`,
      );
    }

    const [loan] = await tx
      .insert(loans)
      .values({ ...army, armyName: storableText(name), fromId, toId })
      .returning();
    work.afterCommit(() => context.live.send({ userIds: [fromId, toId] }, 'borrow:new', { id: loan.id }));
    return present(loan, friend);
  });
}

/** Runs a step on one of the user's requests with both sides locked, then tells them both. */
function changeLoan<R>(
  context: Context,
  userId: string,
  id: string,
  step: (tx: Transaction, loan: Loan, user: Member, friend: Member) => Promise<R>,
): Promise<R> {
  return transact(context, async (work) => {
    async function read(): Promise<Loan> {
      const [loan] = await work.tx
        .select()
        .from(loans)
        .where(and(eq(loans.id, id), involves(userId)));
      if (!loan) throw new ApiError('not-found', 'This request has been withdrawn.');
      return loan;
    }

    const { fromId, toId } = await read();
    const pair = await lockPair(work, userId, fromId === userId ? toId : fromId);
    work.afterCommit(() => context.live.send({ userIds: [fromId, toId] }, 'borrow:update', { id }));
    // It may have changed while the locks were awaited.
    return step(work.tx, await read(), ...pair);
  });
}

function requireStatus(loan: Loan, expected: Loan['status']): void {
  if (loan.status === expected) return;
  const standing =
    loan.status === 'pending' ? 'has not been accepted yet' : `has already been ${loan.status}`;
  throw new ApiError('conflict', `This loan ${standing}.`);
}

/** Only the one who was asked accepts or declines. Either side marks an army returned. It is safe to repeat. */
export function answer(
  context: Context,
  userId: string,
  id: string,
  status: BorrowAnswer,
): Promise<BorrowRequest> {
  return changeLoan(context, userId, id, async (tx, loan, user, friend) => {
    if (status !== 'returned' && loan.toId !== userId) {
      throw new ApiError('forbidden', `Only ${friend.displayName} can answer this request.`);
    }
    if (loan.status === status) return present(loan, friend);
    requireStatus(loan, status === 'returned' ? 'accepted' : 'pending');
    if (status === 'accepted') {
      if (loan.lenderId === userId) requireFeature(user, 'lending');
      await requireAtHome(tx, loan);
    }

    const stamp = status === 'accepted' ? { lentAt: new Date() } : { endedAt: new Date() };
    const [changed] = await tx
      .update(loans)
      .set({ status, ...stamp })
      .where(eq(loans.id, id))
      .returning();
    return present(changed, friend);
  });
}

export function withdraw(context: Context, userId: string, id: string): Promise<void> {
  return changeLoan(context, userId, id, async (tx, loan, _user, friend) => {
    if (loan.fromId !== userId)
      throw new ApiError('forbidden', `Only ${friend.displayName} can withdraw this request.`);
    requireStatus(loan, 'pending');
    await tx.delete(loans).where(eq(loans.id, id));
  });
}

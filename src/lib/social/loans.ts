import type { BorrowRequest } from '@contract/api/borrow.schema';

import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { daysBetween } from '@/lib/dates/wall-clock';
import { counted, joinFacts } from '@/lib/text/counted';

export const LOAN_PLACES = ['to-answer', 'lent', 'borrowed', 'waiting', 'past'] as const;
export type LoanPlace = (typeof LOAN_PLACES)[number];

/** The army is the user's own. */
export function isLending({ lenderId, friend }: BorrowRequest): boolean {
  return lenderId !== friend.id;
}

export function loanPlace(loan: BorrowRequest): LoanPlace {
  if (loan.status === 'pending') return loan.fromId === loan.friend.id ? 'to-answer' : 'waiting';
  if (loan.status === 'accepted') return isLending(loan) ? 'lent' : 'borrowed';
  return 'past';
}

/** The requests for one army that are waiting or accepted. */
export function openLoansOf(
  loans: readonly BorrowRequest[],
  lenderId: string | undefined,
  armyId: string,
): BorrowRequest[] {
  return loans.filter((loan) => loan.lenderId === lenderId && loan.armyId === armyId && !loan.endedAt);
}

export function describeLoan(loan: BorrowRequest): string {
  const name = loan.friend.displayName;
  const lending = isLending(loan);
  if (loan.lentAt) return lending ? `Lent to ${name}` : `Borrowed from ${name}`;
  if (loan.fromId === loan.friend.id)
    return lending ? `${name} asked to borrow it` : `${name} offered to lend it`;
  return lending ? `You offered it to ${name}` : `You asked ${name} for it`;
}

export function describeLoanDates(loan: BorrowRequest, today: string, timeZone: string | null): string {
  const day = dayOf(loan.endedAt ?? loan.lentAt ?? loan.createdAt, timeZone);
  const days = daysBetween(day, today);
  const when = days > 0 ? dayLabel(day) : 'today';
  if (loan.status === 'accepted') return joinFacts(`Out since ${when}`, days > 0 && counted(days, 'day'));
  return `${{ pending: 'Sent', declined: 'Declined', returned: 'Returned' }[loan.status]} ${when}`;
}

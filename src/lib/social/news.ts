import type { BorrowRequest } from '@contract/api/borrow.schema';
import type { FeedEvent } from '@contract/api/feed.schema';
import type { Circle } from '@contract/api/friends.schema';

import { daysBetween } from '@/lib/dates/wall-clock';

import { headlineOf } from './feed-words';
import { isLending } from './loans';

// News is what differs between two answers of the server, so a poll finds all that the socket would have said.

function byId<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

export function circleNews(before: Circle, after: Circle): string[] {
  const [asked, asking] = [byId(before.outgoing), byId(before.incoming)];
  return [
    ...after.incoming
      .filter(({ id }) => !asking.has(id))
      .map(({ displayName }) => `${displayName} wants to be friends`),
    ...after.friends
      .filter(({ id }) => asked.has(id))
      .map(({ displayName }) => `${displayName} accepted your friend request`),
  ];
}

function loanUpdate(loan: BorrowRequest): string[] {
  const { armyName, status, friend, fromId } = loan;
  if (status === 'returned') return [`${armyName} was marked returned`];
  const isTheirs = fromId === friend.id;
  if (isTheirs && status === 'pending') {
    return [`${friend.displayName} ${isLending(loan) ? 'asks to borrow' : 'offers to lend you'} ${armyName}`];
  }
  return !isTheirs && status !== 'pending' ? [`${friend.displayName} ${status} the loan of ${armyName}`] : [];
}

export function loanNews(before: readonly BorrowRequest[], after: readonly BorrowRequest[]): string[] {
  const known = byId(before);
  return after.filter(({ id, status }) => known.get(id)?.status !== status).flatMap(loanUpdate);
}

/** Leaves out the user's own events, and older ones that have only now synced. */
export function feedNews(
  before: readonly FeedEvent[],
  after: readonly FeedEvent[],
  userId: string,
  today: string,
): string[] {
  const known = byId(before);
  return after
    .filter((event) => event.userId !== userId && daysBetween(event.day, today) <= 1)
    .filter(({ id, amount }) => amount > (known.get(id)?.amount ?? 0))
    .map((event) => headlineOf(event, userId));
}

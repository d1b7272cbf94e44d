import { subYears } from 'date-fns/subYears';
import { desc, eq, lt, sql } from 'drizzle-orm';

import {
  borrowAnswerSchema,
  borrowProposalSchema,
  type BorrowRequest,
  borrowRequestSchema,
} from '@contract/api/borrow.schema';
import { uuidParamsSchema } from '@contract/api/params.schema';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import type { Resource } from '../context';
import type { Queries } from '../db/database';
import { viewerOf } from '../http/access';
import { NO_CONTENT } from '../http/no-content';
import { followArmies } from './follow-armies';
import { answer, involves, present, propose, withdraw } from './loans';
import { borrowRequests as loans } from './tables';

async function readLoans(db: Queries, userId: string): Promise<BorrowRequest[]> {
  const rows = await db
    .select({ loan: loans, friend: PERSON })
    .from(loans)
    .innerJoin(
      users,
      eq(users.id, sql`case when ${loans.fromId} = ${userId} then ${loans.toId} else ${loans.fromId} end`),
    )
    .where(involves(userId))
    .orderBy(desc(sql`coalesce(${loans.endedAt}, ${loans.lentAt}, ${loans.createdAt})`));
  return rows.map(({ loan, friend }) => present(loan, friend));
}

export const borrow: Resource = {
  routes(app, context) {
    app.get(
      '/borrow',
      {
        schema: {
          summary: "The user's requests and loans, last changed first",
          response: { 200: borrowRequestSchema.array() },
        },
      },
      (request) => readLoans(context.db, viewerOf(request).userId),
    );

    app.post(
      '/borrow',
      {
        schema: {
          summary: "Ask for a friend's army, or offer one",
          body: borrowProposalSchema,
          response: { 200: borrowRequestSchema },
        },
      },
      (request) => propose(context, viewerOf(request).userId, request.body),
    );

    app.patch(
      '/borrow/:id',
      {
        schema: {
          summary: 'Accept or decline a request, or mark the army returned',
          params: uuidParamsSchema,
          body: borrowAnswerSchema,
          response: { 200: borrowRequestSchema },
        },
      },
      (request) => answer(context, viewerOf(request).userId, request.params.id, request.body.status),
    );

    app.delete(
      '/borrow/:id',
      {
        schema: {
          summary: 'Withdraw a request that has no answer yet',
          params: uuidParamsSchema,
          response: NO_CONTENT,
        },
      },
      async (request, reply) => {
        await withdraw(context, viewerOf(request).userId, request.params.id);
        return reply.status(204).send(null);
      },
    );
  },

  async onRecordsWritten(write, { live }) {
    for (const { id, fromId, toId } of await followArmies(write)) {
      write.afterCommit(() => live.send({ userIds: [fromId, toId] }, 'borrow:update', { id }));
    }
  },

  /** A loan can outlast its friendship, so the other side is told here too. */
  async onAccountDelete({ tx, userId, afterCommit }, { live }) {
    const userIds = (await readLoans(tx, userId)).map(({ friend }) => friend.id);
    afterCommit(() => live.send({ userIds }, 'social:changed'));
  },

  async housekeep({ db }) {
    await db.delete(loans).where(lt(loans.endedAt, subYears(Date.now(), 1)));
  },
};

import { and, eq, notExists, or } from 'drizzle-orm';

import { userSchema } from '@contract/api/account.schema';
import { FRIEND_CODE_LENGTH } from '@contract/api/codes';
import { circleSchema, friendRequestSchema, friendshipSchema } from '@contract/api/friends.schema';
import { uuidParamsSchema } from '@contract/api/params.schema';

import { users } from '../account/tables';
import { readUser } from '../account/users';
import type { Resource } from '../context';
import type { Database } from '../db/database';
import { viewerOf } from '../http/access';
import { ApiError } from '../http/api-error';
import { NO_CONTENT } from '../http/no-content';
import { randomCode } from '../secrets';
import { accept, ask, between, block, part, unblock } from './friendships';
import { tryCode } from './guesses';
import { readCircle } from './read-circle';
import { blocks, friendships } from './tables';

const PARTINGS = [
  {
    method: 'DELETE',
    url: '/friends/:id',
    step: part,
    summary: 'Remove a friend, or decline or withdraw a request',
  },
  { method: 'PUT', url: '/blocks/:id', step: block, summary: 'Block someone, which ends any friendship' },
  { method: 'DELETE', url: '/blocks/:id', step: unblock, summary: 'Unblock someone' },
];

/** To someone they have blocked, a user's code is like any unknown one. */
function holdersOf(db: Database, code: string, askerId: string): Promise<{ id: string }[]> {
  const blocking = db
    .select()
    .from(blocks)
    .where(and(eq(blocks.userId, users.id), eq(blocks.blockedId, askerId)));
  return db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.friendCode, code), notExists(blocking)));
}

async function unusedCode(db: Database): Promise<string> {
  const code = randomCode(FRIEND_CODE_LENGTH);
  return (await db.$count(users, eq(users.friendCode, code))) ? unusedCode(db) : code;
}

export const friends: Resource = {
  routes(app, context) {
    const { db, live } = context;

    app.get(
      '/friends',
      { schema: { summary: 'Friends, requests and blocked people', response: { 200: circleSchema } } },
      (request) => readCircle(db, viewerOf(request).userId),
    );

    app.post(
      '/friends',
      {
        schema: {
          summary: "Ask a code's holder to be friends",
          body: friendRequestSchema,
          response: { 200: friendshipSchema },
        },
      },
      async (request) => {
        const { userId } = viewerOf(request);
        const holder = await tryCode(db, request, () => holdersOf(db, request.body.code, userId));
        if (!holder)
          throw new ApiError('not-found', 'Nobody has this code. Check it, or ask for their current one.');
        if (holder.id === userId)
          throw new ApiError('bad-request', 'That is your own code. Enter a friend’s.');
        return between(context, userId, holder.id, ask);
      },
    );

    app.post(
      '/friends/:id/accept',
      {
        schema: {
          summary: 'Accept a friend request',
          params: uuidParamsSchema,
          response: { 200: friendshipSchema },
        },
      },
      (request) => between(context, viewerOf(request).userId, request.params.id, accept),
    );

    for (const { method, url, step, summary } of PARTINGS) {
      app.route({
        method,
        url,
        schema: { summary, params: uuidParamsSchema, response: NO_CONTENT },
        async handler(request, reply) {
          await between(context, viewerOf(request).userId, request.params.id, step);
          return reply.status(204).send(null);
        },
      });
    }

    app.post(
      '/friends/code',
      { schema: { summary: 'Replace the friend code', response: { 200: userSchema } } },
      async (request) => {
        const { userId } = viewerOf(request);
        await db
          .update(users)
          .set({ friendCode: await unusedCode(db) })
          .where(eq(users.id, userId));
        live.send({ userIds: [userId] }, 'user:changed');
        return readUser(db, userId);
      },
    );
  },

  async onAccountDelete({ tx, userId, afterCommit }, { live }) {
    const links = await tx
      .select()
      .from(friendships)
      .where(or(eq(friendships.aId, userId), eq(friendships.bId, userId)));
    const userIds = links.map(({ aId, bId }) => (aId === userId ? bId : aId));
    afterCommit(() => live.send({ userIds }, 'social:changed'));
  },
};

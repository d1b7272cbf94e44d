import { eq } from 'drizzle-orm';

import { accountPatchSchema, userSchema } from '@contract/api/account.schema';

import { keepTokensOfDeleted } from '../auth/sessions';
import type { Context, Resource } from '../context';
import { transact } from '../db/transact';
import { viewerOf } from '../http/access';
import { NO_CONTENT } from '../http/no-content';
import { users } from './tables';
import { lockUser, readUser } from './users';

function deleteAccount(context: Context, userId: string): Promise<void> {
  return transact(context, async (work) => {
    await lockUser(work, userId);
    const [{ authProvider, refreshToken }] = await work.tx.select().from(users).where(eq(users.id, userId));
    work.afterCommit(() => context.live.endAccount(userId));
    for (const resource of context.resources) await resource.onAccountDelete?.({ ...work, userId }, context);
    await keepTokensOfDeleted(work.tx, userId);
    await work.tx.delete(users).where(eq(users.id, userId));
    if (refreshToken) work.afterCommit(() => context.providers[authProvider]?.revoke?.(refreshToken));
  });
}

export const account: Resource = {
  routes(app, context) {
    const { db, live } = context;

    app.get(
      '/account',
      { schema: { summary: 'The signed-in user', response: { 200: userSchema } } },
      (request) => readUser(db, viewerOf(request).userId),
    );

    app.patch(
      '/account',
      {
        schema: {
          summary: 'Change the display name',
          body: accountPatchSchema,
          response: { 200: userSchema },
        },
      },
      async (request) => {
        const { userId } = viewerOf(request);
        await db.update(users).set({ displayName: request.body.displayName }).where(eq(users.id, userId));
        live.send({ userIds: [userId] }, 'user:changed');
        return readUser(db, userId);
      },
    );

    app.delete(
      '/account',
      { schema: { summary: 'Delete the account, with every record and photo', response: NO_CONTENT } },
      async (request, reply) => {
        await deleteAccount(context, viewerOf(request).userId);
        return reply.status(204).send(null);
      },
    );
  },
};

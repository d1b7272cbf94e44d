import { and, eq, isNull, ne } from 'drizzle-orm';

import { uuidParamsSchema } from '@contract/api/params.schema';
import { type ReportReason, reportSchema } from '@contract/api/showcase.schema';

import type { Viewer } from '../auth/sessions';
import type { Api, Context } from '../context';
import type { Database } from '../db/database';
import { viewerOf } from '../http/access';
import { ApiError } from '../http/api-error';
import { NO_CONTENT } from '../http/no-content';
import { showcaseFlags as flags, showcasePosts as posts } from './tables';
import { visibleTo } from './wall';

/** A user's first report of a post stands. */
async function flag(
  db: Database,
  viewer: Viewer,
  postId: string,
  reason: ReportReason | null,
): Promise<void> {
  const { userId } = viewer;
  if (!(await db.$count(posts, and(eq(posts.id, postId), ne(posts.userId, userId), visibleTo(viewer))))) {
    throw new ApiError('not-found', 'This post is no longer shown.');
  }
  await db
    .insert(flags)
    .values({ userId, postId, reason })
    .onConflictDoUpdate({
      target: [flags.userId, flags.postId],
      set: { reason },
      setWhere: isNull(flags.reason),
    });
}

export function flagRoutes(app: Api, { db }: Context): void {
  app.put(
    '/showcase/:id/hidden',
    {
      schema: {
        summary: "Hide someone else's post from the user",
        params: uuidParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await flag(db, viewerOf(request), request.params.id, null);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/showcase/:id/hidden',
    {
      schema: {
        summary: 'Show a hidden post again, unless the user reported it',
        params: uuidParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { userId } = viewerOf(request);
      await db
        .delete(flags)
        .where(and(eq(flags.userId, userId), eq(flags.postId, request.params.id), isNull(flags.reason)));
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/showcase/:id/report',
    {
      schema: {
        summary: 'Report a post to the operator, and hide it',
        params: uuidParamsSchema,
        body: reportSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await flag(db, viewerOf(request), request.params.id, request.body.reason);
      return reply.status(204).send(null);
    },
  );
}

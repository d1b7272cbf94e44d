import { and, eq, not, notExists, type SQL } from 'drizzle-orm';

import { recordParamsSchema } from '@contract/api/params.schema';
import {
  type OwnPost,
  ownPostSchema,
  type PostChoice,
  postChoiceSchema,
} from '@contract/api/showcase.schema';
import { isTombstone } from '@contract/envelope';

import { lockUser } from '../account/users';
import type { Api, Context, RecordsWrite } from '../context';
import { anyOf } from '../db/any-of';
import type { Queries } from '../db/database';
import { storableText } from '../db/storable-text';
import { transact } from '../db/transact';
import { viewerOf } from '../http/access';
import { ApiError } from '../http/api-error';
import { NO_CONTENT } from '../http/no-content';
import { requireFeature } from '../http/require-feature';
import { readShownUnits } from '../shown/read-shown';
import { shownUnits } from '../shown/tables';
import { changesOf, idsLeft } from '../sync/record-changes';
import { showcasePhotos as photos, showcasePosts as posts } from './tables';
import { PHOTOS_OF_POST } from './wall';

const NOT_SHOWN: OwnPost = { audience: null, caption: '', removed: false };
const OWN_POST = { audience: posts.audience, caption: posts.caption, removed: posts.removed };

function postsOf(userId: string, unitIds: string[]): SQL | undefined {
  return and(eq(posts.userId, userId), anyOf(posts.unitId, unitIds));
}

async function readOwnPost(db: Queries, userId: string, unitId: string): Promise<OwnPost> {
  const [post] = await db
    .select(OWN_POST)
    .from(posts)
    .where(postsOf(userId, [unitId]));
  return post ?? NOT_SHOWN;
}

async function takeDown(db: Queries, userId: string, unitIds: string[], only?: SQL): Promise<void> {
  if (unitIds.length === 0) return;
  await db
    .update(posts)
    .set({ audience: null })
    .where(and(postsOf(userId, unitIds), only));
}

function show(
  context: Context,
  userId: string,
  unitId: string,
  { audience, caption }: PostChoice,
): Promise<OwnPost> {
  return transact(context, async (work) => {
    const { tx } = work;
    const tier = await lockUser(work, userId);
    const shownTo = (await readOwnPost(tx, userId, unitId)).audience;
    // After a downgrade, a post can still be reworded or shown to fewer people.
    if (shownTo !== audience && shownTo !== 'community') requireFeature({ tier }, 'showcases');

    const [unit] = await readShownUnits(tx, userId, eq(shownUnits.id, unitId));
    if (!unit) throw new ApiError('not-found', 'This unit has been deleted, or has not synced yet.');
    if (unit.status !== 'finished')
      throw new ApiError('conflict', 'Only a finished unit can go in the showcase.');
    if (!(await tx.$count(photos, and(eq(photos.userId, userId), eq(photos.unitId, unitId))))) {
      throw new ApiError('conflict', 'Add a showcase photo to this unit first.');
    }

    const choice = { audience, caption: storableText(caption.trim()) };
    const [post] = await tx
      .insert(posts)
      .values({ userId, unitId, at: new Date(), ...choice })
      .onConflictDoUpdate({ target: [posts.userId, posts.unitId], set: choice, setWhere: not(posts.removed) })
      .returning(OWN_POST);
    if (!post)
      throw new ApiError('forbidden', 'This post was removed after a report, and cannot be shown again.');
    return post;
  });
}

export function ownPostRoutes(app: Api, context: Context): void {
  const { db } = context;

  app.get(
    '/units/:id/showcase',
    {
      schema: {
        summary: "Who one of the user's units is shown to",
        params: recordParamsSchema,
        response: { 200: ownPostSchema },
      },
    },
    (request) => readOwnPost(db, viewerOf(request).userId, request.params.id),
  );

  app.put(
    '/units/:id/showcase',
    {
      schema: {
        summary: 'Show a finished unit to friends or the community',
        params: recordParamsSchema,
        body: postChoiceSchema,
        response: { 200: ownPostSchema },
      },
    },
    (request) => show(context, viewerOf(request).userId, request.params.id, request.body),
  );

  app.delete(
    '/units/:id/showcase',
    {
      schema: {
        summary: 'Take a unit out of the showcase',
        params: recordParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await takeDown(db, viewerOf(request).userId, [request.params.id]);
      return reply.status(204).send(null);
    },
  );
}

/** A push takes a post down when its unit is deleted or moved back. It never puts one up. */
export async function followUnits(write: RecordsWrite): Promise<void> {
  const { tx, userId } = write;
  const changes = changesOf(write, 'ownedUnit', ({ status }) => status === 'finished');
  await takeDown(
    tx,
    userId,
    changes.filter(({ before }) => before).map(({ id }) => id),
  );

  const expired = idsLeft(write, 'ownedUnit', isTombstone);
  if (expired.length > 0) await tx.delete(posts).where(postsOf(userId, expired));
}

/** A post comes down with its last photo, so that the next one added is not shown unasked. */
export async function followPhotos(write: RecordsWrite): Promise<void> {
  const { tx, userId } = write;
  const changes = changesOf(write, 'photo', ({ id, parentType, parentId, width, height, takenAt }) =>
    parentType === 'showcase'
      ? { userId, id, unitId: storableText(parentId), width, height, takenAt }
      : undefined,
  );
  if (changes.length === 0) return;

  const ids = changes.map(({ id }) => id);
  const rows = changes.flatMap(({ after }) => after ?? []);
  await tx.delete(photos).where(and(eq(photos.userId, userId), anyOf(photos.id, ids)));
  if (rows.length > 0) await tx.insert(photos).values(rows);

  const thinned = changes.flatMap(({ before }) => before?.unitId ?? []);
  await takeDown(tx, userId, thinned, notExists(tx.select().from(photos).where(PHOTOS_OF_POST)));
}

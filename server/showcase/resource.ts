import { and, eq } from 'drizzle-orm';

import { uuidParamsSchema } from '@contract/api/params.schema';
import { pictureQuerySchema } from '@contract/api/photos.schema';
import {
  postPhotoParamsSchema,
  postsQuerySchema,
  wallPageSchema,
  wallQuerySchema,
} from '@contract/api/showcase.schema';

import type { Resource } from '../context';
import { findInCircle, inCircleOf, notAFriend } from '../friends/circle';
import { viewerOf } from '../http/access';
import { requireFeature } from '../http/require-feature';
import { JPEG_RESPONSE, noSuchPhoto, sendPhoto } from '../photos/send-photo';
import { flagRoutes } from './flags';
import { followPhotos, followUnits, ownPostRoutes } from './own-posts';
import { showcasePhotos as photos, showcasePosts as posts } from './tables';
import { IS_FOR_COMMUNITY, PHOTOS_OF_POST, readWall, visibleTo } from './wall';

export const showcase: Resource = {
  routes(app, context) {
    const { db } = context;
    ownPostRoutes(app, context);
    flagRoutes(app, context);

    app.get(
      '/showcase',
      {
        schema: {
          summary: "Friends' or the community's posts, newest first",
          querystring: wallQuerySchema,
          response: { 200: wallPageSchema },
        },
      },
      (request) => {
        const viewer = requireFeature(viewerOf(request), 'showcases');
        const scope =
          request.query.wall === 'community' ? IS_FOR_COMMUNITY : inCircleOf(viewer.userId, posts.userId);
        return readWall(context, viewer, scope, request.query);
      },
    );

    app.get(
      '/friends/:id/showcase',
      {
        schema: {
          summary: "One friend's posts, or the user's own, on any tier",
          params: uuidParamsSchema,
          querystring: postsQuerySchema,
          response: { 200: wallPageSchema },
        },
      },
      async (request) => {
        const viewer = viewerOf(request);
        if (!(await findInCircle(db, viewer.userId, request.params.id))) throw notAFriend();
        return readWall(context, viewer, eq(posts.userId, request.params.id), request.query);
      },
    );

    app.get(
      '/showcase/:id/photos/:photoId',
      {
        schema: {
          summary: "One of a post's pictures",
          params: postPhotoParamsSchema,
          querystring: pictureQuerySchema,
          response: JPEG_RESPONSE,
        },
      },
      async (request, reply) => {
        const [photo] = await db
          .select({ ownerId: photos.userId, id: photos.id })
          .from(posts)
          .innerJoin(photos, PHOTOS_OF_POST)
          .where(
            and(
              eq(posts.id, request.params.id),
              eq(photos.id, request.params.photoId),
              visibleTo(viewerOf(request)),
            ),
          );
        if (!photo) throw noSuchPhoto();
        return sendPhoto(reply, context, { ...photo, size: request.query.size });
      },
    );
  },

  async onRecordsWritten(write) {
    await followUnits(write);
    await followPhotos(write);
  },
};

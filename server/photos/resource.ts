import multipart from '@fastify/multipart';

import {
  photoIdSchema,
  pictureQuerySchema,
  storedPhotosSchema,
  uploadedPhotoSchema,
} from '@contract/api/photos.schema';
import { isTombstone, recordKey } from '@contract/envelope';
import { PHOTO_KINDS } from '@contract/records/photo';

import type { RecordsWrite, Resource } from '../context';
import { viewerOf } from '../http/access';
import { readRecords } from '../sync/read-records';
import { Album } from './album';
import { JPEG_RESPONSE, sendPhoto } from './send-photo';
import { FORM_LIMITS, receiveForm, storePhoto } from './upload';

/** The photos that a write ends for good: those that expired, and those whose unit, project or session did. */
async function expiredPhotoIds({ tx, userId, changes }: RecordsWrite): Promise<string[]> {
  const tombstones = changes.map(({ after }) => after).filter(isTombstone);
  if (tombstones.length === 0) return [];
  const gone = new Set(tombstones.map(recordKey));
  const orphans = (await readRecords(tx, userId, 'photo')).filter(({ parentType, parentId }) =>
    gone.has(recordKey({ type: PHOTO_KINDS[parentType].parent, id: parentId })),
  );
  return [...tombstones.filter(({ type }) => type === 'photo'), ...orphans].map(({ id }) => id);
}

export const photos: Resource = {
  async routes(app, context) {
    await app.register(multipart, { limits: FORM_LIMITS });

    app.post(
      '/photos',
      {
        schema: {
          summary: 'Upload the picture of a photo whose record has synced',
          description:
            'The body is multipart form data: the field `id`, and one JPEG, PNG or WebP `file` of at most 30 MB and 110 megapixels. It is safe to repeat.',
          response: { 200: uploadedPhotoSchema },
        },
      },
      async (request) => storePhoto(context, viewerOf(request).userId, await receiveForm(request)),
    );

    app.get(
      '/photos',
      {
        schema: {
          summary: 'The photos whose pictures the server holds',
          response: { 200: storedPhotosSchema },
        },
      },
      async (request) => {
        const { userId } = viewerOf(request);
        const records = await readRecords(context.db, userId, 'photo');
        return { ids: await new Album(context, userId).stored(records.map(({ id }) => id)) };
      },
    );

    app.get(
      '/photos/:id',
      {
        schema: {
          summary: "One of the user's own pictures",
          params: photoIdSchema,
          querystring: pictureQuerySchema,
          response: JPEG_RESPONSE,
        },
      },
      (request, reply) =>
        sendPhoto(reply, context, {
          ownerId: viewerOf(request).userId,
          id: request.params.id,
          size: request.query.size,
        }),
    );
  },

  async onRecordsWritten(write, context) {
    const ids = await expiredPhotoIds(write);
    write.afterCommit(() => new Album(context, write.userId).remove(ids));
  },

  // Before the commit: a deletion that fails can be asked for again, but nobody could ask for files that outlived it.
  onAccountDelete: ({ userId }, context) => new Album(context, userId).erase(),
};

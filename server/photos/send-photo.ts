import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { PictureSize } from '@contract/api/photos';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { Album } from './album';

/** The `response` of a route that answers with `sendPhoto`. */
export const JPEG_RESPONSE = {
  200: { description: 'The picture.', content: { 'image/jpeg': { schema: z.unknown() } } },
};

/** Also the answer to someone who may not see a photo, who should not learn that it exists. */
export function noSuchPhoto(): ApiError {
  return new ApiError('not-found', 'This photo is not on the server.');
}

/** The one way that a picture leaves the server. The calling route decides first who may see it. */
export async function sendPhoto(
  reply: FastifyReply,
  context: Context,
  { ownerId, id, size }: { ownerId: string; id: string; size: PictureSize },
): Promise<FastifyReply> {
  const picture = await new Album(context, ownerId).read(id, size);
  if (!picture) throw noSuchPhoto();
  return reply.type('image/jpeg').send(picture);
}

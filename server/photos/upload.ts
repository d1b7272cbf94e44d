import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { fullEdgeOf, photoUrl } from '@contract/api/photos';
import type { UploadedPhoto } from '@contract/api/photos.schema';
import { INPUT_LIMITS } from '@contract/input-limits';
import { idSchema } from '@contract/records/field-schemas';
import { PHOTO_KINDS } from '@contract/records/photo';
import type { Saved } from '@contract/records/table';

import { lockUser } from '../account/users';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { transact } from '../db/transact';
import { ApiError } from '../http/api-error';
import { readRecords } from '../sync/read-records';
import { develop, measure } from './develop';
import { Album } from './album';

export const FORM_LIMITS = { fileSize: INPUT_LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 };

/** Room for the fields, headers and boundaries around the largest photo. */
const LARGEST_FORM = INPUT_LIMITS.photoBytes + 16 * 1024;

const fieldsSchema = z.object({ id: z.object({ value: idSchema }) });

function tooLarge(): ApiError {
  return new ApiError('too-large', `A photo holds at most ${INPUT_LIMITS.photoBytes / 2 ** 20} MB.`);
}

function malformed(cause?: unknown): ApiError {
  return new ApiError('bad-request', 'Send a multipart form with the photo’s id and one file.', { cause });
}

function explain(error: NodeJS.ErrnoException): never {
  // A failed system call, as on a full disk, is the server's fault and worth a retry.
  if (error.syscall) throw error;
  throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : malformed(error);
}

/** Streams the form's file to a temporary one, which goes when the request ends. */
export async function receiveForm(request: FastifyRequest): Promise<{ id: string; file: string }> {
  if (!request.isMultipart()) throw malformed();
  if (Number(request.headers['content-length']) > LARGEST_FORM) throw tooLarge();
  const { files, values } = await request.saveRequestFiles().catch(explain);
  const id = fieldsSchema.safeParse(values).data?.id.value;
  if (!id || files.length === 0) throw malformed();
  return { id, file: files[0].filepath };
}

/** A photo whose record sync has admitted, and so has passed the checks of the tier and its limits. */
async function admittedPhoto(db: Queries, userId: string, id: string): Promise<Saved<'photo'>> {
  const [photo] = await readRecords(db, userId, 'photo', [id]);
  const parents = photo
    ? await readRecords(db, userId, PHOTO_KINDS[photo.parentType].parent, [photo.parentId])
    : [];
  if (parents.length > 0) return photo;
  throw new ApiError('not-found', 'Sync this photo’s record, and the record that it belongs to, first.');
}

/** A picture never changes once it is stored, so a repeated upload only gets the same answer. */
export async function storePhoto(
  context: Context,
  userId: string,
  { id, file }: { id: string; file: string },
): Promise<UploadedPhoto> {
  const { parentType } = await admittedPhoto(context.db, userId, id);
  const album = new Album(context, userId);
  const isWanted = async (): Promise<boolean> => (await album.stored([id])).length === 0;
  if (await isWanted()) {
    const pictures = await develop(file, fullEdgeOf(parentType));
    // The lock keeps files from outliving an account or a photo that was deleted meanwhile.
    await transact(context, async (work) => {
      await lockUser(work, userId);
      await admittedPhoto(work.tx, userId, id);
      if (await isWanted()) await album.write(id, pictures);
      work.afterCommit(() => context.live.send({ userIds: [userId] }, 'photo:stored', { id }));
    });
  }
  return { id, url: photoUrl(id), ...(await measure(album.pathOf(id, 'full'))) };
}

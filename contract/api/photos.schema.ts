import { z } from 'zod';

import { idSchema } from '@contract/records/field-schemas';

import { PICTURE_SIZES } from './photos';

export const photoIdSchema = z.object({ id: idSchema });

export const pictureQuerySchema = z.object({ size: z.enum(PICTURE_SIZES).default('full') });

/** The answer to `POST /photos`. */
export const uploadedPhotoSchema = z.object({
  id: idSchema,
  url: z.string(),
  width: z.int(),
  height: z.int(),
});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

/** The answer to `GET /photos`. */
export const storedPhotosSchema = z.object({ ids: z.array(idSchema) });
export type StoredPhotos = z.infer<typeof storedPhotosSchema>;

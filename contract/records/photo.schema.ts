import { z } from 'zod';

import { PHOTO_PARENTS } from '@contract/vocabulary';

import { idSchema, momentSchema, shortTextSchema } from './field-schemas';

/** The bytes travel separately, and their address follows from the record's id. */
export const photoSchema = z.object({
  parentType: z.enum(PHOTO_PARENTS),
  parentId: idSchema,
  width: z.int().min(1),
  height: z.int().min(1),
  takenAt: momentSchema,
  caption: shortTextSchema,
});
export type PhotoFields = z.infer<typeof photoSchema>;

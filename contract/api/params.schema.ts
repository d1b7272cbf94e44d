import { z } from 'zod';

import { idSchema } from '@contract/records/field-schemas';

/** In the one spelling that compares equal to what the database gives. */
export const uuidSchema = z.uuid().toLowerCase();
export const uuidParamsSchema = z.object({ id: uuidSchema });

/** The id of a synced record. */
export const recordIdSchema = idSchema.regex(/^[^\u0000]*$/);
export const recordParamsSchema = z.object({ id: recordIdSchema });

export const pageQuerySchema = z.object({
  before: z
    .string()
    .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .optional()
    .describe('The `next` of the page before.'),
});

export const nextPageSchema = z.string().nullable().describe('Null on the last page.');

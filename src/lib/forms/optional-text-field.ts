import { z } from 'zod';

import { shortTextSchema } from '@contract/records/field-schemas';

import { tidy } from '@/lib/text/tidy';

/** One line of a form, tidied. Blank is null. */
export const optionalTextField: z.ZodType<string | null, string> = z
  .string()
  .transform((text) => tidy(text) || null)
  .pipe(shortTextSchema.nullable());

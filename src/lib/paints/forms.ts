import { z } from 'zod';

import { colourSchema, idSchema, longTextSchema } from '@contract/records/field-schemas';
import { paintLabelSchema } from '@contract/records/paints.schema';

/** Takes a colour with or without its "#". A blank is no colour. */
export const colourField = z
  .string()
  .trim()
  .transform((text) => (text ? text.toUpperCase().replace(/^#?/, '#') : null))
  .pipe(colourSchema.nullable());

export const paintFormSchema = paintLabelSchema
  .omit({ libraryId: true })
  .extend({ colourHex: colourField, standing: z.enum(['owned', 'wanted']) })
  .transform(({ standing, name, brand, range, ...look }) => ({
    ...look,
    name: name.trim(),
    brand: brand.trim(),
    range: range.trim(),
    owned: standing === 'owned',
  }));

export const stepFormSchema = z
  .object({ paint: paintLabelSchema.extend({ id: idSchema }).nullable(), note: longTextSchema.trim() })
  .refine(({ paint, note }) => paint || note, { path: ['paint'], error: 'Choose a paint, or write a note' });

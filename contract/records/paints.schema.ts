import { z } from 'zod';

import { colourSchema, idSchema, longTextSchema, nameSchema, shortTextSchema } from './field-schemas';
import { PAINT_FINISHES } from './paints';

/** One from the library has the library's id, so that two devices which add it hold one record. */
export const paintSchema = z.object({
  /** The library paint that it came from. */
  libraryId: idSchema.nullable(),
  name: nameSchema,
  brand: shortTextSchema,
  range: shortTextSchema,
  /** Null where an import did not say. */
  colourHex: colourSchema.nullable(),
  /** Null leaves it to the range and the name. */
  finish: z.enum(PAINT_FINISHES).nullable(),
  /** False is wanted. */
  owned: z.boolean(),
});
export type PaintFields = z.infer<typeof paintSchema>;

/** What a paint is, whoever owns it. */
export const paintLabelSchema = paintSchema.omit({ owned: true });
export type PaintLabel = z.infer<typeof paintLabelSchema>;

const recipeStepSchema = z.object({
  id: idSchema,
  /** A paint of the user's or of the library's. */
  paintId: idSchema.nullable(),
  /** That paint as it was when chosen, for when it is not among the user's paints. */
  paint: paintLabelSchema.nullish(),
  note: longTextSchema,
});
export type RecipeStep = z.infer<typeof recipeStepSchema>;

/** Its id is its target's id. */
export const recipeSchema = z.object({
  scope: z.enum(['unit', 'army']),
  targetId: idSchema,
  steps: z.array(recipeStepSchema),
});
export type RecipeFields = z.infer<typeof recipeSchema>;

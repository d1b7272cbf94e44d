import { z } from 'zod';

import { colourSchema, idSchema, longTextSchema, nameSchema, shortTextSchema } from './field-schemas';

export const paintSchema = z.object({
  /** The library paint that it came from. */
  libraryId: idSchema.nullable(),
  name: nameSchema,
  brand: shortTextSchema,
  range: shortTextSchema,
  /** Null where an import did not say. */
  colourHex: colourSchema.nullable(),
  /** False is wanted. */
  owned: z.boolean(),
});
export type PaintFields = z.infer<typeof paintSchema>;

export const recipeStepSchema = z.object({
  id: idSchema,
  paintId: idSchema.nullable(),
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

import { z } from 'zod';

import { INPUT_LIMITS } from '@contract/input-limits';
import { SYSTEMS } from '@contract/vocabulary';

import { idSchema, nameSchema, wholeNumberSchema } from './field-schemas';

export const MOST_POINTS = 99_999;
/** An army is one stored value, and Android refuses one of more than about 2 MB. */
const MOST_LINES = 2_000;

const pointsSchema = wholeNumberSchema(0, MOST_POINTS);

/** One unit that the list needs, owned or not. */
export const armyLineSchema = z.object({
  id: idSchema,
  catalogUnitId: idSchema.nullable(),
  /** The owned unit that the line was made from. */
  ownedUnitId: idSchema.nullable(),
  name: nameSchema,
  models: wholeNumberSchema(1, INPUT_LIMITS.models),
  /** An imported or typed figure; null leaves it to the catalogue. */
  points: pointsSchema.nullable(),
  /** Second system: the line's regiment and place in it. Null is an auxiliary; `renown` is a hired regiment. */
  regiment: z.object({ id: idSchema, place: z.enum(['general', 'leader', 'follower', 'renown']) }).nullable(),
  reinforced: z.boolean(),
});
export type ArmyLine = z.infer<typeof armyLineSchema>;

/** An army's share code and public flag grant access, so they are the server's and are not here. */
export const armySchema = z.object({
  name: nameSchema,
  system: z.enum(SYSTEMS),
  factionId: idSchema.nullable(),
  pointsLimit: pointsSchema.nullable(),
  /** Points that no line carries, such as a paid lore or an entry that an import skipped. */
  extraPoints: pointsSchema,
  /** Second system: some battlepacks and older lists add nothing for auxiliary units. */
  freeAuxiliaries: z.boolean(),
  unitIds: z.array(idSchema),
  lines: z
    .array(armyLineSchema)
    .max(MOST_LINES, `An army holds at most ${MOST_LINES.toLocaleString('en')} units`),
});
export type ArmyFields = z.infer<typeof armySchema>;

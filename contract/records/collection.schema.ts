import { z } from 'zod';

import { INPUT_LIMITS } from '@contract/input-limits';
import { ROLES, STAGES, STATUSES, SYSTEMS, TAGS } from '@contract/vocabulary';

import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  wholeNumberSchema,
} from './field-schemas';

const modelsSchema = wholeNumberSchema(1, INPUT_LIMITS.models);

/** A null date is "long ago", which earns no pace, feed or challenge credit. */
const finishSchema = z.object({ date: daySchema.nullable(), models: modelsSchema });
export type Finish = z.infer<typeof finishSchema>;

export const ownedUnitSchema = z.object({
  /** Null for a unit of the owner's own. */
  catalogUnitId: idSchema.nullable(),
  // Copied from the catalogue, so that lists, exports and the server can read a unit without it.
  name: nameSchema,
  system: z.enum(SYSTEMS),
  factionId: idSchema,
  role: z.enum(ROLES),
  subFactionId: idSchema.nullable(),
  legacy: z.boolean(),
  customName: nameSchema.nullable(),
  /** Copies of the unit. */
  quantity: wholeNumberSchema(1, INPUT_LIMITS.quantity),
  /** Models in all copies together. */
  models: modelsSchema,
  status: z.enum(STATUSES),
  /** Owned models by stage; all zero on the wishlist. */
  stages: z.record(z.enum(STAGES), wholeNumberSchema(0, INPUT_LIMITS.models)),
  /** In the order they happened. */
  finishes: z.array(finishSchema),
  tags: z.array(z.enum(TAGS)),
  effort: wholeNumberSchema(1, 5),
  location: shortTextSchema.nullable(),
  notes: longTextSchema,
  /** What the whole row cost. */
  pricePaid: amountSchema.nullable(),
  /** The owner's figure for one copy; null leaves it to the catalogue. */
  listPrice: amountSchema.nullable(),
  currency: currencySchema,
  /** The box that it was added from. */
  boxId: idSchema.nullable(),
  acquiredOn: daySchema.nullable(),
});
export type OwnedUnitFields = z.infer<typeof ownedUnitSchema>;

export const MOST_ROLE_TARGET = 99;

export const roleTargetSchema = z.object({
  factionId: idSchema,
  role: z.enum(ROLES),
  target: wholeNumberSchema(0, MOST_ROLE_TARGET),
});
export type RoleTargetFields = z.infer<typeof roleTargetSchema>;

/** Its id is the 13-digit code. */
export const taughtBarcodeSchema = z.object({ boxId: idSchema });
export type TaughtBarcodeFields = z.infer<typeof taughtBarcodeSchema>;

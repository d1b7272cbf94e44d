import { z } from 'zod';

import { armyLineSchema, armySchema } from '@contract/records/army.schema';
import { ownedUnitSchema } from '@contract/records/collection.schema';
import { idSchema } from '@contract/records/field-schemas';

// All that another person ever receives of a user and their records. A field that is not named here stays private.

export const personSchema = z.object({ id: z.uuid(), displayName: z.string() }).meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const friendUnitSchema = ownedUnitSchema
  .pick({
    catalogUnitId: true,
    name: true,
    customName: true,
    system: true,
    factionId: true,
    subFactionId: true,
    role: true,
    legacy: true,
    quantity: true,
    models: true,
    status: true,
    stages: true,
  })
  .extend({ id: idSchema })
  .meta({ id: 'FriendUnit' });
export type FriendUnit = z.infer<typeof friendUnitSchema>;

const friendLineSchema = armyLineSchema.pick({
  id: true,
  catalogUnitId: true,
  ownedUnitId: true,
  name: true,
  models: true,
  points: true,
  regiment: true,
  reinforced: true,
});

export const friendArmySchema = armySchema
  .pick({
    name: true,
    system: true,
    factionId: true,
    pointsLimit: true,
    extraPoints: true,
    freeAuxiliaries: true,
  })
  .extend({ id: idSchema, lines: z.array(friendLineSchema) })
  .meta({ id: 'FriendArmy' });
export type FriendArmy = z.infer<typeof friendArmySchema>;

/** `GET /friends/:id/collection`. */
export const friendCollectionSchema = z.object({
  owner: personSchema,
  units: z.array(friendUnitSchema),
  armies: z.array(friendArmySchema),
});
export type FriendCollection = z.infer<typeof friendCollectionSchema>;

/** `POST /friends/owners`. */
export const ownersQuerySchema = z.object({ catalogUnitIds: z.array(idSchema) });

export const ownersSchema = z.array(
  z.object({ catalogUnitId: z.string(), friend: personSchema, models: z.int() }),
);
export type Owners = z.infer<typeof ownersSchema>;

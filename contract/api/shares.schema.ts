import { z } from 'zod';

import { SHARE_CODE_LENGTH } from './codes';
import { codeSchema } from './friends.schema';
import { friendArmySchema, friendUnitSchema } from './shown.schema';

export const shareCodeSchema = z.object({ code: codeSchema('share', SHARE_CODE_LENGTH) });

/** `PUT /armies/:id/share`. */
export const shareChoiceSchema = z.object({ public: z.boolean().default(false) });

export const armyShareSchema = z.object({ shareCode: z.string().nullable(), public: z.boolean() });
export type ArmyShare = z.infer<typeof armyShareSchema>;

/** `GET /shares/:code`. */
export const sharedArmySchema = z.object({
  ownerName: z.string(),
  friendId: z.uuid().nullable().describe("The owner's id, for their friends alone."),
  army: friendArmySchema,
  units: z.array(friendUnitSchema).describe('Only the models that fill this list.'),
});
export type SharedArmy = z.infer<typeof sharedArmySchema>;

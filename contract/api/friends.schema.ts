import { z } from 'zod';

import { momentSchema } from '@contract/records/field-schemas';
import { STAGES } from '@contract/vocabulary';

import { FRIEND_CODE_LENGTH, readCode } from './codes';
import { personSchema } from './shown.schema';

/** Takes a code as people type and paste it. */
export function codeSchema(kind: string, length: number): z.ZodString {
  return z.string().overwrite(readCode).length(length, `A ${kind} code has ${length} letters and digits`);
}

/** `POST /friends`. */
export const friendRequestSchema = z.object({ code: codeSchema('friend', FRIEND_CODE_LENGTH) });

export const friendshipSchema = personSchema.extend({ status: z.enum(['pending', 'active']) });
export type Friendship = z.infer<typeof friendshipSchema>;

/** `GET /friends`. */
export const circleSchema = z.object({
  friends: z.array(personSchema.extend({ since: momentSchema, stages: z.record(z.enum(STAGES), z.int()) })),
  incoming: z.array(personSchema),
  outgoing: z.array(personSchema),
  blocked: z.array(personSchema),
});
export type Circle = z.infer<typeof circleSchema>;
export type Friend = Circle['friends'][number];

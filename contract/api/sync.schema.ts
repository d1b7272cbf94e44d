import { z } from 'zod';

import type { Envelope } from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';
import { idSchema } from '@contract/records/field-schemas';
import { TIERS } from '@contract/tiers';

import { errorBodySchema, refusalSchema } from './errors.schema';

const stampSchema = z.int().min(1);

export const envelopeSchema = z
  .object({
    type: z.string().regex(/^[a-z][\w-]{0,63}$/i),
    id: idSchema,
    cells: z.record(z.string(), z.tuple([stampSchema, z.unknown()])),
    deletedAt: stampSchema.optional(),
  })
  .meta({ id: 'Envelope' });

const cursorSchema = z
  .string()
  .max(100)
  .describe('Opaque. Send the last one that a pull or a push answered with; leave it out at first.');

const recordRefSchema = z.object({ type: z.string(), id: z.string() });

const syncAnswerSchema = z.object({
  cursor: cursorSchema,
  more: z.boolean().describe('There is more to pull from this cursor.'),
  serverTime: z.int().describe("The server's clock, in epoch milliseconds."),
  tier: z.enum(TIERS),
});

/** `GET /sync`. */
export const pullQuerySchema = z.object({ since: cursorSchema.optional() });

export const pullAnswerSchema = syncAnswerSchema.extend({
  records: z.array(envelopeSchema),
  mostHeld: z
    .record(z.string(), z.int())
    .optional()
    .describe('Comes with deleted records: how far past each limit bringing them back may go.'),
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

/** `POST /sync/push` and `POST /sync/upload`. Envelopes are checked one by one, so a bad one blocks no other. */
export const pushSchema = z.object({
  since: cursorSchema.optional(),
  records: z
    .array(recordRefSchema.loose().describe('A whole envelope.'))
    .max(INPUT_LIMITS.pushRecords, `One push holds at most ${INPUT_LIMITS.pushRecords} records`),
  socketId: z.string().max(40).optional().describe("The sender's socket, which is not told of this write."),
});
export type Push = Omit<z.infer<typeof pushSchema>, 'records'> & { records: Envelope[] };

/** Every record that is neither refused nor invalid is stored. */
export const pushAnswerSchema = syncAnswerSchema.extend({
  records: z.array(envelopeSchema).describe('The stored records that differ from what was sent.'),
  refused: z.array(recordRefSchema.extend({ refusal: refusalSchema })),
  invalid: z.array(recordRefSchema.extend({ message: z.string() })),
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

/** The 403 of a push that had a record refused. What fitted is stored all the same. */
export const pushRefusedSchema = pushAnswerSchema.extend(errorBodySchema.shape);

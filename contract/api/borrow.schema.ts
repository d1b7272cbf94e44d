import { z } from 'zod';

import { momentSchema } from '@contract/records/field-schemas';

import { recordIdSchema, uuidSchema } from './params.schema';
import { personSchema } from './shown.schema';

const statusSchema = z.enum(['pending', 'accepted', 'declined', 'returned']);

/** `POST /borrow`. */
export const borrowProposalSchema = z.object({
  armyId: recordIdSchema,
  toId: uuidSchema,
  offer: z
    .boolean()
    .default(false)
    .describe("Offers the user's own army, in place of asking for the friend's."),
});
export type BorrowProposal = z.infer<typeof borrowProposalSchema>;

/** `PATCH /borrow/:id`. */
export const borrowAnswerSchema = z.object({ status: statusSchema.exclude(['pending']) });
export type BorrowAnswer = z.infer<typeof borrowAnswerSchema>['status'];

export const borrowRequestSchema = z
  .object({
    id: z.uuid(),
    armyId: z.string(),
    armyName: z.string().describe('As it was when the request was made.'),
    fromId: z.uuid(),
    toId: z.uuid(),
    lenderId: z.uuid().describe('`fromId` for an offer, and otherwise `toId`.'),
    friend: personSchema,
    status: statusSchema,
    createdAt: momentSchema,
    lentAt: momentSchema.nullable(),
    endedAt: momentSchema.nullable(),
  })
  .meta({ id: 'BorrowRequest' });
export type BorrowRequest = z.infer<typeof borrowRequestSchema>;

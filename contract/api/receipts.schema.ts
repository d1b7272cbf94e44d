import { z } from 'zod';

import { OFFER_IDS } from './offers';
import { VENDORS } from './vendors';

/** `POST /receipts`. */
export const receiptSchema = z.object({
  store: z.enum(VENDORS),
  offerId: z.enum(OFFER_IDS),
  proof: z
    .string()
    .max(20_000)
    .regex(/^[\w-][\w.-]*$/)
    .describe("Apple's signed transaction, or Google's purchase token."),
});
export type Receipt = z.infer<typeof receiptSchema>;

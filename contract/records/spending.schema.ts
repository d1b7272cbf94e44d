import { z } from 'zod';

import { SPEND_SOURCES } from '@contract/vocabulary';

import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  monthSchema,
  shortTextSchema,
} from './field-schemas';

export const spendEntrySchema = z.object({
  date: daySchema,
  amount: amountSchema,
  currency: currencySchema,
  /** What was bought. */
  title: shortTextSchema,
  source: z.enum(SPEND_SOURCES).nullable(),
  unitId: idSchema.nullable(),
  boxId: idSchema.nullable(),
  /** How a box's price divides between the factions that were added from it. */
  factionShares: z.array(z.object({ factionId: idSchema, weight: z.int().min(0) })),
});
export type SpendEntryFields = z.infer<typeof spendEntrySchema>;

/** Its id is its month. */
export const budgetGoalSchema = z.object({
  month: monthSchema,
  limit: amountSchema,
  currency: currencySchema,
});
export type BudgetGoalFields = z.infer<typeof budgetGoalSchema>;

import { z } from 'zod';

import { currencySchema, monthSchema, shortTextSchema } from '@contract/records/field-schemas';
import { spendEntrySchema } from '@contract/records/spending.schema';
import type { Currency } from '@contract/vocabulary';

import { amountField } from '@/lib/money/amount-field';
import { tidy } from '@/lib/text/tidy';

/** Reads a form's amount in the currency that the same form names. */
function readAmount<F extends { amount: string; currency: Currency }>(
  { amount: text, ...fields }: F,
  context: z.RefinementCtx,
): Omit<F, 'amount'> & { amount: number } {
  const { data: amount, error } = amountField(fields.currency).safeParse(text);
  if (!error) return { ...fields, amount };
  context.addIssue({ code: 'custom', path: ['amount'], message: error.issues[0].message });
  return z.NEVER;
}

export const entryFormSchema = spendEntrySchema
  .pick({ date: true, currency: true, source: true, unitId: true })
  .extend({ title: z.string().transform(tidy).pipe(shortTextSchema), amount: z.string() })
  .transform(readAmount);

export const budgetFormSchema = z
  .object({ month: monthSchema, months: z.int().min(1), amount: z.string(), currency: currencySchema })
  .transform(readAmount);
export type BudgetPlan = z.output<typeof budgetFormSchema>;

import { z } from 'zod';

import type { Currency } from '@contract/vocabulary';

import { orBlank } from '@/lib/forms/or-blank';

import { parseAmount } from './parse-amount';

/** A form field's text as a decimal amount. The sign of another currency is refused, never dropped. */
export function amountField(currency: Currency): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, currency);
    if (parsed.ok && parsed.currency === currency) return parsed.amount;
    context.addIssue(parsed.ok ? `Enter the amount in ${currency}, or change the currency` : parsed.message);
    return z.NEVER;
  });
}

/** As `amountField`, but blank is null: an unknown price, never zero. */
export function optionalAmountField(currency: Currency): z.ZodType<number | null, string> {
  return orBlank(amountField(currency));
}

import { z } from 'zod';

import { INPUT_LIMITS } from '@contract/input-limits';
import { CURRENCIES } from '@contract/vocabulary';

const { nameLength, noteLength, idLength, amount } = INPUT_LIMITS;

export const idSchema = z.string().min(1).max(idLength);
export const shortTextSchema = z.string().max(nameLength, `Use at most ${nameLength} characters`);
export const nameSchema = shortTextSchema.regex(/\S/, 'Enter a name');
export const longTextSchema = z
  .string()
  .max(noteLength, `Use at most ${noteLength.toLocaleString('en')} characters`);
export const momentSchema = z.iso.datetime();
/** A calendar day in the user's time zone. */
export const daySchema = z.iso.date('Enter a date');
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const currencySchema = z.enum(CURRENCIES);
export const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Enter a colour such as #7B1E24');
export const amountSchema = z
  .number('Enter an amount')
  .min(0, 'An amount cannot be negative')
  .max(amount, `Enter at most ${amount.toLocaleString('en')}`);

export function wholeNumberSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en')}`;
  return z.int(message).min(min, message).max(max, message);
}

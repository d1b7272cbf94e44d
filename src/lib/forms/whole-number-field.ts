import { z } from 'zod';

import { wholeNumberSchema } from '@contract/records/field-schemas';

import { orBlank } from './or-blank';

const DIGITS = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** A form field's text as a whole number. "1e3", "0x10" and "2.5" are refused, though `Number` reads them. */
export function wholeNumberField(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .transform((text) => (DIGITS.test(text) ? Number(text.replace(/\D/g, '')) : NaN))
    .pipe(wholeNumberSchema(min, max));
}

/** As `wholeNumberField`, but blank is null. */
export function optionalWholeNumberField(min: number, max: number): z.ZodType<number | null, string> {
  return orBlank(wholeNumberField(min, max));
}

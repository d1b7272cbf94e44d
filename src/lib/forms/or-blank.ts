import { z } from 'zod';

/** Lets a form field be left blank, which reads as null. */
export function orBlank<V>(field: z.ZodType<V, string>): z.ZodType<V | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

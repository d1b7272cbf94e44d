import { z } from 'zod';

import { longTextSchema, shortTextSchema } from '@contract/records/field-schemas';
import { noteSchema } from '@contract/records/workbench.schema';

import { optionalAmountField } from '@/lib/money/amount-field';
import { tidy } from '@/lib/text/tidy';

const MOST_ITEMS_AT_ONCE = 200;
const BULLET = /^([-*•] )?(\[ ?\] )?/;

export const noteFormSchema = noteSchema
  .omit({ checklist: true, done: true })
  .extend({
    title: shortTextSchema.regex(/\S/, 'Enter a title').overwrite(tidy),
    client: shortTextSchema.overwrite(tidy),
    price: z.string(),
  })
  .transform(({ price, ...note }, context) => {
    const { data, error } = optionalAmountField(note.currency).safeParse(price);
    // Only a commission shows its price, so only there could an error be seen and put right.
    if (error && note.kind === 'commission') {
      context.addIssue({ code: 'custom', path: ['price'], message: error.issues[0].message });
    }
    return { ...note, price: data ?? null };
  });

/** One item a line, without the bullet or empty box of a pasted list. */
export const checklistFormSchema = z.object({
  items: longTextSchema
    .transform((text) =>
      text
        .split('\n')
        .map((line) => tidy(line).replace(BULLET, ''))
        .filter(Boolean),
    )
    .pipe(
      z
        .array(z.string())
        .min(1, 'Enter an item')
        .max(MOST_ITEMS_AT_ONCE, `Add at most ${MOST_ITEMS_AT_ONCE} at a time`),
    ),
});

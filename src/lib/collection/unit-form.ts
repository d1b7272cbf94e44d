import { z } from 'zod';

import { INPUT_LIMITS } from '@contract/input-limits';
import { nameSchema } from '@contract/records/field-schemas';
import { type GameSystem, ROLES } from '@contract/vocabulary';

import { factionById, rolesOf } from '@/lib/catalogue/factions';
import { wholeNumberField } from '@/lib/forms/whole-number-field';

import { type UnitCount, withQuantity } from './resize';

const fields = z.object({
  name: z.string().trim().pipe(nameSchema),
  factionId: z.string(),
  role: z.enum(ROLES),
  quantity: wholeNumberField(1, INPUT_LIMITS.quantity),
  models: wholeNumberField(1, INPUT_LIMITS.models),
});

type UnitEdit = z.output<typeof fields> & { system: GameSystem };

/** The form of a unit that is in `heldSystem`. Another faction brings its system with it. */
export function unitFormSchema(heldSystem: GameSystem): z.ZodType<UnitEdit, z.input<typeof fields>> {
  return fields.transform((edit, context) => {
    const system = factionById(edit.factionId)?.system ?? heldSystem;
    if (system !== heldSystem && !rolesOf(system).includes(edit.role)) {
      context.addIssue({ code: 'custom', path: ['role'], message: 'Choose a role' });
    }
    if (edit.models < edit.quantity) {
      context.addIssue({
        code: 'custom',
        path: ['models'],
        message: 'Enter at least one model for each copy',
      });
    }
    return { ...edit, system };
  });
}

/** The models that a typed quantity comes to, with each copy as large as it is now. */
export function modelsFor(size: UnitCount, typedQuantity: string): string {
  const quantity = fields.shape.quantity.safeParse(typedQuantity).data ?? size.quantity;
  return String(withQuantity(size, quantity).models);
}

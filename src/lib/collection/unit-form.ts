import { z } from 'zod';

import { INPUT_LIMITS } from '@contract/input-limits';
import { nameSchema } from '@contract/records/field-schemas';
import { ROLES } from '@contract/vocabulary';

import { factionById, rolesOf } from '@/lib/catalogue/factions';
import { changedFields } from '@/lib/forms/changed-fields';
import { wholeNumberField } from '@/lib/forms/whole-number-field';

import { type UnitCount, withQuantity } from './resize';
import type { OwnedUnit } from './shown-unit';

const fields = z.object({
  name: z.string().trim().pipe(nameSchema),
  factionId: z.string(),
  role: z.enum(ROLES),
  quantity: wholeNumberField(1, INPUT_LIMITS.quantity),
  models: wholeNumberField(1, INPUT_LIMITS.models),
});

type UnitEdit = Partial<z.output<typeof fields> & Pick<OwnedUnit, 'system' | 'subFactionId'>>;

/** Reads what a form changed in `unit`. Another faction brings its system with it, and drops the sub-faction. */
export function unitFormSchema(unit: OwnedUnit): z.ZodType<UnitEdit, z.input<typeof fields>> {
  return fields.transform((edit, context) => {
    const system = factionById(edit.factionId)?.system ?? unit.system;
    if (system !== unit.system && !rolesOf(system).includes(edit.role)) {
      context.addIssue({ code: 'custom', path: ['role'], message: 'Choose a role' });
    }
    if (edit.models < edit.quantity) {
      context.addIssue({
        code: 'custom',
        path: ['models'],
        message: 'Enter at least one model for each copy',
      });
    }
    const subFactionId = edit.factionId === unit.factionId ? unit.subFactionId : null;
    return changedFields(unit, { ...edit, system, subFactionId }, [
      ['quantity', 'models'],
      ['system', 'factionId', 'subFactionId', 'role'],
    ]);
  });
}

/** The models that a typed quantity comes to, with each copy as large as it is now. */
export function modelsFor(size: UnitCount, typedQuantity: string): string {
  const quantity = fields.shape.quantity.safeParse(typedQuantity).data ?? size.quantity;
  return String(withQuantity(size, quantity).models);
}

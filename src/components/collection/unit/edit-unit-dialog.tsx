import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import FieldRow from '@/components/ui/field-row';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import FormWholeNumber from '@/components/ui/form/form-whole-number';
import { useMergedEdits } from '@/components/ui/form/use-merged-edits';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useSave } from '@/hooks/use-save';
import { factionById } from '@/lib/catalogue/factions';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { modelsFor, unitFormSchema } from '@/lib/collection/unit-form';
import { editUnit } from '@/repositories/units';

import { factionOptions, roleOptions } from '../unit-options';

/** A unit's size as typed figures and, for a unit of the user's own, what it is. */
export default function EditUnitDialog({
  unit,
  onClose,
}: {
  unit: OwnedUnit;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const merged = useMergedEdits('ownedUnit', unit.id);
  const form = useZodForm(unitFormSchema(unit.system), {
    name: unit.name,
    factionId: unit.factionId,
    role: unit.role,
    quantity: String(unit.quantity),
    models: String(unit.models),
  });
  const { control, getValues, setValue, subscribe } = form;
  const system = factionById(useWatch({ control, name: 'factionId' }))?.system ?? unit.system;

  // As with the stepper, another copy brings its models, unless the user has typed their number.
  useEffect(() => {
    let suggested = getValues('models');
    const size = { quantity: Number(getValues('quantity')), models: Number(suggested) };
    return subscribe({
      name: 'quantity',
      formState: { values: true },
      callback: ({ values }) => {
        const next = modelsFor(size, values.quantity);
        if (values.models !== suggested || next === suggested) return;
        suggested = next;
        setValue('models', next, { shouldValidate: true });
      },
    });
  }, [getValues, setValue, subscribe]);

  return (
    <FormDialog
      title="Edit unit"
      form={form}
      onSubmit={(edit) => save((workspace) => editUnit(workspace, unit.id, merged(edit)), { undo: true })}
      onClose={onClose}
      testID="dialog-edit-unit"
    >
      {unit.catalogUnitId === null && (
        <>
          <FormText control={control} name="name" label="Name" autoCapitalize="words" testID="field-name" />
          <FormChoice
            control={control}
            name="factionId"
            label="Faction"
            options={factionOptions(unit.system)}
          />
          <FormChoice control={control} name="role" label="Role" options={roleOptions(system)} />
        </>
      )}
      <FieldRow>
        <FormWholeNumber
          control={control}
          name="quantity"
          label="Quantity"
          hint="Copies of this unit"
          testID="field-quantity"
        />
        <FormWholeNumber
          control={control}
          name="models"
          label="Models"
          hint="In all copies together"
          testID="field-models"
        />
      </FieldRow>
    </FormDialog>
  );
}

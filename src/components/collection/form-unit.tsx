import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import UnitPickerDialog from '@/components/collection/unit-picker-dialog';
import type { FormField } from '@/components/ui/form/form-field';
import PickerField from '@/components/ui/picker-field';
import { useEditor } from '@/hooks/use-editor';
import { useUnitName } from '@/hooks/use-units';

/** Holds the id of one of the user's units. An `optional` one clears to null. */
export default function FormUnit<Values extends FieldValues, Output>({
  control,
  name,
  optional,
}: FormField<Values, Output> & { optional?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const picker = useEditor();
  const shown = useUnitName(field.value);
  return (
    <>
      <PickerField
        label="Unit"
        placeholder={optional ? 'Optional' : undefined}
        shown={shown}
        error={fieldState.error?.message}
        onPress={() => picker.open()}
        testID="picker-unit"
      />
      {picker.isOpen && (
        <UnitPickerDialog
          title="Choose a unit"
          chosenIds={field.value ? [field.value] : []}
          onChoose={([id]) => field.onChange(id)}
          onClear={optional && field.value ? () => field.onChange(null) : undefined}
          onClose={picker.close}
        />
      )}
    </>
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import DateField from '../date-field';
import type { FormField } from './form-field';

/** Holds YYYY-MM-DD, or null when `optional` and cleared. */
export default function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  ...props
}: FormField<Values, Output> &
  Omit<ComponentProps<typeof DateField>, 'value' | 'onChange' | 'onClear' | 'error'> & {
    optional?: boolean;
  }): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateField
      value={value}
      onChange={onChange}
      onClear={optional ? () => onChange(null) : undefined}
      error={error?.message}
      {...props}
    />
  );
}

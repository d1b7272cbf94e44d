import { type ComponentProps, type ReactNode, use } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import TextField from '../text-field';
import { SubmitContext } from './form-dialog';
import type { FormField } from './form-field';

export type FormTextProps<Values extends FieldValues, Output> = FormField<Values, Output> &
  Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'inputRef'>;

export default function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormTextProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const submit = use(SubmitContext);
  return (
    <TextField
      inputRef={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={input.multiline ? undefined : submit}
      error={error?.message}
      {...input}
    />
  );
}

import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import ChoiceChips from '../choice-chips';
import type { Option } from '../option';
import Select from '../select';
import type { FormField } from './form-field';

/** A select, or `chips` for a few options. An `optional` select clears to null. */
export default function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  chips,
  optional,
  placeholder,
  ...props
}: FormField<Values, Output> & {
  label: string;
  options: readonly Option<string | number>[];
  chips?: boolean;
  optional?: boolean;
  placeholder?: string;
  hint?: string;
  testID?: string;
}): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const shared = { value, onChange, error: error?.message, ...props };
  return chips ? (
    <ChoiceChips {...shared} />
  ) : (
    <Select placeholder={placeholder} onClear={optional ? () => onChange(null) : undefined} {...shared} />
  );
}

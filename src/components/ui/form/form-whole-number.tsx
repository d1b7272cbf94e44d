import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import FormText, { type FormTextProps } from './form-text';

/** Goes with `wholeNumberField` in the form's schema. */
export default function FormWholeNumber<Values extends FieldValues, Output>(
  props: FormTextProps<Values, Output>,
): ReactNode {
  return <FormText inputMode="numeric" {...props} />;
}

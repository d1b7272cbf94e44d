import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Currency } from '@contract/vocabulary';

import FormText, { type FormTextProps } from './form-text';

/** Goes with `amountField` in the form's schema. */
export default function FormAmount<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormTextProps<Values, Output> & { currency: Currency }): ReactNode {
  return <FormText inputMode="decimal" suffix={currency} {...props} />;
}

import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { CURRENCY_OPTIONS } from '@/constants/currencies';

import FieldRow from '../field-row';
import Select from '../select';
import FormText, { type FormTextProps } from './form-text';

/** An amount beside the choice of its currency. It goes with `amountField` in the form's schema. */
export default function FormAmount<Values extends FieldValues, Output>({
  control,
  currencyName,
  ...amount
}: FormTextProps<Values, Output> & { currencyName: FieldPath<Values> }): ReactNode {
  // Another currency can make a refused amount right, so it is checked again.
  const {
    field: { value: currency, onChange },
  } = useController({ control, name: currencyName, rules: { deps: [amount.name] } });
  return (
    <FieldRow>
      <FormText control={control} inputMode="decimal" testID="field-amount" {...amount} />
      <Select
        label="Currency"
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={onChange}
        testID="select-currency"
      />
    </FieldRow>
  );
}

import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import FieldRow from '@/components/ui/field-row';
import FormAmount from '@/components/ui/form/form-amount';
import type { FormTextProps } from '@/components/ui/form/form-text';
import Select from '@/components/ui/select';
import { CURRENCY_OPTIONS } from '@/constants/currencies';

/** An amount beside the choice of its currency. */
export default function AmountFields<Values extends FieldValues, Output>({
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
      <FormAmount control={control} currency={currency} testID="field-amount" {...amount} />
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

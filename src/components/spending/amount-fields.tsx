import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';

import FieldRow from '@/components/ui/field-row';
import FormAmount from '@/components/ui/form/form-amount';
import FormChoice from '@/components/ui/form/form-choice';
import type { FormTextProps } from '@/components/ui/form/form-text';
import { CURRENCY_OPTIONS } from '@/constants/currencies';

/** An amount beside the choice of its currency. */
export default function AmountFields<Values extends FieldValues, Output>({
  control,
  currencyName,
  ...amount
}: FormTextProps<Values, Output> & { currencyName: FieldPath<Values> }): ReactNode {
  const currency = useWatch({ control, name: currencyName });
  return (
    <FieldRow>
      <FormAmount control={control} currency={currency} testID="field-amount" {...amount} />
      <FormChoice
        control={control}
        name={currencyName}
        label="Currency"
        options={CURRENCY_OPTIONS}
        testID="select-currency"
      />
    </FieldRow>
  );
}

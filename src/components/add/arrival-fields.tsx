import { type ReactNode, use } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { toMinor } from '@contract/money';

import AcquiredField from '@/components/collection/acquired-field';
import SourceField from '@/components/spending/source-field';
import CheckRow from '@/components/ui/check-row';
import Field from '@/components/ui/field';
import FieldRow from '@/components/ui/field-row';
import { SubmitContext } from '@/components/ui/form/form-dialog';
import type { FormField } from '@/components/ui/form/form-field';
import RowGroup from '@/components/ui/row-group';
import Select from '@/components/ui/select';
import TextField from '@/components/ui/text-field';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { useStoreQuery } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import type { ArrivalValues } from '@/lib/catalogue/add-forms';
import type { Price } from '@/lib/catalogue/box-price';
import { describeSaving } from '@/lib/catalogue/entry-facts';
import { acquisitionDay } from '@/lib/collection/acquisition';
import { dayLabel } from '@/lib/dates/labels';
import { formatMinor } from '@/lib/money/format-money';
import { parseAmount } from '@/lib/money/parse-amount';

import { STATUS_OPTIONS } from './status-options';

/** The status that something is added as, when it was acquired, what it cost, and the offer to log that. */
export default function ArrivalFields<Values extends FieldValues, Output>({
  control,
  name,
  listPriceIn,
}: FormField<Values, Output> & {
  listPriceIn?: (currency: ArrivalValues['currency']) => Price | null;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const submit = use(SubmitContext);
  const arrival: ArrivalValues = value;
  const { status, price, currency, logSpending, source } = arrival;
  const change = (patch: Partial<ArrivalValues>): void => onChange({ ...arrival, ...patch });
  const typed = parseAmount(price, currency);
  const paid = typed.ok && typed.currency === currency ? toMinor(typed.amount, currency) : null;
  const listPrice = listPriceIn?.(currency);
  const today = useToday();
  const acquiredOn = useStoreQuery(({ records }) => acquisitionDay(arrival, records.all('ownedUnit'), today));

  return (
    <>
      {status !== 'wishlist' && (
        <Field hint={listPrice ? describeSaving(listPrice, paid, currency) : undefined}>
          <FieldRow>
            <TextField
              label="Price paid"
              placeholder="Optional"
              inputMode="decimal"
              inputRef={ref}
              value={price}
              onChangeText={(text) => change({ price: text })}
              onSubmitEditing={submit}
              error={error?.message}
              testID="field-price-paid"
            />
            <Select
              label="Currency"
              options={CURRENCY_OPTIONS}
              value={currency}
              onChange={(chosen) => change({ currency: chosen })}
              testID="select-currency"
            />
          </FieldRow>
        </Field>
      )}
      {status !== 'wishlist' && paid !== null && (
        <>
          <RowGroup bleed>
            <CheckRow
              title="Add to the spending log"
              facts={`One entry of ${formatMinor(paid, currency)}, dated ${dayLabel(acquiredOn ?? today)}`}
              value={logSpending}
              onChange={(checked) => change({ logSpending: checked })}
              testID="check-log-spending"
            />
          </RowGroup>
          {logSpending && <SourceField value={source} onChange={(chosen) => change({ source: chosen })} />}
        </>
      )}
      <Select
        label="Add as"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(chosen) => change({ status: chosen })}
        testID="select-status"
      />
      {status !== 'wishlist' && (
        <AcquiredField value={acquiredOn} onChange={(day) => change({ acquiredOn: day })} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import FormUnit from '@/components/collection/form-unit';
import FormAmount from '@/components/ui/form/form-amount';
import FormDate from '@/components/ui/form/form-date';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import RecordDialog from '@/components/ui/records/record-dialog';
import { useSettings } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { amountText } from '@/lib/money/format-money';
import { entryFormSchema } from '@/lib/spending/forms';
import type { SpendEntry } from '@/lib/spending/ledger';

import SourceField from './source-field';

export default function PurchaseDialog({
  entry,
  onClose,
}: {
  entry?: SpendEntry;
  onClose: () => void;
}): ReactNode {
  const settings = useSettings();
  const today = useToday();
  const currency = entry?.currency ?? settings.currency;
  const form = useZodForm(entryFormSchema, {
    amount: amountText(entry?.amount ?? null, currency),
    currency,
    title: entry?.title ?? '',
    date: entry?.date ?? today,
    source: entry?.source ?? null,
    unitId: entry?.unitId ?? null,
  });
  const { control } = form;
  const {
    field: { value: source, onChange: setSource },
  } = useController({ control, name: 'source' });
  return (
    <RecordDialog type="spendEntry" id={entry?.id} noun="purchase" form={form} onClose={onClose}>
      <FormAmount control={control} name="amount" currencyName="currency" label="Amount" autoFocus={!entry} />
      <FormText
        control={control}
        name="title"
        label="What you bought"
        placeholder="Optional"
        testID="field-title"
      />
      <FormDate control={control} name="date" label="Date" />
      <FormUnit control={control} name="unitId" optional />
      <SourceField value={source} onChange={setSource} />
    </RecordDialog>
  );
}

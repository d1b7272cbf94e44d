import { type ReactNode, useState } from 'react';

import OptionDialog from '@/components/ui/option-dialog';
import Row from '@/components/ui/row';
import Text from '@/components/ui/text';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { RATES_DATE } from '@/data/rates';
import { useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { dayLabel } from '@/lib/dates/labels';
import { updateSettings } from '@/repositories/records';

/** The currency that amounts are shown in. Every record keeps the one that it was entered in. */
export default function CurrencyRow(): ReactNode {
  const { currency } = useSettings();
  const save = useSave();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        title="Currency"
        facts={`Converted at the rates of ${dayLabel(RATES_DATE)}`}
        end={
          <Text variant="strong" tone="accent">
            {currency}
          </Text>
        }
        chevron
        onPress={() => setChoosing(true)}
        testID="row-currency"
      />
      {choosing && (
        <OptionDialog
          title="Show amounts in"
          options={CURRENCY_OPTIONS}
          value={currency}
          onChoose={(chosen) => save((workspace) => updateSettings(workspace, { currency: chosen }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

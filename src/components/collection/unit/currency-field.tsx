import { type ReactNode, useState } from 'react';

import type { Currency } from '@contract/vocabulary';

import Dialog from '@/components/ui/dialog';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Select from '@/components/ui/select';
import Text from '@/components/ui/text';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { RATES_DATE } from '@/data/rates';
import { useSave } from '@/hooks/use-save';
import { priceFacts, repriced, type Repricing } from '@/lib/collection/prices';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { dayLabel } from '@/lib/dates/labels';
import { changeCurrency } from '@/repositories/units';

const CHOICES: { how: Repricing; title: string }[] = [
  { how: 'convert', title: 'Convert the prices' },
  { how: 'relabel', title: 'Keep the figures' },
];

/** A unit that has a price never changes currency without being asked what becomes of the price. */
export default function CurrencyField({ unit }: { unit: OwnedUnit }): ReactNode {
  const save = useSave();
  const [wanted, setWanted] = useState<Currency>();
  const prices = priceFacts(unit);

  function change(currency: Currency, how: Repricing): void {
    setWanted(undefined);
    const notice = prices ? { done: `Prices are now in ${currency}`, undo: true } : undefined;
    void save((workspace) => changeCurrency(workspace, unit.id, currency, how), notice);
  }

  function choose(currency: Currency): void {
    if (!prices) change(currency, 'relabel');
    else if (currency !== unit.currency) setWanted(currency);
  }

  return (
    <>
      <Select
        label="Currency"
        options={CURRENCY_OPTIONS}
        value={unit.currency}
        onChange={choose}
        testID="select-currency"
      />
      {wanted && (
        <Dialog
          title={`From ${unit.currency} to ${wanted}`}
          dismissLabel="Cancel"
          onClose={() => setWanted(undefined)}
          testID="dialog-currency"
        >
          <Text tone="muted">
            {prices}. Convert at the rate of {dayLabel(RATES_DATE)}, or keep the figures if they were in{' '}
            {wanted} all along.
          </Text>
          <RowGroup bleed>
            {CHOICES.map(({ how, title }) => (
              <Row
                key={how}
                chevron
                title={title}
                facts={priceFacts(repriced(unit, wanted, how))}
                onPress={() => change(wanted, how)}
                testID={`row-${how}`}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}

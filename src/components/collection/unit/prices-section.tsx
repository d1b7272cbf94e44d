import type { ReactNode } from 'react';

import { fromMinor } from '@contract/money';

import FieldRow from '@/components/ui/field-row';
import LiveField from '@/components/ui/form/live-field';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useEdit } from '@/hooks/use-edit';
import { usePart } from '@/hooks/use-part';
import { cataloguePart } from '@/lib/catalogue/catalogue';
import { cataloguePriceOf, describeListPrice, type ListPrice } from '@/lib/catalogue/list-price';
import { isOwned, type OwnedUnit } from '@/lib/collection/shown-unit';
import { optionalAmountField } from '@/lib/money/amount-field';
import { amountText, formatMinor } from '@/lib/money/format-money';

import AcquiredField from '../acquired-field';
import CurrencyField from './currency-field';

function describeLookup({ listPrice, currency }: OwnedUnit, lookup: ListPrice | null): string {
  if (!lookup) {
    const advice = listPrice === null ? ' Enter a list price to count it in your valuation.' : '';
    return `The catalogue has no price for this unit.${advice}`;
  }
  const advice = listPrice === null ? 'A figure of your own replaces it.' : 'Clear your figure to use it.';
  return `The catalogue lists ${formatMinor(lookup.minor, currency)}. ${describeListPrice(lookup)}. ${advice}`;
}

export default function PricesSection({ unit }: { unit: OwnedUnit }): ReactNode {
  const edit = useEdit('ownedUnit', unit.id);
  const catalogue = usePart(cataloguePart).data;
  const { currency } = unit;
  const lookup = catalogue && cataloguePriceOf(unit, catalogue, currency);
  const amount = { inputMode: 'decimal', schema: optionalAmountField(currency) } as const;

  return (
    <Section title="Prices" icon="spending" testID="section-prices">
      <FieldRow key={currency}>
        <LiveField
          label={`Price paid (${currency})`}
          hint={unit.quantity > 1 ? `For all ${unit.quantity} copies together` : 'For the whole unit'}
          placeholder="Unknown"
          value={amountText(unit.pricePaid, currency)}
          onSave={(pricePaid) => edit({ pricePaid })}
          testID="field-price-paid"
          {...amount}
        />
        <LiveField
          label={`List price (${currency})`}
          hint="For one copy"
          placeholder={
            lookup ? amountText(fromMinor(lookup.minor, currency), currency) : catalogue && 'Unpriced'
          }
          value={amountText(unit.listPrice, currency)}
          onSave={(listPrice) => edit({ listPrice })}
          testID="field-list-price"
          {...amount}
        />
      </FieldRow>
      {lookup !== undefined && (
        <Text variant="caption" tone="muted" testID="text-price-lookup">
          {describeLookup(unit, lookup)}
        </Text>
      )}
      <FieldRow>
        <CurrencyField unit={unit} />
        {isOwned(unit) && (
          <AcquiredField value={unit.acquiredOn} onChange={(acquiredOn) => edit({ acquiredOn })} />
        )}
      </FieldRow>
    </Section>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { unitLink } from '@/components/collection/links';
import UnitRow from '@/components/collection/unit-row';
import MissingUnit from '@/components/collection/unit/missing-unit';
import PricesSection from '@/components/collection/unit/prices-section';
import PhotoSection from '@/components/photos/photo-section';
import HeroCard from '@/components/ui/hero-card';
import IconTile from '@/components/ui/icon-tile';
import PartGate from '@/components/ui/part-gate';
import Screen from '@/components/ui/screen';
import { useRecord, useSettings } from '@/hooks/use-records';
import { type Catalogue, cataloguePart } from '@/lib/catalogue/catalogue';
import { describeListPrice } from '@/lib/catalogue/list-price';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { formatMinor } from '@/lib/money/format-money';
import { joinFacts } from '@/lib/text/counted';
import { valueUnit } from '@/lib/valuation/valuation';

function Worth({ unit, catalogue }: { unit: OwnedUnit; catalogue: Catalogue }): ReactNode {
  const { currency } = useSettings();
  const { price, minor } = valueUnit(unit, catalogue, currency);
  return (
    <HeroCard
      title={price ? formatMinor(minor, currency) : 'Unpriced'}
      subtitle={
        price
          ? joinFacts(
              unit.quantity > 1 && `${unit.quantity} × ${formatMinor(price.minor, currency)}`,
              describeListPrice(price),
            )
          : 'Enter a list price below to count it.'
      }
      leading={<IconTile icon="insurance" />}
      testID="hero-worth"
    />
  );
}

/** What the valuation holds of one unit. `id` is given beside the list, and comes from the route otherwise. */
export default function InsuredUnitScreen({ id }: { id?: string }): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const unit = useRecord('ownedUnit', id ?? params.id);
  if (!unit) return <MissingUnit id={id ?? params.id} />;
  return (
    <Screen key={unit.id} title={unitName(unit)} back="/insurance" testID="screen-insured-unit">
      <PartGate part={cataloguePart}>{(catalogue) => <Worth unit={unit} catalogue={catalogue} />}</PartGate>
      <PhotoSection kind="documentation" parentId={unit.id} subject={unitName(unit)} />
      <PricesSection unit={unit} />
      <UnitRow
        unit={unit}
        note={unit.location ?? undefined}
        position="only"
        onPress={() => router.push(unitLink(unit.id))}
      />
    </Screen>
  );
}

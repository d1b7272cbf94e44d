import { type ComponentProps, type ReactNode, useState } from 'react';

import type { Currency } from '@contract/vocabulary';

import MoveModelsDialog from '@/components/collection/move-models-dialog';
import { useOwnersNote } from '@/components/social/sharing/use-owners-note';
import type { CardGroup } from '@/components/ui/card-list';
import PartGate from '@/components/ui/part-gate';
import { useRecords, useSettings } from '@/hooks/use-records';
import { cheapestBoxes, type ShoppingList } from '@/lib/armies/cheapest-boxes';
import { type Conversion, conversionsFor } from '@/lib/armies/conversions';
import { gapOf } from '@/lib/armies/gap';
import type { ArmyList } from '@/lib/armies/sheet';
import { type Catalogue, cataloguePart } from '@/lib/catalogue/catalogue';
import { describePrice } from '@/lib/catalogue/entry-facts';

import CardSlice from './card-slice';
import ConversionRow from './conversion-row';
import GapList, { type GapRow } from './gap-list';
import OrderRow from './order-row';
import ShoppingTotal from './shopping-total';

type Props = Pick<ComponentProps<typeof GapList>, 'header'> & {
  armies: readonly Pick<ArmyList, 'lines'>[];
};

function conversionsCard(conversions: readonly Conversion[]): CardGroup<GapRow> {
  return {
    key: 'conversions',
    title: 'Build from kits you own',
    icon: 'collection',
    items: conversions.map((conversion) => ({
      key: `${conversion.kit.id}/${conversion.into.id}`,
      draw: (position) => <ConversionRow conversion={conversion} position={position} />,
    })),
  };
}

function boxesCard(shopping: ShoppingList | null, currency: Currency): CardGroup<GapRow> {
  const orders = (shopping?.orders ?? []).map((order): GapRow => ({
    key: order.box.id,
    draw: (position) => <OrderRow order={order} currency={currency} position={position} />,
  }));
  const total: GapRow = {
    key: 'total',
    draw: (position) => (
      <CardSlice position={position}>
        <ShoppingTotal shopping={shopping} currency={currency} />
      </CardSlice>
    ),
  };
  const count = shopping && orders.length > 0 ? describePrice(shopping.total, currency) : 'None';
  return {
    key: 'boxes',
    title: 'Cheapest boxes',
    icon: 'package-variant-closed',
    count,
    items: [...orders, total],
  };
}

function AdvisedGap({
  armies,
  catalogue,
  ...list
}: Props & { catalogue: Catalogue; onChore: (unitId: string) => void }): ReactNode {
  const units = useRecords('ownedUnit');
  const { currency } = useSettings();
  const gap = gapOf(armies, units);
  const noteOf = useOwnersNote(gap.toBuy);
  const advice = [
    conversionsCard(conversionsFor(gap, units, catalogue)),
    boxesCard(cheapestBoxes(gap.toBuy, catalogue, currency), currency),
  ];
  return <GapList gap={gap} noteOf={noteOf} advice={gap.toBuy.length > 0 ? advice : undefined} {...list} />;
}

/** The user's own gap for any lists, theirs or a friend's, with the ways to close it. It scrolls itself. */
export default function GapView(props: Props): ReactNode {
  const [movingId, setMovingId] = useState<string>();
  return (
    <>
      <PartGate page part={cataloguePart}>
        {(catalogue) => <AdvisedGap {...props} catalogue={catalogue} onChore={setMovingId} />}
      </PartGate>
      {movingId ? <MoveModelsDialog unitId={movingId} onClose={() => setMovingId(undefined)} /> : null}
    </>
  );
}

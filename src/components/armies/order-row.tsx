import type { ReactNode } from 'react';

import type { Currency } from '@contract/vocabulary';

import type { CardPosition } from '@/components/ui/card-styles';
import FigureRow from '@/components/ui/figure-row';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import type { Order } from '@/lib/armies/cheapest-boxes';
import { describeItems } from '@/lib/armies/labels';
import { describePrice } from '@/lib/catalogue/entry-facts';
import { boxTitle } from '@/lib/catalogue/labels';
import { formatCount } from '@/lib/text/counted';

export default function OrderRow({
  order: { box, copies, price, covers, leftOver },
  currency,
  position,
}: {
  order: Order;
  currency: Currency;
  position: CardPosition | undefined;
}): ReactNode {
  return (
    <FigureRow
      title={copies.length > 1 ? `${formatCount(copies.length)} × ${boxTitle(box)}` : boxTitle(box)}
      facts={`For ${describeItems(covers)}${leftOver.length > 0 ? `\nLeft over: ${describeItems(leftOver)}` : ''}`}
      badge={box.unconfirmed && <Pill label="Contents unconfirmed" tone="warning" />}
      end={<Text variant="label">{describePrice(price, currency)}</Text>}
      position={position}
      testID={`row-order-${box.id}`}
    />
  );
}

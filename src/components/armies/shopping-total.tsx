import type { ReactNode } from 'react';

import type { Currency } from '@contract/vocabulary';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { useRecordsWhere } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { MOST_MODELS_PRICED, type ShoppingList, unwishedBoxes } from '@/lib/armies/cheapest-boxes';
import { describePrice } from '@/lib/catalogue/entry-facts';
import { sumBy } from '@/lib/lists/sum-by';
import { counted, formatCount } from '@/lib/text/counted';
import { wishlistOrders } from '@/repositories/armies';

/** The foot of the cheapest boxes: their total, the way to wishlist them, and what they leave open. */
export default function ShoppingTotal({
  shopping,
  currency,
}: {
  shopping: ShoppingList | null;
  currency: Currency;
}): ReactNode {
  const save = useSave();
  const wishes = useRecordsWhere('ownedUnit', 'status', 'wishlist');
  if (!shopping)
    return (
      <Notice
        message={`Boxes are worked out for a gap of up to ${formatCount(MOST_MODELS_PRICED)} models.`}
      />
    );

  const { orders, total, unpriced, exact } = shopping;
  const boxes = counted(
    sumBy(orders, ({ copies }) => copies.length),
    'box',
    'boxes',
  );
  const wished = unwishedBoxes(orders, wishes).length === 0;
  return (
    <>
      {orders.length > 0 && (
        <>
          <Cluster justify="between">
            <Text tone="muted">{boxes} at list price</Text>
            <Text variant="figure" testID="text-boxes-total">
              {describePrice(total, currency)}
            </Text>
          </Cluster>
          <Button
            label={wished ? 'On your wishlist' : 'Add to wishlist'}
            icon={wished ? 'check' : 'star-outline'}
            disabled={wished}
            onPress={() =>
              save((workspace) => wishlistOrders(workspace, orders), {
                done: `${boxes} wishlisted`,
                undo: true,
              })
            }
            testID="button-wishlist"
          />
        </>
      )}
      {!exact && (
        <Notice message="These boxes close the gap, but it is too large to prove that none are cheaper." />
      )}
      {unpriced.length > 0 && (
        <Notice
          title="No priced box"
          message={`Price these yourself: ${unpriced.map(({ name }) => name).join(' · ')}`}
          testID="notice-unpriced"
        />
      )}
    </>
  );
}

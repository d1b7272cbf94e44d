import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Row from '@/components/ui/row';
import { useRecords } from '@/hooks/use-records';
import { shoppingListOf } from '@/lib/paints/recipes';
import { counted } from '@/lib/text/counted';

/** Leads to the shopping list, while there is anything on it. */
export default function ShoppingRow(): ReactNode {
  const { length } = shoppingListOf(useRecords('paint'), useRecords('recipe'));
  if (length === 0) return null;
  return (
    <Row
      position="only"
      icon="tag-outline"
      title="Shopping list"
      facts={`${counted(length, 'paint')} to buy`}
      chevron
      onPress={() => router.push('/paint/shopping')}
      testID="row-shopping-list"
    />
  );
}

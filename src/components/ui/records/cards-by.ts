import type { CardGroup } from '@/components/ui/card-list';
import { groupBy } from '@/lib/lists/group-by';

type CardHead = Pick<CardGroup<unknown>, 'title' | 'icon' | 'action'>;

/** Deals items into cards, in the order of `heads`. Cards that get none are left out. */
export function cardsBy<T, K extends string>(
  items: readonly T[],
  keyOf: (item: T) => K,
  heads: Record<K, CardHead>,
): CardGroup<T>[] {
  const dealt = groupBy<T, string>(items, keyOf);
  return Object.entries<CardHead>(heads)
    .map(([key, head]) => ({ key, ...head, items: dealt.get(key) ?? [] }))
    .filter((card) => card.items.length > 0);
}

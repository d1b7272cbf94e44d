import type { ReactNode } from 'react';

import type { CardGroup } from '@/components/ui/card-list';
import type { PlannedRow } from '@/lib/imports/plan';
import { groupBy } from '@/lib/lists/group-by';

/** Rows that need a look come first. */
export function groupsOf<R extends PlannedRow>(
  rows: readonly R[],
  title: string,
  keepAll?: ReactNode,
): CardGroup<R>[] {
  const sorted = groupBy(rows, ({ state, guessed }) => {
    if (state === 'faulty' || state === 'unknown') return state;
    return guessed ? 'guessed' : 'found';
  });
  return [
    { key: 'faulty', title: 'Cannot be read', items: sorted.get('faulty') ?? [] },
    { key: 'unknown', title: 'Unknown, skipped', items: sorted.get('unknown') ?? [], action: keepAll },
    { key: 'guessed', title: 'Best guesses', items: sorted.get('guessed') ?? [] },
    { key: 'found', title, items: sorted.get('found') ?? [] },
  ];
}

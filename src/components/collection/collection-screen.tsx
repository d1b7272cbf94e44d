import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { lazyScreen } from '@/components/shell/lazy-screens';
import { filterOf, keysInForce } from '@/lib/collection/unit-filter';

import CollectionOverview from './collection-overview';

const FilteredCollection = lazyScreen('FilteredCollection');

export default function CollectionScreen(): ReactNode {
  const filter = filterOf(useLocalSearchParams());
  // Each return to the tab brings new parameters, which must not redraw what has not changed.
  const Shown = keysInForce(filter).length > 0 ? FilteredCollection : CollectionOverview;
  return <Shown />;
}

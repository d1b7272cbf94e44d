import { router } from 'expo-router';

import { collectionLink } from '@/components/collection/links';
import type { UnitFilter } from '@/lib/collection/unit-filter';

export function openUnits(filter: UnitFilter): void {
  router.navigate(collectionLink(filter));
}

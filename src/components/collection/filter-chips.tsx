import type { ReactNode } from 'react';

import FilterChip from '@/components/ui/filter-chip';
import { filterLabel } from '@/lib/collection/filter-labels';
import { type FilterKey, keysInForce, type UnitFilter } from '@/lib/collection/unit-filter';

export default function FilterChips({
  filter,
  onRemove,
}: {
  filter: UnitFilter;
  onRemove: (key: FilterKey) => void;
}): ReactNode {
  return keysInForce(filter).map((key) => (
    <FilterChip
      key={key}
      label={filterLabel(filter, key)}
      onRemove={() => onRemove(key)}
      testID={`chip-filter-${key}`}
    />
  ));
}

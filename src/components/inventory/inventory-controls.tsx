import { type ReactNode, useState } from 'react';

import FilterChips from '@/components/collection/filter-chips';
import Chip from '@/components/ui/chip';
import { useChipStyles } from '@/components/ui/chip-styles';
import { optionsOf } from '@/components/ui/option';
import OptionDialog from '@/components/ui/option-dialog';
import { type Sort, SORT_KEYS, SORT_LABELS } from '@/lib/collection/sorting';
import type { UnitFilter } from '@/lib/collection/unit-filter';
import { Box } from '@/platform/elements/box';

import FilterDialog from './filter-dialog';

export default function InventoryControls({
  filter,
  sort,
  grouped,
  results,
  onFilter,
  onSort,
  onGroup,
}: {
  filter: UnitFilter;
  sort: Sort;
  grouped: boolean;
  results: number;
  onFilter: (filter: UnitFilter) => void;
  onSort: (sort: Sort) => void;
  onGroup: (grouped: boolean) => void;
}): ReactNode {
  const chip = useChipStyles();
  const [asking, setAsking] = useState<'filter' | 'sort'>();
  const close = (): void => setAsking(undefined);
  return (
    <Box style={chip.group}>
      <Chip label="Filter" icon="filter-variant" onPress={() => setAsking('filter')} testID="button-filter" />
      <Chip label={`Sort: ${SORT_LABELS[sort.key]}`} onPress={() => setAsking('sort')} testID="button-sort" />
      <Chip label="By role" checked={grouped} onPress={() => onGroup(!grouped)} testID="chip-by-role" />
      <FilterChips filter={filter} onRemove={(key) => onFilter({ ...filter, [key]: undefined })} />
      {asking === 'filter' && (
        <FilterDialog filter={filter} results={results} onChange={onFilter} onClose={close} />
      )}
      {asking === 'sort' && (
        <OptionDialog
          title="Sort by"
          options={optionsOf(SORT_KEYS, SORT_LABELS)}
          value={sort.key}
          onChoose={(key) => onSort({ key })}
          onClose={close}
        />
      )}
    </Box>
  );
}

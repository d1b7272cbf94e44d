import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import { useChipStyles } from '@/components/ui/chip-styles';
import EmptyPanel from '@/components/ui/empty-panel';
import IconButton from '@/components/ui/icon-button';
import { useAwaitingRepair } from '@/hooks/use-awaiting-repair';
import { useRecords } from '@/hooks/use-records';
import { factionName } from '@/lib/catalogue/factions';
import { byFaction, byName } from '@/lib/collection/grouping';
import { countCopies, listFacts } from '@/lib/collection/tally';
import { FILTER_KEYS, type FilterKey, filterOf, filterUnits } from '@/lib/collection/unit-filter';
import { Box } from '@/platform/elements/box';

import FilterChips from './filter-chips';
import UnitListScreen from './unit-list-screen';

function removeFilters(...keys: FilterKey[]): void {
  router.setParams(Object.fromEntries(keys.map((key) => [key, undefined])));
}

const CLEAR = { label: 'Clear filters', onPress: (): void => removeFilters(...FILTER_KEYS) };

/** Collection while its address holds a filter: exactly those units, from both systems unless it names one. */
export default function FilteredCollection(): ReactNode {
  const chip = useChipStyles();
  const filter = filterOf(useLocalSearchParams());
  const units = filterUnits(useDeferredValue(useRecords('ownedUnit')), filter, useAwaitingRepair());
  const groups = byFaction(byName(units)).map(({ factionId, units: items }) => ({
    key: factionId,
    title: factionName(factionId),
    count: countCopies(items),
    items,
  }));

  return (
    <UnitListScreen
      title="Collection"
      subtitle={listFacts(units)}
      units={units}
      actions={<IconButton icon="close" testID="button-clear-filters" {...CLEAR} />}
      toolbar={
        <Box style={chip.group}>
          <FilterChips filter={filter} onRemove={removeFilters} />
        </Box>
      }
      renderList={(renderRow) => (
        <CardList
          groups={groups}
          keyOf={(unit) => unit.id}
          renderRow={renderRow}
          resetKey={JSON.stringify(filter)}
          empty={
            <EmptyPanel icon="filter-variant" title="No units match" message="Remove a filter to see more.">
              <Button {...CLEAR} />
            </EmptyPanel>
          }
        />
      )}
      testID="screen-collection"
    />
  );
}

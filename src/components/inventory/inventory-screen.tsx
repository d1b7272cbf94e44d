import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';

import EmptyCollection from '@/components/collection/empty-collection';
import { roleCard } from '@/components/collection/role-card';
import UnitListScreen from '@/components/collection/unit-list-screen';
import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import EmptyPanel from '@/components/ui/empty-panel';
import IconButton from '@/components/ui/icon-button';
import SearchField from '@/components/ui/search-field';
import { usePreference } from '@/hooks/use-preference';
import { useRecords } from '@/hooks/use-records';
import { byRole } from '@/lib/collection/grouping';
import { countCopies, listFacts } from '@/lib/collection/tally';
import type { UnitFilter } from '@/lib/collection/unit-filter';
import { flagPreference } from '@/services/preferences';

import InventoryControls from './inventory-controls';
import { useColumns } from './table-columns';
import TableHead from './table-head';
import { FIRST_SORT, useShownUnits } from './use-shown-units';

const byRolePreference = flagPreference('inventory-by-role', false);

export default function InventoryScreen(): ReactNode {
  const units = useDeferredValue(useRecords('ownedUnit'));
  const { columns, partsOf } = useColumns();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<UnitFilter>({});
  const [sort, setSort] = useState(FIRST_SORT);
  const [grouped, setGrouped] = usePreference(byRolePreference);
  const asked = useDeferredValue(query.trim());
  const shown = useShownUnits(units, asked, filter, sort);
  const groups = grouped ? byRole(shown).map(roleCard) : undefined;

  function showAll(): void {
    setQuery('');
    setFilter({});
  }

  return (
    <UnitListScreen
      wide
      title="Inventory"
      subtitle={units.length > 0 ? listFacts(shown) : undefined}
      back="/more"
      units={shown}
      partsOf={partsOf}
      actions={
        <IconButton
          icon="restore"
          label="Recently deleted"
          onPress={() => router.navigate('/deleted')}
          testID="button-open-deleted"
        />
      }
      toolbar={
        units.length > 0 && (
          <>
            <SearchField
              label="Search your units"
              value={query}
              onChange={setQuery}
              testID="search-inventory"
            />
            <InventoryControls
              filter={filter}
              sort={sort}
              grouped={grouped}
              results={countCopies(shown)}
              onFilter={setFilter}
              onSort={setSort}
              onGroup={setGrouped}
            />
            {columns.length > 0 && shown.length > 0 && (
              <TableHead columns={columns} sort={sort} onSort={setSort} />
            )}
          </>
        )
      }
      renderList={(renderRow) => (
        <CardList
          wide
          items={shown}
          groups={groups}
          foldable={!asked}
          keyOf={(unit) => unit.id}
          renderRow={renderRow}
          resetKey={JSON.stringify([asked, filter, sort, grouped])}
          empty={
            units.length === 0 ? (
              <EmptyCollection title="Nothing to list yet" />
            ) : (
              <EmptyPanel
                icon="magnify"
                title="No units match"
                message="Try fewer letters, or remove a filter."
              >
                <Button label="Show all" onPress={showAll} />
              </EmptyPanel>
            )
          }
          testID="list-inventory"
        />
      )}
      testID="screen-inventory"
    />
  );
}

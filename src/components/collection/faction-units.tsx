import type { ReactNode } from 'react';

import type { Fields } from '@contract/records/table';

import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import { factionName } from '@/lib/catalogue/factions';
import { bySubFactionAndRole } from '@/lib/collection/grouping';
import { roleCounters } from '@/lib/collection/role-counters';
import type { ShownUnit } from '@/lib/collection/shown-unit';

import CollectionHero from './collection-hero';
import { roleCard } from './role-card';
import RoleCounters from './role-counters';
import UnitRow from './unit-row';

function readOnlyRow(unit: ShownUnit, position?: CardPosition): ReactNode {
  return <UnitRow unit={unit} position={position} />;
}

/** One faction's units by sub-faction and role. It reads no store, and its rows are read-only unless given. */
export default function FactionUnits<U extends ShownUnit>({
  factionId,
  units,
  targets,
  colour,
  empty,
  renderRow,
}: {
  factionId: string;
  units: readonly U[];
  targets?: readonly Fields<'roleTarget'>[];
  colour?: string;
  empty?: ReactNode;
  renderRow?: (unit: U, position?: CardPosition) => ReactNode;
}): ReactNode {
  const groups = bySubFactionAndRole(units).map(({ subFactionId, ...group }) =>
    subFactionId
      ? { ...roleCard(group), key: `${subFactionId}-${group.role}`, heading: factionName(subFactionId) }
      : roleCard(group),
  );
  return (
    <CardList
      groups={groups}
      leading={6}
      keyOf={(unit) => unit.id}
      renderRow={renderRow ?? readOnlyRow}
      header={
        units.length > 0 && (
          <CollectionHero units={units} testID="hero-faction">
            <RoleCounters counters={roleCounters(factionId, units, targets)} colour={colour} />
          </CollectionHero>
        )
      }
      empty={empty}
      testID="list-faction-units"
    />
  );
}

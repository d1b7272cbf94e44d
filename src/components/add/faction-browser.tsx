import type { ReactNode } from 'react';

import { type GameSystem, SYSTEMS } from '@contract/vocabulary';

import CardList from '@/components/ui/card-list';
import { optionsOf } from '@/components/ui/option';
import Row from '@/components/ui/row';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useRecordsWhere } from '@/hooks/use-records';
import { allianceShelves } from '@/lib/catalogue/shelves';

/** What Add opens on. It needs only the factions, so it draws while the units and boxes load. */
export default function FactionBrowser({
  system,
  header,
  onSystem,
  onFaction,
}: {
  system: GameSystem;
  header: ReactNode;
  onSystem: (system: GameSystem) => void;
  onFaction: (factionId: string) => void;
}): ReactNode {
  const collected = new Set(useRecordsWhere('ownedUnit', 'system', system).map((unit) => unit.factionId));
  return (
    <CardList
      groups={allianceShelves(system, collected)}
      keyOf={(faction) => faction.id}
      renderRow={({ id, name }, position) => (
        <Row
          position={position}
          title={name}
          chevron
          onPress={() => onFaction(id)}
          testID={`row-browse-${id}`}
        />
      )}
      header={
        <>
          {header}
          <SegmentedSwitch
            label="Game system"
            options={optionsOf(SYSTEMS, SYSTEM_LABELS)}
            value={system}
            onChange={onSystem}
            testID="switch-add-system"
          />
        </>
      }
    />
  );
}

import type { ReactNode } from 'react';

import { type GameSystem, SYSTEMS } from '@contract/vocabulary';

import { optionsOf } from '@/components/ui/option';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useRecordsWhere } from '@/hooks/use-records';
import { allianceShelves } from '@/lib/catalogue/shelves';

/** What Add opens on. It needs only the factions, so it draws while the units and boxes load. */
export default function FactionBrowser({
  system,
  onSystem,
  onFaction,
}: {
  system: GameSystem;
  onSystem: (system: GameSystem) => void;
  onFaction: (factionId: string) => void;
}): ReactNode {
  const collected = new Set(useRecordsWhere('ownedUnit', 'system', system).map((unit) => unit.factionId));
  return (
    <>
      <SegmentedSwitch
        label="Game system"
        options={optionsOf(SYSTEMS, SYSTEM_LABELS)}
        value={system}
        onChange={onSystem}
        testID="switch-add-system"
      />
      {allianceShelves(system, collected).map(({ key, title, items }, index) => (
        <Section
          key={`${system} ${key}`}
          title={title}
          count={items.length}
          ruled
          startFolded={index > 0}
          testID={`section-${key}`}
        >
          {items.map(({ id, name }) => (
            <Row key={id} title={name} chevron onPress={() => onFaction(id)} testID={`row-browse-${id}`} />
          ))}
        </Section>
      ))}
    </>
  );
}

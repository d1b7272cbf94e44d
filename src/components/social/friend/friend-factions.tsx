import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { FriendCollection } from '@contract/api/shown.schema';
import { SYSTEMS } from '@contract/vocabulary';

import CollectionHero from '@/components/collection/collection-hero';
import FactionList from '@/components/collection/faction-list';
import EmptyPanel from '@/components/ui/empty-panel';
import { optionsOf } from '@/components/ui/option';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useBrowsedSystem } from '@/hooks/use-preference';
import { byFaction } from '@/lib/collection/grouping';

import { friendFactionLink } from '../links';

export default function FriendFactions({ owner, units }: FriendCollection): ReactNode {
  const [browsed] = useBrowsedSystem();
  const [chosen, setChosen] = useState(browsed);
  const systems = SYSTEMS.filter((system) => units.some((unit) => unit.system === system));
  const system = systems.includes(chosen) ? chosen : systems[0];
  const shown = units.filter((unit) => unit.system === system);

  return (
    <FactionList
      factions={byFaction(shown)}
      onOpen={(factionId) => router.push(friendFactionLink(owner.id, factionId))}
      header={
        <>
          {systems.length > 1 && (
            <SegmentedSwitch
              label="Game system"
              options={optionsOf(systems, SYSTEM_LABELS)}
              value={system}
              onChange={setChosen}
            />
          )}
          {shown.length > 0 && <CollectionHero units={shown} testID="hero-friend" />}
        </>
      }
      empty={
        <EmptyPanel
          icon="collection"
          title="No units yet"
          message={`Units appear here as ${owner.displayName} adds them.`}
        />
      }
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import FactionUnits from '@/components/collection/faction-units';
import EmptyPanel from '@/components/ui/empty-panel';
import { useFriendCollection } from '@/hooks/use-social';
import { factionName } from '@/lib/catalogue/factions';

import FetchedScreen from '../fetched-screen';
import { friendLink } from '../links';
import { shownOf } from '../unfetched';

export default function FriendFactionScreen(): ReactNode {
  const { id, factionId } = useLocalSearchParams<{ id: string; factionId: string }>();
  const query = useFriendCollection(id);
  return (
    <FetchedScreen
      query={query}
      title={factionName(factionId)}
      subtitle={shownOf(query)?.owner.displayName}
      back={friendLink(id)}
      testID="screen-friend-faction"
    >
      {({ owner, units }) => (
        <FactionUnits
          factionId={factionId}
          units={units.filter((unit) => unit.factionId === factionId)}
          empty={
            <EmptyPanel
              icon="collection"
              title="No units here"
              message={`Go back to see the rest of ${owner.displayName}’s collection.`}
            />
          }
        />
      )}
    </FetchedScreen>
  );
}

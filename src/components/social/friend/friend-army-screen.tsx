import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import EmptyPanel from '@/components/ui/empty-panel';
import Loading from '@/components/ui/loading';
import ScrollPage from '@/components/ui/scroll-page';
import { useUser } from '@/hooks/use-session';
import { useFriendCollection } from '@/hooks/use-social';

import FetchedScreen from '../fetched-screen';
import { friendLink } from '../links';
import TheirArmy from '../sharing/their-army';
import TheirArmyBar from '../sharing/their-army-bar';
import { shownOf } from '../unfetched';

export default function FriendArmyScreen(): ReactNode {
  const { id, armyId } = useLocalSearchParams<{ id: string; armyId: string }>();
  const isOwn = useUser()?.id === id;
  const query = useFriendCollection(id);
  const collection = shownOf(query);
  const army = collection?.armies.find((candidate) => candidate.id === armyId);

  return (
    <FetchedScreen
      query={query}
      title={army?.name ?? 'Army'}
      titleLines={1}
      subtitle={collection?.owner.displayName}
      back={friendLink(id)}
      footer={army && <TheirArmyBar army={army} friendId={isOwn ? null : id} />}
      testID="screen-friend-army"
    >
      {({ owner, units }) =>
        army ? (
          <TheirArmy army={army} units={units} />
        ) : (
          <ScrollPage>
            {query.isFetching ? (
              <Loading />
            ) : (
              <EmptyPanel
                icon="armies"
                title="This army has gone"
                message={`Go back to see ${owner.displayName}’s other lists.`}
              />
            )}
          </ScrollPage>
        )
      }
    </FetchedScreen>
  );
}

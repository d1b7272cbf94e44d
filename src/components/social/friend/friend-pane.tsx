import { type ReactNode, useState } from 'react';

import type { FriendCollection, Person } from '@contract/api/shown.schema';

import ActionMenu from '@/components/ui/action-menu';
import { goBack } from '@/components/ui/go-back';
import IconButton from '@/components/ui/icon-button';
import PageTabs from '@/components/ui/page-tabs';
import { useUser } from '@/hooks/use-session';
import { useFriendCollection } from '@/hooks/use-social';

import FetchedScreen from '../fetched-screen';
import { usePartings } from '../friends/use-partings';
import { socialLink } from '../links';
import ShowcaseWall from '../showcase/showcase-wall';
import { shownOf } from '../unfetched';
import FriendArmies from './friend-armies';
import FriendFactions from './friend-factions';

const PAGES = [
  { value: 'collection', label: 'Collection' },
  { value: 'armies', label: 'Armies' },
  { value: 'posts', label: 'Showcase' },
] as const;
type Page = (typeof PAGES)[number]['value'];

function FriendMenu({ friend, onParted }: { friend: Person; onParted: () => void }): ReactNode {
  const { remove, block } = usePartings(friend, onParted);
  return <ActionMenu title={friend.displayName} actions={[remove, block]} testID="menu-friend" />;
}

function renderPage(page: Page, collection: FriendCollection): ReactNode {
  const { id, displayName } = collection.owner;
  switch (page) {
    case 'collection':
      return <FriendFactions {...collection} />;
    case 'armies':
      return <FriendArmies {...collection} />;
    case 'posts':
      return (
        <ShowcaseWall
          source={{ friendId: id }}
          emptyMessage={`Finished units that ${displayName} chooses to show appear here.`}
        />
      );
  }
}

/** A friend's collection, armies and showcase, or the user's own as friends see them. */
export default function FriendPane({
  id,
  onClose,
}: {
  id: string;
  /** Given where the pane is beside the list of friends. */
  onClose?: () => void;
}): ReactNode {
  const isOwn = useUser()?.id === id;
  const query = useFriendCollection(id);
  const owner = shownOf(query)?.owner;
  const [page, setPage] = useState<Page>('collection');
  const back = socialLink('friends');

  return (
    <FetchedScreen
      query={query}
      title={owner?.displayName ?? 'Friend'}
      subtitle={isOwn ? 'As your friends see you' : undefined}
      back={back}
      actions={
        <>
          {owner && !isOwn && <FriendMenu friend={owner} onParted={onClose ?? (() => goBack(back))} />}
          {onClose && (
            <IconButton
              icon="close"
              label="Close this friend"
              onPress={onClose}
              testID="button-close-friend"
            />
          )}
        </>
      }
      testID="screen-friend"
    >
      {(collection) => (
        <PageTabs
          label="Friend"
          tabs={PAGES}
          value={page}
          onChange={setPage}
          renderPage={(shown) => renderPage(shown, collection)}
        />
      )}
    </FetchedScreen>
  );
}

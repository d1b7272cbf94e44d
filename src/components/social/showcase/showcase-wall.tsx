import { type ReactNode, useState } from 'react';

import PhotoViewer from '@/components/photos/photo-viewer';
import PictureCard from '@/components/photos/picture-card';
import PictureWall from '@/components/photos/picture-wall';
import EmptyPanel from '@/components/ui/empty-panel';
import { useWall } from '@/hooks/use-social';
import { factionName } from '@/lib/catalogue/factions';
import { unitName } from '@/lib/collection/shown-unit';
import { counted, joinFacts } from '@/lib/text/counted';
import type { WallSource } from '@/services/api/showcase-calls';

import MoreButton, { fetchMore } from '../more-button';
import Unfetched, { shownOf } from '../unfetched';
import HiddenPosts from './hidden-posts';
import PostActions from './post-actions';

export default function ShowcaseWall({
  source,
  header,
  emptyMessage,
  emptyAction,
}: {
  source: WallSource;
  header?: ReactNode;
  emptyMessage: string;
  emptyAction?: ReactNode;
}): ReactNode {
  const wall = useWall(source);
  const posts = shownOf(wall)?.pages.flatMap((page) => page.posts);
  const [openId, setOpenId] = useState<string>();
  const open = posts?.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);

  return (
    <>
      <PictureWall
        items={posts ?? []}
        keyOf={({ id }) => id}
        renderCard={({ id, unit, owner, photos }) => (
          <PictureCard
            photo={photos[0]}
            title={unitName(unit)}
            byline={owner.displayName}
            facts={joinFacts(
              factionName(unit.subFactionId ?? unit.factionId),
              photos.length > 1 && counted(photos.length, 'photo'),
            )}
            onPress={() => setOpenId(id)}
            testID={`card-post-${id}`}
          />
        )}
        header={header}
        footer={
          <>
            {!posts && <Unfetched query={wall} />}
            {posts?.length === 0 && !wall.hasNextPage && (
              <EmptyPanel icon="star-outline" title="Nothing on show yet" message={emptyMessage}>
                {emptyAction}
              </EmptyPanel>
            )}
            <MoreButton pages={wall} />
            {posts && <HiddenPosts source={source} />}
          </>
        }
        onEndReached={() => fetchMore(wall)}
      />
      {open && (
        <PhotoViewer
          photos={open.photos.map((photo) => ({
            ...photo,
            caption: joinFacts(open.owner.displayName, open.caption),
            takenAt: open.at,
          }))}
          startId={open.photos[0].id}
          titleOf={() => unitName(open.unit)}
          renderActions={() => <PostActions post={open} onLeave={close} />}
          onClose={close}
        />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';

import type { Audience } from '@contract/api/showcase.schema';

import PhotoSection from '@/components/photos/photo-section';
import Notice from '@/components/ui/notice';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Text from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useAlbum } from '@/hooks/use-photos';
import { useUser } from '@/hooks/use-session';
import { useOwnPost } from '@/hooks/use-social';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';

import Unfetched from '../unfetched';
import PostDialog from './post-dialog';

const STANDINGS: Record<Audience, string> = {
  friends: 'Shown to your friends',
  community: 'Shown to the community',
};

function PostControl({ unitId }: { unitId: string }): ReactNode {
  const isOffline = useIsOffline();
  const query = useOwnPost(unitId);
  const [editing, setEditing] = useState(false);
  const post = query.data;

  if (isOffline && !editing)
    return (
      <Notice
        icon="cloud-off-outline"
        message="You're offline. Choosing who sees these needs a connection."
      />
    );
  if (!post) return <Unfetched query={query} />;
  if (post.removed) return <Notice tone="warning" message="This unit’s post was removed after a report." />;
  return (
    <>
      <RowGroup bleed>
        <Row
          icon={post.audience ? 'eye-outline' : 'eye-off-outline'}
          title={post.audience ? STANDINGS[post.audience] : 'Show in showcase'}
          facts={post.audience ? post.caption : 'Only you see these photos until you do.'}
          chevron
          onPress={() => setEditing(true)}
          testID="row-post"
        />
      </RowGroup>
      {editing && <PostDialog unitId={unitId} post={post} onClose={() => setEditing(false)} />}
    </>
  );
}

/** Unit detail's showcase photos, and who sees them. Those of a unit that was moved back stay in its owner's view. */
export default function UnitShowcase({ unit }: { unit: OwnedUnit }): ReactNode {
  const user = useUser();
  const hasPhotos = useAlbum('showcase', unit.id).length > 0;
  const isFinished = unit.status === 'finished';
  if (!isFinished && !hasPhotos) return null;

  const control =
    isFinished && user ? (
      <PostControl unitId={unit.id} />
    ) : (
      <Text tone="muted">
        {isFinished ? 'Sign in' : 'Finish this unit'} to show these to friends or the community.
      </Text>
    );
  return (
    <PhotoSection kind="showcase" parentId={unit.id} subject={unitName(unit)}>
      {hasPhotos && control}
    </PhotoSection>
  );
}

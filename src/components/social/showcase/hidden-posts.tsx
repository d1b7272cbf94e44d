import { type ReactNode, useState } from 'react';

import type { ShowcasePost } from '@contract/api/showcase.schema';

import Thumbnail from '@/components/photos/thumbnail';
import Button from '@/components/ui/button';
import ControlRow from '@/components/ui/control-row';
import Dialog from '@/components/ui/dialog';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import { useWall } from '@/hooks/use-social';
import { useSocialAction } from '@/hooks/use-social-action';
import { unitName } from '@/lib/collection/shown-unit';
import { unhidePost, type WallSource } from '@/services/api/showcase-calls';

import MoreButton from '../more-button';

function HiddenRow({ post: { id, unit, owner, photos } }: { post: ShowcasePost }): ReactNode {
  const { act, busy } = useSocialAction();
  return (
    <ControlRow
      title={unitName(unit)}
      facts={owner.displayName}
      leading={<Thumbnail photo={photos[0]} />}
      trailing={
        <Button
          kind="text"
          label="Show"
          accessibleName={`Show ${unitName(unit)} again`}
          busy={busy}
          onPress={() => act((api) => unhidePost(api, id), { done: 'The post is back on show' })}
          testID="button-unhide-post"
        />
      }
    />
  );
}

/** Ends a wall from which the user has hidden posts, and brings them back. */
export default function HiddenPosts({ source }: { source: WallSource }): ReactNode {
  const hidden = useWall({ ...source, posts: 'hidden' });
  const posts = hidden.data?.pages.flatMap((page) => page.posts) ?? [];
  const [open, setOpen] = useState(false);
  if (open && posts.length === 0) setOpen(false);
  if (posts.length === 0) return null;

  return (
    <>
      <Row
        position="only"
        icon="eye-off-outline"
        title="Hidden posts"
        facts="Bring back what you have hidden here"
        chevron
        onPress={() => setOpen(true)}
        testID="row-hidden-posts"
      />
      {open && (
        <Dialog title="Hidden posts" onClose={() => setOpen(false)} testID="dialog-hidden-posts">
          <RowGroup bleed>
            {posts.map((post) => (
              <HiddenRow key={post.id} post={post} />
            ))}
          </RowGroup>
          <MoreButton pages={hidden} />
        </Dialog>
      )}
    </>
  );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { ShowcasePost } from '@contract/api/showcase.schema';

import { unitLink } from '@/components/collection/links';
import ActionMenu, { type MenuAction } from '@/components/ui/action-menu';
import { useUser } from '@/hooks/use-session';
import { useSocialAction } from '@/hooks/use-social-action';
import { unitName } from '@/lib/collection/shown-unit';
import { hidePost, unhidePost } from '@/services/api/showcase-calls';

import { usePartings } from '../friends/use-partings';
import ReportDialog from './report-dialog';

export default function PostActions({
  post,
  onLeave,
}: {
  post: ShowcasePost;
  onLeave: () => void;
}): ReactNode {
  const { id, unit, owner } = post;
  const isOwn = useUser()?.id === owner.id;
  const { act } = useSocialAction();
  const { block } = usePartings(owner, onLeave);
  const [reporting, setReporting] = useState(false);

  function openUnit(): void {
    onLeave();
    router.push(unitLink(unit.id));
  }

  function hide(): void {
    onLeave();
    void act((api) => hidePost(api, id), { done: 'Post hidden', undo: (api) => unhidePost(api, id) });
  }

  const actions: MenuAction[] = isOwn
    ? [
        {
          label: 'Open unit',
          facts: 'Change this post or take it down there',
          icon: 'collection',
          onPress: openUnit,
        },
      ]
    : [
        { label: 'Hide this post', icon: 'eye-off-outline', onPress: hide, testID: 'button-hide-post' },
        {
          label: 'Report this post',
          icon: 'alert-outline',
          onPress: () => setReporting(true),
          testID: 'button-report-post',
        },
        block,
      ];

  return (
    <>
      <ActionMenu title={unitName(unit)} actions={actions} testID="menu-post" />
      {reporting && <ReportDialog postId={id} onClose={() => setReporting(false)} />}
    </>
  );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { REPORT_REASONS, type ShowcasePost } from '@contract/api/showcase.schema';

import { unitLink } from '@/components/collection/links';
import ActionMenu, { type MenuAction } from '@/components/ui/action-menu';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useUser } from '@/hooks/use-session';
import { useSocialAction } from '@/hooks/use-social-action';
import { unitName } from '@/lib/collection/shown-unit';
import { hidePost, reportPost, unhidePost } from '@/services/api/showcase-calls';

import { usePartings } from '../friends/use-partings';
import { REASON_OPTIONS } from './options';

const reportFormSchema = z.object({ reason: z.enum(REPORT_REASONS, 'Choose a reason') });

function ReportDialog({ postId, onClose }: { postId: string; onClose: () => void }): ReactNode {
  const { act } = useSocialAction();
  const form = useZodForm(reportFormSchema, {});
  return (
    <FormDialog
      title="Report this post"
      submitLabel="Report"
      form={form}
      onSubmit={({ reason }) =>
        act((api) => reportPost(api, postId, reason), { done: 'Reported, and hidden from you' })
      }
      onClose={onClose}
      testID="dialog-report"
    >
      <FormChoice
        control={form.control}
        name="reason"
        label="What is wrong with it?"
        hint="Its owner is not told who reported it."
        options={REASON_OPTIONS}
        chips
      />
    </FormDialog>
  );
}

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

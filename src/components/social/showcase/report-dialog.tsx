import type { ReactNode } from 'react';
import { z } from 'zod';

import { REPORT_REASONS } from '@contract/api/showcase.schema';

import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useSocialAction } from '@/hooks/use-social-action';
import { reportPost } from '@/services/api/showcase-calls';

import { REASON_OPTIONS } from './options';

const reportFormSchema = z.object({ reason: z.enum(REPORT_REASONS, 'Choose a reason') });

export default function ReportDialog({
  postId,
  onClose,
}: {
  postId: string;
  onClose: () => void;
}): ReactNode {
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

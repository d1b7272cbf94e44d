import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import FieldRow from '@/components/ui/field-row';
import FormDate from '@/components/ui/form/form-date';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import FormWholeNumber from '@/components/ui/form/form-whole-number';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Notice from '@/components/ui/notice';
import DeleteButton from '@/components/ui/records/delete-button';
import { useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useFeature, useWorkspace } from '@/hooks/use-workspace';
import { formatMinutes, LONG_RUN_MINUTES } from '@/lib/sessions/durations';
import {
  type SessionDraft,
  sessionFormSchema,
  type SessionLog,
  sessionValues,
  type Subject,
} from '@/lib/sessions/session-form';
import { saveSession } from '@/repositories/sessions';
import { confirm, type NoticeAction } from '@/services/feedback';

import { sessionPhotosLink } from '../links';
import AdvancesField from './advances-field';
import SubjectField from './subject-field';

const TITLES = { stop: 'Save session', add: 'Log a past session', edit: 'Edit session' } as const;

function confirmLongRun(minutes: number): Promise<boolean> {
  return confirm({
    title: 'That is a long session',
    message: `Did you paint for all ${formatMinutes(minutes)}? If the timer was left running, shorten it first.`,
    confirmLabel: 'Save it all',
    cancelLabel: 'Change the length',
  });
}

function addPhotos(id: string): NoticeAction {
  return { label: 'Add photos', onPress: () => router.push(sessionPhotosLink(id)) };
}

export default function SessionDialog({
  purpose,
  session,
  onClose,
}: {
  purpose: keyof typeof TITLES;
  /** As it was when the form opened, which is how `useEditor` keeps it. */
  session: SessionDraft & { id?: string };
  onClose: () => void;
}): ReactNode {
  const { store } = useWorkspace();
  const { timeZone } = useSettings();
  const today = useToday();
  const save = useSave();
  const takesPhotos = useFeature('photos');
  const form = useZodForm(
    sessionFormSchema(session, timeZone, () => store.now()),
    sessionValues(session, timeZone),
  );
  const { control } = form;
  const { field: subject } = useController({ control, name: 'subject' });
  const { field: advances } = useController({ control, name: 'advances' });
  const isNew = purpose !== 'edit';

  function changeSubject(chosen: Subject): void {
    subject.onChange(chosen);
    advances.onChange({});
  }

  async function submit(log: SessionLog): Promise<object | undefined> {
    const doubtful = log.minutes > LONG_RUN_MINUTES && (isNew || log.minutes > session.minutes);
    if (doubtful && !(await confirmLongRun(log.minutes))) return undefined;
    return save((workspace) => saveSession(workspace, session.id, log, session), {
      done: isNew ? `${formatMinutes(log.minutes)} logged` : 'Session saved',
      undo: true,
      action: isNew && takesPhotos ? addPhotos : undefined,
    });
  }

  return (
    <FormDialog
      title={TITLES[purpose]}
      form={form}
      onSubmit={submit}
      onClose={onClose}
      secondary={
        isNew && session.id ? (
          <DeleteButton type="session" id={session.id} noun="session" onDeleted={onClose} />
        ) : null
      }
      testID="dialog-session"
    >
      {purpose === 'stop' && session.minutes > LONG_RUN_MINUTES && (
        <Notice
          tone="warning"
          message="Was the timer left on? Enter the time that you painted."
          testID="notice-long-run"
        />
      )}
      <FieldRow>
        <FormWholeNumber control={control} name="hours" label="Hours" selectTextOnFocus />
        <FormWholeNumber control={control} name="minutes" label="Minutes" selectTextOnFocus />
      </FieldRow>
      <FieldRow>
        <FormDate control={control} name="day" label="Day" latest={today} />
        <FormText control={control} name="time" label="Started at" inputMode="decimal" selectTextOnFocus />
      </FieldRow>
      <SubjectField value={subject.value} onChange={changeSubject} />
      {isNew && <AdvancesField subject={subject.value} value={advances.value} onChange={advances.onChange} />}
      <FormText control={control} name="note" label="Note" multiline />
    </FormDialog>
  );
}

import { millisecondsInHour, minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import { useEditor } from '@/hooks/use-editor';
import { useWorkspace } from '@/hooks/use-workspace';
import type { SessionDraft, Subject } from '@/lib/sessions/session-form';

import SessionDialog from './session-dialog';

/** Adds a session that was not timed. The form opens on the hour just gone. */
export default function LogPastButton({ subject }: { subject: Subject }): ReactNode {
  const { store } = useWorkspace();
  const editor = useEditor<SessionDraft>();

  function open(): void {
    const startedAt = new Date(store.now() - millisecondsInHour).toISOString();
    editor.open({
      startedAt,
      minutes: minutesInHour,
      unitId: subject.unitId,
      projectId: subject.projectId,
      note: '',
    });
  }

  return (
    <>
      <Button kind="text" label="Log a past session" onPress={open} testID="button-log-session" />
      {editor.record && <SessionDialog purpose="add" session={editor.record} onClose={editor.close} />}
    </>
  );
}

import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import { useEditor } from '@/hooks/use-editor';
import { useWorkspace } from '@/hooks/use-workspace';
import { minutesSince } from '@/lib/sessions/durations';

import SessionDialog from './session-dialog';

/** Opens the form that logs a timer. The timer runs on until that is saved, so cancelling loses nothing. */
export default function StopButton({
  running,
  label,
  testID,
}: {
  running: Saved<'session'>;
  label: string;
  testID: string;
}): ReactNode {
  const { store } = useWorkspace();
  const editor = useEditor<Saved<'session'>>();
  const stop = (): void => editor.open({ ...running, minutes: minutesSince(running.startedAt, store.now()) });
  return (
    <>
      <Button label={label} onPress={stop} testID={testID} />
      {editor.record && <SessionDialog purpose="stop" session={editor.record} onClose={editor.close} />}
    </>
  );
}

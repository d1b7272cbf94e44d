import type { ReactNode } from 'react';

import Button from '@/components/ui/button';

/** Files a project or a note under Done, or takes it out again. `said` is for the snackbar. */
export default function DoneButton({
  done,
  onChange,
}: {
  done: boolean;
  onChange: (done: boolean, said: string) => void;
}): ReactNode {
  return (
    <Button
      kind="outlined"
      icon={done ? 'restore' : 'check'}
      label={done ? 'Reopen' : 'Mark as done'}
      onPress={() => onChange(!done, done ? 'Reopened' : 'Marked as done')}
      testID="button-done"
    />
  );
}

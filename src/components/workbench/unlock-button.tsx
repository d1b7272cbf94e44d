import type { ReactNode } from 'react';

import IconButton from '@/components/ui/icon-button';

/** The pencil that unlocks a section, and the tick that closes it again. */
export default function UnlockButton({
  subject,
  unlocked,
  onChange,
}: {
  subject: string;
  unlocked: boolean;
  onChange: (unlocked: boolean) => void;
}): ReactNode {
  return (
    <IconButton
      icon={unlocked ? 'check' : 'pencil-outline'}
      label={`${unlocked ? 'Finish editing' : 'Edit'} ${subject}`}
      onPress={() => onChange(!unlocked)}
      testID={`button-edit-${subject}`}
    />
  );
}

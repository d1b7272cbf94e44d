import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';

export default function AnswerButtons({
  subject,
  busy,
  onAccept,
  onDecline,
}: {
  /** Completes both accessible names, as in "Accept Ash". */
  subject: string;
  busy: boolean;
  onAccept: () => void;
  onDecline: () => void;
}): ReactNode {
  return (
    <Cluster justify="end">
      <Button
        kind="text"
        label="Decline"
        accessibleName={`Decline ${subject}`}
        disabled={busy}
        onPress={onDecline}
        testID="button-decline"
      />
      <Button
        icon="check"
        label="Accept"
        accessibleName={`Accept ${subject}`}
        disabled={busy}
        onPress={onAccept}
        testID="button-accept"
      />
    </Cluster>
  );
}

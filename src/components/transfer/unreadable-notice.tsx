import type { ReactNode } from 'react';

import Notice from '@/components/ui/notice';
import { UNREADABLE } from '@/lib/files/unreadable';

export default function UnreadableNotice({
  reason,
  onDismiss,
}: {
  reason: string | null;
  onDismiss: () => void;
}): ReactNode {
  if (!reason) return null;
  return (
    <Notice
      tone="danger"
      title={UNREADABLE}
      message={`${reason} Nothing was changed.`}
      onDismiss={onDismiss}
      testID="notice-unreadable"
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Notice from '@/components/ui/notice';
import { useBackupAge } from '@/hooks/use-backup-age';
import { useStoreQuery } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { isRecent, REMINDER_DISMISSED_NOTE } from '@/lib/backup/backup-age';
import { reportFailure } from '@/services/feedback';

/** Once dismissed, it stays away as long as a backup stays recent. */
export default function BackupReminder(): ReactNode {
  const { store } = useWorkspace();
  const { age, isDue } = useBackupAge();
  const isDismissed = useStoreQuery((held) => isRecent(held.note(REMINDER_DISMISSED_NOTE), held.now()));
  if (!isDue || isDismissed) return null;
  return (
    <Notice
      icon="cellphone"
      title={age}
      message="Your collection is only on this device."
      action={{ label: 'Back up', onPress: () => router.navigate('/transfer') }}
      onDismiss={() => store.rewrite([], { [REMINDER_DISMISSED_NOTE]: store.now() }).catch(reportFailure)}
      testID="notice-backup"
    />
  );
}

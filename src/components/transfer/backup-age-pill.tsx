import type { ReactNode } from 'react';

import Pill from '@/components/ui/pill';
import { useBackupAge } from '@/hooks/use-backup-age';

export default function BackupAgePill(): ReactNode {
  const { age, isDue } = useBackupAge();
  return (
    <Pill
      label={age}
      tone={isDue ? 'danger' : 'muted'}
      icon={isDue ? 'alert-circle-outline' : undefined}
      testID="pill-backup-age"
    />
  );
}

import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useUser } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/hooks/use-workspace';
import { shareFile } from '@/platform/share';
import { backupFile, noteBackupMade, type PictureStore } from '@/repositories/backup';

import BackupAgePill from './backup-age-pill';
import JobRow from './job-row';
import UnreadableNotice from './unreadable-notice';
import { useFileImport } from './use-file-import';

export default function BackupSection(): ReactNode {
  const { store } = useWorkspace();
  const user = useUser();
  const today = useToday();
  const file = useFileImport();

  async function backUp(pictures?: Pick<PictureStore, 'read'>): Promise<void> {
    await shareFile({ title: `Sprueborn backup ${today}`, ...backupFile(store, pictures) });
    await noteBackupMade(store);
  }

  return (
    <Section title="Backup" icon="package-variant-closed" foldable={false}>
      <Cluster justify="between">
        <Text tone="muted">
          {user ? 'A copy to keep, beside your account’s.' : 'Only this device has your records.'}
        </Text>
        <BackupAgePill />
      </Cluster>
      <UnreadableNotice reason={file.failure} onDismiss={file.dismiss} />
      <RowGroup bleed>
        <JobRow
          icon="tray-arrow-up"
          title="Back up"
          facts="Every record, in one small file"
          job={() => backUp()}
          testID="button-backup"
        />
        <Row
          icon="restore"
          title="Restore a backup"
          facts={file.busy ? 'Reading the file…' : 'See what would change first. Nothing is deleted.'}
          chevron
          disabled={file.busy}
          onPress={file.choose}
          testID="button-restore"
        />
      </RowGroup>
    </Section>
  );
}

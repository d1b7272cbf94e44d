import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { usePhotoLibrary } from '@/hooks/use-photo-library';
import { useRecords } from '@/hooks/use-records';
import { useUser } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/hooks/use-workspace';
import type { PictureSource } from '@/lib/backup/photo-archive';
import { counted } from '@/lib/text/counted';
import { handOverFile } from '@/platform/share';
import { backupFile, noteBackupMade } from '@/repositories/backup';
import { confirm, notify } from '@/services/feedback';

import BackupAgePill from './backup-age-pill';
import JobRow from './job-row';
import UnreadableNotice from './unreadable-notice';
import { useFileImport } from './use-file-import';

const WAS_IT_SAVED = {
  title: 'Did you save the backup?',
  message:
    'It protects your records once it is somewhere else, such as a cloud drive or a message to yourself.',
  confirmLabel: 'Yes, saved',
  cancelLabel: 'Not yet',
};

export default function BackupSection(): ReactNode {
  const { store } = useWorkspace();
  const user = useUser();
  const library = usePhotoLibrary();
  const photos = useRecords('photo').length;
  const today = useToday();
  const file = useFileImport();

  async function backUp(pictures?: PictureSource): Promise<void> {
    const taken = await handOverFile({ title: `Sprueborn backup ${today}`, ...backupFile(store, pictures) });
    if (taken ?? (await confirm(WAS_IT_SAVED))) await noteBackupMade(store);
  }

  async function backUpWithPhotos(): Promise<void> {
    const missing: string[] = [];
    await backUp({
      readHeldThumbnail: library.readHeldThumbnail,
      read: async (id) => {
        const picture = await library.read(id);
        if (!picture) missing.push(id);
        return picture;
      },
    });
    if (missing.length > 0)
      notify(`The backup lacks ${counted(missing.length, 'photo')} that could not be found.`, {
        failure: true,
      });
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
        <JobRow
          icon="image-outline"
          title="Back up with photos"
          facts={
            photos > 0 ? `Every record and ${counted(photos, 'photo')}, in a zip` : 'You have no photos yet'
          }
          disabled={photos === 0}
          job={backUpWithPhotos}
          testID="button-backup-photos"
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

import { type Envelope, isDeleted, recordKey } from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';
import { isRecordType } from '@contract/records/table';

import type { RecordStore } from '@/db/record-store';
import { LAST_BACKUP_NOTE } from '@/lib/backup/backup-age';
import { type Backup, backupText } from '@/lib/backup/format';
import { photoArchive, photoIdsOf, type Pictures, type PictureSource } from '@/lib/backup/photo-archive';
import { planRestore, type RestoreItem, type RestorePlan } from '@/lib/backup/plan-restore';
import type { OutgoingFile } from '@/lib/files/file';

import { commit, type Committed, type Workspace } from './commit';

function liveRecord({ records }: RecordStore, { type, id }: Envelope): Envelope | undefined {
  const envelope = records.stored(type, id)?.envelope;
  const isLive = isRecordType(type) ? records.get(type, id) : envelope && !isDeleted(envelope);
  return isLive ? envelope : undefined;
}

/** Every live record as JSON or, given `pictures`, as a zip that holds the photos too. */
export function backupFile(store: RecordStore, pictures?: PictureSource): Omit<OutgoingFile, 'title'> {
  const backup: Backup = {
    createdAt: new Date(store.now()).toISOString(),
    records: store.records.everything().flatMap(({ envelope }) => liveRecord(store, envelope) ?? []),
  };
  const content = new TextEncoder().encode(backupText(backup));
  // A file that could not be restored must not pass for a backup.
  if (content.length > INPUT_LIMITS.backupJsonBytes) {
    throw new Error(
      'These records come to more than the 50 MB that a backup holds. Export them as JSON instead.',
    );
  }
  return pictures
    ? { kind: 'zip', content: photoArchive(content, photoIdsOf(backup), pictures) }
    : { kind: 'json', content };
}

export async function noteBackupMade(store: RecordStore): Promise<void> {
  await store.rewrite([], { [LAST_BACKUP_NOTE]: store.now() });
}

/** A restored backup that holds every record here, as on a new phone, counts as the last one made. */
export async function noteBackupRestored(store: RecordStore, backup: Backup): Promise<void> {
  const held = new Set(backup.records.map(recordKey));
  const holdsAll = store.records
    .everything()
    .every(
      ({ envelope }) =>
        held.has(recordKey(envelope)) || envelope.type === 'settings' || !liveRecord(store, envelope),
    );
  const madeAt = Math.min(Date.parse(backup.createdAt), store.now());
  if (holdsAll && madeAt > (store.note<number>(LAST_BACKUP_NOTE) ?? 0))
    await store.rewrite([], { [LAST_BACKUP_NOTE]: madeAt });
}

export function previewRestore(store: RecordStore, backup: Backup): RestorePlan {
  return planRestore(backup, (saved) => liveRecord(store, saved));
}

/** Writes the confirmed records, on any tier, and the pictures of every photo that is then here. */
export async function restoreBackup(
  workspace: Workspace,
  items: readonly RestoreItem[],
  photos?: { from: Pictures; to: { write(pictures: Pictures): Promise<void> } },
): Promise<Committed> {
  if (photos) {
    const confirmed = new Set(
      items.flatMap(({ envelope }) => (envelope.type === 'photo' ? envelope.id : [])),
    );
    const wanted = [...photos.from].filter(
      ([id]) => confirmed.has(id) || workspace.store.records.get('photo', id),
    );
    // Reading checks a picture, and one that is damaged must stop the restore before anything is written.
    for (const [, { full }] of wanted) await full();
    await photos.to.write(new Map(wanted));
  }
  return commit(workspace, (draft) => items.forEach(({ envelope }) => draft.putCells(envelope)), 'unlimited');
}

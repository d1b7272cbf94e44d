import { describeBackupAge, isRecent, LAST_BACKUP_NOTE } from '@/lib/backup/backup-age';

import { useStoreQuery } from './use-records';
import { useUser } from './use-session';

const WORTH_KEEPING = ['ownedUnit', 'army', 'paint', 'stashItem', 'session', 'note', 'spendEntry'] as const;

/** A backup is due from a guest who has records and no recent one, since nothing else holds a copy. */
export function useBackupAge(): { age: string; isDue: boolean } {
  const isGuest = !useUser();
  const age = useStoreQuery((store) => describeBackupAge(store.note(LAST_BACKUP_NOTE), store.now()));
  const isUnprotected = useStoreQuery(
    (store) =>
      !isRecent(store.note(LAST_BACKUP_NOTE), store.now()) &&
      WORTH_KEEPING.some((type) => store.records.all(type).length > 0),
  );
  return { age, isDue: isGuest && isUnprotected };
}

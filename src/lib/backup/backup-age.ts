import { counted } from '@/lib/text/counted';

/** Notes of the record store, each a moment in epoch milliseconds. */
export const LAST_BACKUP_NOTE = 'lastBackupAt';
export const REMINDER_DISMISSED_NOTE = 'backupReminderDismissedAt';

const DAY_MS = 24 * 60 * 60 * 1000;
const RECENT_DAYS = 14;

export function isRecent(moment: number | undefined, now: number): boolean {
  return moment !== undefined && now - moment <= RECENT_DAYS * DAY_MS;
}

export function describeBackupAge(lastBackupAt: number | undefined, now: number): string {
  if (lastBackupAt === undefined) return 'No backup yet';
  const days = Math.floor((now - lastBackupAt) / DAY_MS);
  return days < 1 ? 'Just backed up' : `Backed up ${counted(days, 'day')} ago`;
}

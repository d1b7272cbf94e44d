import { millisecondsInDay } from 'date-fns/constants';

import { counted } from '@/lib/text/counted';

/** Notes of the record store, each a moment in epoch milliseconds. */
export const LAST_BACKUP_NOTE = 'lastBackupAt';
export const REMINDER_DISMISSED_NOTE = 'backupReminderDismissedAt';

const RECENT_DAYS = 14;

export function isRecent(moment: number | undefined, now: number): boolean {
  return moment !== undefined && now - moment <= RECENT_DAYS * millisecondsInDay;
}

export function describeBackupAge(lastBackupAt: number | undefined, now: number): string {
  if (lastBackupAt === undefined) return 'No backup yet';
  const days = Math.floor((now - lastBackupAt) / millisecondsInDay);
  return days < 1 ? 'Just backed up' : `Backed up ${counted(days, 'day')} ago`;
}

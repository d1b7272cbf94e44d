export { default as BackupReminder } from './backup-reminder';
export { default as ImportPreviewScreen } from './preview/import-preview-screen';
export { default as TransferScreen } from './transfer-screen';

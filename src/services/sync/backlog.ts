import type { RecordStore } from '@/db/record-store';

import { dueUploads, refusedUploads } from '../photos/upload-queue';

/** Records and pictures that will reach the server by themselves. */
export function countWaiting(store: RecordStore): number {
  return store.records.unsettled().waiting.length + dueUploads(store).length;
}

/** Records and pictures that the server turned down. */
export function countRefused(store: RecordStore): number {
  return store.records.unsettled().refused.length + refusedUploads(store).length;
}

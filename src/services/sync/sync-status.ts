import { counted } from '@/lib/text/counted';

import { ApiError } from '../api/api-error';
import type { SyncProgress } from './sync-loop';

export interface SyncFacts extends SyncProgress {
  isSignedIn: boolean;
  waiting: number;
  /** Records that the server refused, or that this version cannot read. */
  stuck: number;
}

export interface SyncStatus {
  kind: 'local' | 'syncing' | 'waiting' | 'offline' | 'synced' | 'attention';
  label: string;
}

export function syncStatusOf({ isSignedIn, waiting, stuck, failure, syncedAt }: SyncFacts): SyncStatus {
  if (!isSignedIn) return { kind: 'local', label: 'On this device only' };
  // Trouble with the network or the server passes by itself. A full device does not.
  if (stuck > 0 || (failure && !(failure instanceof ApiError)))
    return { kind: 'attention', label: 'Needs attention' };
  if (waiting > 0)
    return { kind: failure ? 'offline' : 'waiting', label: `${counted(waiting, 'change')} waiting` };
  if (failure) return { kind: 'offline', label: 'Offline' };
  return syncedAt === null ? { kind: 'syncing', label: 'Syncing' } : { kind: 'synced', label: 'Synced' };
}

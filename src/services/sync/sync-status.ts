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
  detail: string;
  /** Changes that a failed pass left waiting. Those on their way are gone too soon to be worth a figure. */
  heldUp?: number;
}

const SAVED_HERE = 'Your changes are saved here, and sync by themselves once the server can be reached.';

export function syncStatusOf({ isSignedIn, waiting, stuck, failure, syncedAt }: SyncFacts): SyncStatus {
  if (!isSignedIn) {
    return { kind: 'local', label: 'On this device only', detail: 'Sign in to keep a copy off this device.' };
  }
  // Trouble with the network or the server passes by itself. A full device does not.
  if (failure && !(failure instanceof ApiError))
    return { kind: 'attention', label: 'Needs attention', detail: failure.message };
  if (stuck > 0) {
    return {
      kind: 'attention',
      label: 'Needs attention',
      detail: failure
        ? SAVED_HERE
        : 'The records below are safe on this device. Everything else syncs as usual.',
    };
  }
  const queue = `${counted(waiting, 'change')} waiting`;
  if (failure)
    return { kind: 'offline', label: waiting > 0 ? queue : 'Offline', detail: SAVED_HERE, heldUp: waiting };
  if (waiting > 0)
    return { kind: 'waiting', label: queue, detail: 'Saved here, and on the way to your account.' };
  if (syncedAt === null)
    return { kind: 'syncing', label: 'Syncing', detail: 'Looking for changes from your other devices.' };
  return { kind: 'synced', label: 'Synced', detail: 'Every record on this device is in your account.' };
}

import type { LiveSocket } from '../live/live';
import type { SyncProgress } from '../sync/sync-loop';

/** A signed-in account's running connection to the API. */
interface AccountLink {
  socket: LiveSocket;
  /** For when the network or the app comes back: reconnects and syncs without waiting out a backoff. */
  wake(): Promise<void>;
  /** As `wake`, and offers the refused records again. */
  retry(): Promise<void>;
}

export interface LinkState extends SyncProgress {
  /** Null for a guest, and until the code that syncs has loaded. */
  link: AccountLink | null;
  /** The socket is up. */
  isLive: boolean;
}

export const UNLINKED: LinkState = { link: null, isLive: false, syncedAt: null, failure: null };

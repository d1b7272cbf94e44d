import type { RecordStore } from '@/db/record-store';

import { fetchUser } from '../api/account-calls';
import { type ApiOptions, createApi } from '../api/client';
import { openLiveSocket } from '../live/live';
import { SyncEngine, type SyncOptions } from '../sync/sync-engine';
import { startSyncLoop } from '../sync/sync-loop';
import { type LinkState, UNLINKED } from './link-state';
import type { Session } from './session';

export interface LinkOptions extends Pick<SyncOptions, 'timeZone' | 'onRefusal'> {
  session: Session;
  store: RecordStore;
  url: string;
  token: string;
  report: (state: Partial<LinkState>) => void;
}

export function accountAccess(session: Session, url: string, token: string): Required<ApiOptions> {
  // If the disk refuses the sign-out, the next call meets the same answer and tries again.
  return { url, token, onSessionEnd: (reason) => void session.end(token, reason).catch(() => undefined) };
}

/** Keeps a signed-in account's records and user in step with the server. Returns the call that stops it. */
export function linkAccount({
  session,
  store,
  url,
  token,
  report,
  timeZone,
  onRefusal,
}: LinkOptions): () => void {
  const stopper = new AbortController();
  const access = accountAccess(session, url, token);
  const api = createApi(access);
  api.defaults.signal = stopper.signal;
  const socket = openLiveSocket(access, stopper.signal);

  function refreshUser(): void {
    // The remembered user serves until the next connection or sync answer asks again.
    fetchUser(api)
      .then((user) => session.replaceUser(user))
      .catch(() => undefined);
  }

  const engine = new SyncEngine({
    store,
    api,
    timeZone,
    onRefusal,
    socketId: () => socket.id,
    onTier: (tier) => tier !== session.state.getState().user?.tier && refreshUser(),
  });
  const { syncNow } = startSyncLoop(engine, store, report, stopper.signal);
  const unsubscribe = session.state.subscribe(({ user }, before) => {
    if (user?.id === store.space && user.tier !== before.user?.tier) void syncNow();
  });

  socket.on('records:changed', syncNow);
  socket.on('user:changed', refreshUser);
  socket.on('disconnect', () => report({ isLive: false }));
  socket.on('connect', () => {
    report({ isLive: true });
    refreshUser();
    void syncNow();
  });

  function wake(): Promise<void> {
    if (!socket.connected && !stopper.signal.aborted) socket.disconnect().connect();
    return syncNow();
  }

  function retry(): Promise<void> {
    engine.retryRefused();
    return wake();
  }

  report({ link: { socket, wake, retry } });
  return () => {
    unsubscribe();
    stopper.abort();
    report(UNLINKED);
  };
}

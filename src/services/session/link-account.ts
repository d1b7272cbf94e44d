import { fetchUser } from '../api/account-calls';
import { type Api, type ApiOptions, createApi } from '../api/client';
import { openLiveSocket } from '../live/live';
import { SyncEngine, type SyncOptions } from '../sync/sync-engine';
import { startSyncLoop } from '../sync/sync-loop';
import { UNLINKED } from './link-state';
import type { Session } from './session';

function accountAccess(session: Session, token: string): Required<ApiOptions> {
  return {
    url: session.apiUrl,
    token,
    // If the disk refuses the sign-out, the next call meets the same answer and tries again.
    onSessionEnd: (reason) => void session.end(token, reason).catch(() => undefined),
  };
}

/** A client whose 401 ends the session that the token belongs to. */
export function sessionApi(session: Session, token: string | null): Api {
  return createApi(token ? accountAccess(session, token) : { url: session.apiUrl });
}

/** Keeps a signed-in account's records and user in step with the server. Returns the call that stops it. */
export function linkAccount(
  session: Session,
  token: string,
  options: Pick<SyncOptions, 'store' | 'timeZone' | 'onRefusal'>,
): () => void {
  const { store } = options;
  const report = session.linkState.setState;
  const stopper = new AbortController();
  const api = sessionApi(session, token);
  api.defaults.signal = stopper.signal;
  const socket = openLiveSocket(accountAccess(session, token), stopper.signal);

  function refreshUser(): void {
    // The remembered user serves until the next connection or sync answer asks again.
    fetchUser(api)
      .then((user) => session.replaceUser(user))
      .catch(() => undefined);
  }

  const engine = new SyncEngine({
    ...options,
    api,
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

import { io, type Socket } from 'socket.io-client';

import { type ServerEvents, SOCKET_TRANSPORTS } from '@contract/api/events';

import { isSessionEnd } from '../api/api-error';
import type { ApiOptions } from '../api/client';

export type LiveSocket = Socket<ServerEvents, Record<string, never>>;

const REJOIN_MS = 5_000;

/** Connects, and keeps reconnecting until `signal` aborts or the session ends. */
export function openLiveSocket(
  { url, token, onSessionEnd }: Required<ApiOptions>,
  signal: AbortSignal,
): LiveSocket {
  const socket: LiveSocket = io(url, {
    auth: { token },
    transports: SOCKET_TRANSPORTS,
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries a lost connection by itself, but not one that the server closed or turned away.
  function rejoinLater(): void {
    clearTimeout(rejoin);
    if (!socket.active && !signal.aborted) rejoin = setTimeout(() => socket.connect(), REJOIN_MS);
  }

  socket.on('session:ended', onSessionEnd);
  socket.on('disconnect', rejoinLater);
  socket.on('connect_error', ({ message }) =>
    isSessionEnd(message) ? onSessionEnd(message) : rejoinLater(),
  );
  signal.addEventListener('abort', () => {
    clearTimeout(rejoin);
    socket.disconnect();
  });
  return socket;
}

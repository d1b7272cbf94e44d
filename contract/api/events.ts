import type { ErrorCode } from './errors';

/** WebSocket alone needs no sticky sessions in front of several API processes. */
export const SOCKET_TRANSPORTS: 'websocket'[] = ['websocket'];

export type SessionEnd = Extract<ErrorCode, 'signed-out' | 'account-deleted'>;

/**
 * What the server sends on the socket, which connects with `auth: { token }`.
 * A refused token gets a `connect_error` whose message is a `SessionEnd`.
 */
export interface ServerEvents {
  /** Another device changed this user's records. */
  'records:changed': () => void;
  /** The tier, display name or friend code changed. */
  'user:changed': () => void;
  /** The server closes the socket after this. */
  'session:ended': (reason: SessionEnd) => void;
  /** A photo's pictures have arrived, some time after its record. */
  'photo:stored': (photo: { id: string }) => void;
  'borrow:new': (request: { id: string }) => void;
  'borrow:update': (request: { id: string }) => void;
  /** One for each push that adds to the feed, naming its newest event. */
  'feed:new': (event: { id: string }) => void;
  /** A friendship began or ended, or something that this user could see was taken back. */
  'social:changed': () => void;
}

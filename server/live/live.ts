import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';

import { type ServerEvents, type SessionEnd, SOCKET_TRANSPORTS } from '@contract/api/events';

import { findViewer, type Viewer } from '../auth/sessions';
import type { Database } from '../db/database';

/** Devices only listen, so all that they send is their token. */
const LARGEST_MESSAGE_BYTES = 4096;

interface ProcessEvents {
  'end-sessions': (room: string, reason: SessionEnd) => void;
}

type Sockets = Server<Record<string, never>, ServerEvents, ProcessEvents, Viewer>;

/** The sockets of every API process on this database. */
export interface Live {
  /** Tells every device of these users, but for the one socket given. */
  send<E extends keyof ServerEvents>(
    to: { userIds: string[]; exceptSocket?: string },
    event: E,
    ...payload: Parameters<ServerEvents[E]>
  ): void;
  endSession(tokenHash: string): void;
  endAccount(userId: string): void;
  /** Devices see a lost connection, and reconnect to another process. */
  dropConnections(): void;
  close(): Promise<void>;
}

const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

export function startLive(server: HttpServer, db: Database, log: FastifyBaseLogger): Live {
  const io: Sockets = new Server(server, {
    transports: SOCKET_TRANSPORTS,
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    adapter: createAdapter(db.$client, {
      errorHandler: (err) => log.warn({ err }, 'A live update did not reach the other processes'),
    }),
  });

  io.use((socket, next) => {
    findViewer(db, socket.handshake.auth.token).then(
      (found) => {
        if (typeof found === 'string') return next(new Error(found));
        socket.data = found;
        next();
      },
      (err: unknown) => {
        log.error({ err }, 'A socket could not be identified');
        // A device retries a closed connection, but not a refused one.
        socket.conn.close();
      },
    );
  });
  io.on('connection', (socket) =>
    socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.tokenHash)]),
  );

  // One message does both, since two could overtake each other between processes.
  function endHere(room: string, reason: SessionEnd): void {
    io.local.to(room).emit('session:ended', reason);
    io.local.in(room).disconnectSockets();
  }
  io.on('end-sessions', endHere);

  function endEverywhere(room: string, reason: SessionEnd): void {
    endHere(room, reason);
    io.serverSideEmit('end-sessions', room, reason);
  }

  return {
    send({ userIds, exceptSocket }, event, ...payload) {
      // To socket.io, no rooms means everybody.
      if (userIds.length === 0) return;
      io.to(userIds.map(userRoom))
        .except(exceptSocket ?? [])
        .emit<keyof ServerEvents>(event, ...payload);
    },
    endSession: (tokenHash) => endEverywhere(sessionRoom(tokenHash), 'signed-out'),
    endAccount: (userId) => endEverywhere(userRoom(userId), 'account-deleted'),
    dropConnections: () => void io.engine.close(),
    close: () => io.close(),
  };
}

import { once } from 'node:events';
import { io } from 'socket.io-client';
import { afterAll, onTestFinished } from 'vitest';

import { SOCKET_TRANSPORTS } from '@contract/api/events';
import { nextStamp } from '@contract/envelope';
import { writeFields } from '@contract/records/codec';

import { type BackendOptions, startLocalBackend } from '../../dev/backend';
import { sendRequest } from './send-request';

/** A socket that closes with the test. `events` holds what it has heard, as `[name, ...payload]`. */
export async function connectSocket(url, who) {
  const socket = io(url, {
    transports: SOCKET_TRANSPORTS,
    auth: { token: who?.token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((...event) => events.push(event));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events, next: (name) => once(socket, name) };
}

/** The real API for one test file: `const backend = await testBackend()`. `who` is what `signIn` gave, or null. */
export async function testBackend(options?: BackendOptions) {
  const backend = await startLocalBackend(options);
  afterAll(backend.stop);

  async function call(who, route, body?, headers = {}) {
    const response = await sendRequest(backend.url, who, route, body, headers);
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return Object.assign(backend, {
    call,
    push: (who, records, since?) => call(who, 'POST /sync/push', { records, since }),
    pull: async (who, since = '') => (await call(who, `GET /sync?since=${since}`)).body,
    connect: (who) => connectSocket(backend.url, who),
    query: async (text, values?) => (await backend.context.db.$client.query(text, values)).rows,
  });
}

export function newRecord(type, id, fields, now = Date.now()) {
  return writeFields(type, id, undefined, fields, now);
}

export function newUnit(id, fields = {}, now = Date.now()) {
  return newRecord('ownedUnit', id, { name: `Unit ${id}`, factionId: 'necrons', ...fields }, now);
}

export function edited(envelope, patch, now = Date.now()) {
  return writeFields(envelope.type, envelope.id, envelope, patch, now);
}

export function deleted(envelope, now = Date.now()) {
  return { ...envelope, deletedAt: nextStamp(envelope, now) };
}

import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';

import { ERROR_STATUS } from '@contract/api/errors';
import { VENDORS } from '@contract/api/vendors';
import { recordKey } from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';
import { usageKey, usageOf } from '@contract/usage';

import { sha256 } from '../../server/secrets';
import { admitChanges, planPush } from '../../server/sync/admit';

const PAGE_RECORDS = 300;

const failure = (code) => [ERROR_STATUS[code], { code, message: code }];

function newAccount(provider) {
  const user = {
    id: randomUUID(),
    authProvider: provider,
    tier: 'free',
    tierSource: null,
    tierExpiresAt: null,
    friendCode: 'ABCD2345',
    displayName: 'Painter',
    currency: 'USD',
    includeLegacyInStats: true,
    createdAt: new Date().toISOString(),
  };
  // `writes` holds a random token for each stored change, so its length is the account's counter.
  return { user, records: new Map(), writes: [], peaks: {} };
}

function usageHeld({ records }) {
  const usage = new Map();
  for (const { envelope } of records.values()) {
    const taken = usageOf(envelope);
    if (taken) usage.set(usageKey(taken), (usage.get(usageKey(taken)) ?? 0) + taken.amount);
  }
  return usage;
}

function syncAnswer({ user, writes }, read, records) {
  const cursor = `${read}.${writes.at(-1) ?? ''}`;
  return { cursor, more: read < writes.length, serverTime: Date.now(), tier: user.tier, records };
}

function pull(account, read) {
  const unread = [...account.records.values()].filter(({ seq }) => seq > read);
  const page = unread.sort((a, b) => a.seq - b.seq).slice(0, PAGE_RECORDS);
  const records = page.map(({ envelope }) => envelope);
  return [200, { ...syncAnswer(account, page.at(-1)?.seq ?? read, records), mostHeld: account.peaks }];
}

function push(account, read, sent) {
  if (sent.length > INPUT_LIMITS.pushRecords) return failure('bad-request');
  const { user, records, writes } = account;
  const wasBehind = read < writes.length;
  const { changes, corrected, invalid } = planPush(sent, records, user.tier, Date.now());
  const { stored, refused, peaks } = admitChanges(changes, {
    tier: user.tier,
    usage: usageHeld(account),
    peaks: account.peaks,
  });
  account.peaks = peaks;
  for (const { after, unpaid } of stored) {
    records.set(recordKey(after), { envelope: after, unpaid, seq: writes.push(randomUUID()) });
  }
  const refusedKeys = new Set(refused.map(recordKey));
  const differing = corrected.filter((record) => !refusedKeys.has(recordKey(record)));
  const answer = syncAnswer(account, wasBehind ? read : writes.length, differing);
  return [refused.length > 0 ? ERROR_STATUS.limit : 200, { ...answer, refused, invalid }];
}

/** The account and sync endpoints in memory, as an axios adapter, with the controls that the local backend has. */
export function createFakeApi() {
  let database = { accounts: new Map(), sessions: new Map() };

  function startSession(name, provider) {
    if (!database.accounts.has(name)) database.accounts.set(name, newAccount(provider));
    const { user } = database.accounts.get(name);
    const token = randomUUID();
    database.sessions.set(sha256(token), { name, userId: user.id, signedOut: false });
    return { token, user: { ...user } };
  }

  const isOfDeleted = (session) => session && database.accounts.get(session.name)?.user.id !== session.userId;

  function settlePast(sessions) {
    const deleted = sessions.flatMap(({ tokenHash, signedOut }) => {
      const session = database.sessions.get(tokenHash);
      if (session) session.signedOut ||= signedOut;
      return isOfDeleted(session) ? tokenHash : [];
    });
    return [200, { deleted }];
  }

  function answer(route, token, { since = '0.', ...body }) {
    if (route === 'GET /capabilities')
      return [200, { providers: VENDORS, stores: [], lifetimeOfferEndsAt: null }];
    if (route === 'POST /auth/session') return [200, startSession(body.identityToken, body.provider)];
    if (route === 'POST /auth/past-sessions') return settlePast(body.sessions);
    const session = database.sessions.get(sha256(token ?? ''));
    if (isOfDeleted(session)) return failure('account-deleted');
    if (!session || session.signedOut) return failure('signed-out');
    const account = database.accounts.get(session.name);
    const [read, witness] = since.split('.');
    if (witness && !account.writes.includes(witness)) return failure('unknown-cursor');

    switch (route) {
      case 'GET /sync':
        return pull(account, Number(read));
      case 'POST /sync/push':
      case 'POST /sync/upload':
        return push(account, Number(read), body.records);
      case 'GET /account':
        return [200, account.user];
      case 'DELETE /auth/session':
        session.signedOut = true;
        return [204, null];
      case 'DELETE /account':
        database.accounts.delete(session.name);
        return [204, null];
      default:
        return failure('not-found');
    }
  }

  async function setTier({ token }, tier) {
    return {
      ...Object.assign(database.accounts.get(database.sessions.get(sha256(token)).name).user, { tier }),
    };
  }

  return {
    url: '',
    setTier,

    async adapter(config) {
      const token = config.headers.get('Authorization')?.replace('Bearer ', '');
      const input = config.data ? JSON.parse(config.data) : { ...config.params };
      const [status, body] = answer(`${config.method.toUpperCase()} ${config.url}`, token, input);
      const response = { status, statusText: '', headers: {}, data: JSON.stringify(body), config };
      if (config.validateStatus(status)) return response;
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    },

    async signIn({ account = randomUUID(), tier = undefined } = {}) {
      const signedIn = startSession(account, 'google');
      return tier ? { ...signedIn, user: await setTier(signedIn, tier) } : signedIn;
    },

    async backUp() {
      const copy = structuredClone(database);
      return async () => void (database = structuredClone(copy));
    },
  };
}

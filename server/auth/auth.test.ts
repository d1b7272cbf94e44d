import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { newRecord, newUnit, testBackend } from '../../test/support/backend';
import { randomToken, sha256 } from '../secrets';

const backend = await testBackend();
const { call, signIn, query, vendors } = backend;

const postSession = (body) => call(null, 'POST /auth/session', body);
const visit = (url) => call(null, `GET ${url}`);

function start(provider, secret, appUrl = 'sprueborn://signed-in') {
  const request = new URLSearchParams({ redirect_uri: appUrl, state: 'from-app', nonce: sha256(secret) });
  return visit(`/auth/${provider}/start?${request}`);
}

/** Goes where a browser would. Apple's answer is a page that posts a form. */
async function browse(provider, choice) {
  const secret = randomToken();
  const answer = await visit(`${(await start(provider, secret)).headers.get('location')}&${choice}`);
  const fields = [...String(answer.body).matchAll(/name="(\w+)" value="([^"]*)"/g)].map((field) =>
    field.slice(1),
  );
  const callBack = () =>
    provider === 'apple'
      ? call(null, 'POST /auth/apple/callback', new URLSearchParams(fields))
      : visit(answer.headers.get('location'));
  const [appUrl, fragment] = (await callBack()).headers.get('location').split('#');
  const outcome = Object.fromEntries(new URLSearchParams(fragment));
  return { appUrl, outcome, callBack, body: { provider, secret, identityToken: outcome.id_token } };
}

describe.each(['apple', 'google'])('signing in with %s', (provider) => {
  it('returns an identity token to the app, which buys one session', async () => {
    const { appUrl, outcome, callBack, body } = await browse(provider, 'account=first');
    expect([appUrl, outcome.state]).toEqual(['sprueborn://signed-in', 'from-app']);
    expect((await callBack()).status).toBe(400);

    const answers = await Promise.all([postSession(body), postSession(body)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    const { user } = answers.find(({ status }) => status === 200).body;
    expect(user).toMatchObject({
      authProvider: provider,
      tier: 'free',
      friendCode: expect.stringMatching(/^[^01OIL]{8}$/),
    });
    expect((await signIn({ account: 'first', provider })).user).toEqual(user);
  });

  it('tells the app of a cancel', async () => {
    expect((await browse(provider, 'cancel=yes')).outcome).toEqual({
      error: 'access_denied',
      state: 'from-app',
    });
  });
});

describe('identity tokens', () => {
  const seconds = Math.floor(Date.now() / 1000);

  it.each([
    ['another issuer', { iss: 'another-issuer' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: seconds - 300 }],
    ['no expiry', { exp: undefined }],
    ['an old issue time', { iat: seconds - 3600 }],
    ['another nonce', { nonce: sha256('another secret') }],
    ['no subject', { sub: undefined }],
  ])('refuses one with %s', async (_name, claims) => {
    const { status, body } = await postSession(await vendors.providers.google.identify('someone', claims));
    expect([status, body.code]).toEqual([401, 'identity-refused']);
  });

  it("refuses one that is unsigned, signed by another key, or the other provider's", async () => {
    const good = await backend.identify('someone');
    const claims = decodeJwt(good.identityToken);
    const { privateKey } = await generateKeyPair('RS256');
    const forged = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: 'local' })
      .sign(privateKey);
    const changes = [
      { identityToken: forged },
      { identityToken: new UnsecuredJWT(claims).encode() },
      { identityToken: '' },
      { provider: 'apple' },
    ];
    for (const change of changes)
      expect((await postSession({ ...good, ...change })).body.code).toBe('identity-refused');
    expect((await postSession(good)).status).toBe(200);
  });

  it("is returned to no address but the app's", async () => {
    for (const appUrl of ['https://elsewhere.test/', 'otherapp://back', 'no address']) {
      expect((await start('google', 'secret', appUrl)).status).toBe(400);
    }
  });
});

describe('sessions', () => {
  const expireIn = (who, interval) =>
    query('update sessions set expires_at = now() + $2::interval where token_hash = $1', [
      sha256(who.token),
      interval,
    ]);

  it('every route that is not open refuses a missing, unknown, expired or signed-out token', async () => {
    const [expired, signedOut] = await Promise.all([signIn(), signIn()]);
    await expireIn(expired, '-1 second');
    await call(signedOut, 'DELETE /auth/session');
    const { paths } = (await visit('/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods)
        .filter((method) => !methods[method].security)
        .map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(routes).toEqual(
      expect.arrayContaining([
        'GET /sync',
        'POST /sync/push',
        'POST /sync/upload',
        'POST /export',
        'POST /receipts',
        'DELETE /account',
      ]),
    );
    for (const route of routes) {
      for (const who of [null, { token: randomToken() }, expired, signedOut]) {
        const { status, body } = await call(who, route);
        expect([route, status, body.code]).toEqual([route, 401, 'signed-out']);
      }
    }
  });

  it('lasts longer for being used', async () => {
    const who = await signIn();
    await expireIn(who, '1 hour');
    await call(who, 'GET /account');
    const lasting = "select from sessions where user_id = $1 and expires_at > now() + interval '89 days'";
    expect(await query(lasting, [who.user.id])).toHaveLength(1);
  });
});

describe('the account', () => {
  it('has a display name of its own choosing and the synced settings, but no say in its tier', async () => {
    const who = await signIn();
    await backend.push(who, [newRecord('settings', 'settings', { currency: 'GBP' })]);
    const { body } = await call(who, 'PATCH /account', { displayName: ' Brush 🎨 ', tier: 'hero' });
    expect(body).toMatchObject({ displayName: 'Brush 🎨', currency: 'GBP', tier: 'free' });
    for (const displayName of [' ', 'x'.repeat(41), 'a\0b', '\u200b\u3164', 'Ash\u202e', 'a\u2028b']) {
      expect((await call(who, 'PATCH /account', { displayName })).status).toBe(400);
    }
  });

  it("when deleted leaves only token hashes, tells its other devices and revokes Apple's token", async () => {
    const phone = (await postSession((await browse('apple', 'account=leaver')).body)).body;
    const tablet = await signIn({ account: 'leaver', provider: 'apple', tier: 'premium' });
    await backend.push(tablet, [newUnit('a', { quantity: 99 })]);

    expect((await call(phone, 'DELETE /account')).status).toBe(204);

    expect(vendors.providers.apple.revoked).toContain('leaver');
    expect(await call(tablet, 'GET /sync')).toMatchObject({ status: 401, body: { code: 'account-deleted' } });
    for (const { tablename } of await query("select tablename from pg_tables where schemaname = 'public'")) {
      expect(
        await query(`select * from ${tablename} kept where kept::text ~ $1`, [`${phone.user.id}|leaver`]),
      ).toEqual([]);
    }
    expect((await signIn({ account: 'leaver', provider: 'apple' })).user.id).not.toBe(phone.user.id);
  });
});

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';

import { newUnit, testBackend } from '../../test/support/backend';

const SCRIPT = `entry-${'a'.repeat(32)}.js`;
const LIMIT = 10;

const webDir = mkdtempSync(path.join(tmpdir(), 'sprueborn-web-'));
afterAll(() => rmSync(webDir, { recursive: true }));
writeFileSync(path.join(webDir, 'index.html'), '<title>App</title><script>start()</script>');
writeFileSync(path.join(webDir, SCRIPT), 'plain');
writeFileSync(path.join(webDir, `${SCRIPT}.gz`), gzipSync('precompressed'));

const settings = { REQUESTS_PER_MINUTE: String(LIMIT), TRUST_PROXY: '127.0.0.1' };
const { call, signIn, query, databaseUrl } = await testBackend({ webDir, settings });
const otherProcess = await testBackend({ settings: { ...settings, DATABASE_URL: databaseUrl } });
const get = (url, headers?, who?) => call(who, `GET ${url}`, undefined, headers);

it('docs/openapi.json describes the routes; `npx vitest run server/http -u` rewrites it', async () => {
  const { body } = await get('/openapi.json');
  await expect(`${JSON.stringify(body, null, 2)}\n`).toMatchFileSnapshot('../../docs/openapi.json');
});

it("serves the page for the app's own routes, and a 404 for a missing file", async () => {
  for (const url of ['/', '/social', '/army/1']) {
    const { body, headers } = await get(url, { accept: 'text/html' });
    expect(String(body)).toContain('<title>App</title>');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toMatch(
      /script-src 'self' 'wasm-unsafe-eval' 'sha256-[^']+';/,
    );
    expect(headers.has('cross-origin-opener-policy')).toBe(false);
  }
  expect(await get('/missing.js')).toMatchObject({ status: 404, body: { code: 'not-found' } });
});

it('serves hashed files precompressed and for good', async () => {
  const { body, headers } = await get(`/${SCRIPT}`, { 'accept-encoding': 'br, gzip' });
  expect([String(body), headers.get('cache-control')]).toEqual([
    'precompressed',
    expect.stringContaining('immutable'),
  ]);
});

it.each(['br', 'gzip', 'identity'])(
  'sends large answers as %s to a device that asks for it',
  async (encoding) => {
    const who = await signIn();
    await call(who, 'POST /sync/push', { records: Array.from({ length: 40 }, (_, id) => newUnit(`é${id}`)) });
    for (const [url, list] of [
      ['/sync', 'records'],
      [`/friends/${who.user.id}/collection`, 'units'],
    ]) {
      const { body, headers } = await get(url, { 'accept-encoding': encoding }, who);
      expect([headers.get('content-encoding') ?? 'identity', body[list].length]).toEqual([encoding, 40]);
    }
  },
);

it("lets the app's origin call it, and no other", async () => {
  const allowed = async (origin) =>
    (await get('/health', { origin })).headers.get('access-control-allow-origin');
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('https://elsewhere.test')).toBeNull();
});

it('limits each account by itself, and others by the address that the proxy saw', async () => {
  const [busy, quiet] = await Promise.all([signIn(), signIn()]);
  const from = (address, who?) => get('/account', { 'x-forwarded-for': address }, who);
  for (let sent = 0; sent < LIMIT; sent++) {
    expect((await from('192.0.2.1', busy)).status).toBe(200);
    expect((await from(`198.51.100.${sent}, 192.0.2.1`, { token: `wrong-${sent}` })).status).toBe(401);
  }

  const refused = await from('192.0.2.1', busy);
  expect([refused.status, refused.body.code, refused.headers.has('retry-after')]).toEqual([
    429,
    'rate-limited',
    true,
  ]);
  expect((await from('192.0.2.1')).status).toBe(429);
  expect((await from('192.0.2.1', quiet)).status).toBe(200);
  expect((await from('192.0.2.2')).status).toBe(401);
});

it('holds one limit across processes, counts receipts apart, and starts again after the minute', async () => {
  const who = await signIn();
  const burst = async (route, times, body?) => {
    const sent = Array.from({ length: times }, (_, turn) =>
      (turn % 2 ? call : otherProcess.call)(who, route, body),
    );
    return (await Promise.all(sent)).filter(({ status }) => status !== 429).length;
  };
  expect(await burst('GET /account', 2 * LIMIT)).toBe(LIMIT);
  expect(await burst('POST /receipts', 4, {})).toBe(1);
  await query('update request_counts set ends_at = now() where caller = $1', [who.user.id]);
  expect(await burst('GET /account', 2 * LIMIT)).toBe(LIMIT);
});

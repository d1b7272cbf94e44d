import { expect, it } from 'vitest';

import { readSettings } from './settings';

const DATABASE_URL = 'postgres://localhost/sprueborn';

it('needs only a database, and then listens on loopback and trusts no proxy or test purchase', () => {
  const settings = readSettings({ DATABASE_URL, GOOGLE_CLIENT_ID: '' });
  expect(settings).toMatchObject({ host: '127.0.0.1', trustProxy: [], acceptTestPurchases: false });
  expect(settings.credentials).toEqual({});
});

it('names every setting at fault, and repeats no value', () => {
  const read = () =>
    readSettings({
      PORT: 'web',
      GOOGLE_CLIENT_ID: 'id',
      PLAY_PACKAGE_NAME: 'app',
      PLAY_PRIVATE_KEY: 'a secret',
    });
  expect(read).toThrowErrorMatchingInlineSnapshot(`
    [SettingsError: Sprueborn cannot start:
      DATABASE_URL is not set.
      PORT must be a whole number from 0 to 65535.
      GOOGLE_CLIENT_SECRET is not set, but GOOGLE_CLIENT_ID is.
      PLAY_CLIENT_EMAIL is not set, but PLAY_PACKAGE_NAME is.
      PLAY_PRIVATE_KEY must be an RSA private key in PEM form.]
  `);
});

it.each([
  ['DATABASE_URL', 'postgres://user:pass#word@localhost/sprueborn'],
  ['PUBLIC_URL', 'api.test'],
  ['PUBLIC_URL', 'https://api.test/sprueborn'],
])('refuses %s=%s', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`${name} must`);
});

it('knows the app by its scheme and origins, and by nothing that only resembles them', () => {
  const { isAppUrl } = readSettings({
    DATABASE_URL,
    PUBLIC_URL: 'https://api.test',
    APP_URLS: 'sprueborn://, https://app.test',
  });
  const own = ['sprueborn://signed-in', 'https://api.test/welcome', 'https://app.test'];
  const others = [
    'other://signed-in',
    'http://app.test',
    'https://app.test.other.test',
    'https://app.test@other.test',
    'https://app.test:8443',
  ];
  expect([...own, ...others].filter((url) => isAppUrl(new URL(url)))).toEqual(own);
});

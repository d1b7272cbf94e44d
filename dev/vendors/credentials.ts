import { generateKeyPairSync, type KeyObject } from 'node:crypto';

// Made afresh by each process, so that no key is ever committed.
export const EC_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const RSA_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

function pem(key: KeyObject): string {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** The API's settings for the local vendors, which check them as the real ones would. */
export const LOCAL_CREDENTIALS = {
  APPLE_SERVICES_ID: 'local.sprueborn.sign-in',
  APPLE_TEAM_ID: 'LOCALTEAM',
  APPLE_KEY_ID: 'LOCALKEY',
  APPLE_PRIVATE_KEY: pem(EC_KEYS.privateKey),
  GOOGLE_CLIENT_ID: 'local-google-client',
  GOOGLE_CLIENT_SECRET: crypto.randomUUID(),
  APP_STORE_BUNDLE_ID: 'local.sprueborn',
  APP_STORE_ISSUER_ID: 'local-issuer',
  APP_STORE_KEY_ID: 'LOCALKEY',
  APP_STORE_PRIVATE_KEY: pem(EC_KEYS.privateKey),
  PLAY_PACKAGE_NAME: 'local.sprueborn',
  PLAY_CLIENT_EMAIL: 'play@sprueborn.test',
  PLAY_PRIVATE_KEY: pem(RSA_KEYS.privateKey),
};

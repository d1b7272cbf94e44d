import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { users } from '../server/account/tables';
import { DatabaseUnreachableError } from '../server/db/database';
import { startLocalApi } from './api';
import { devDatabaseName, ensureDatabase } from './database';
import { freePort } from './free-port';
import { seedFriends } from './seed-friends';
import { testAccounts } from './test-accounts';
import { createLocalVendors } from './vendors/local-vendors';

const DATA_DIR = path.join(__dirname, '.data');
const API_PORT = 3000;
const APP_PORT = 8081;

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('--lan needs a network connection, and this machine has none.');
  return found.address;
}

/** False when PostgreSQL cannot be reached, which leaves the app to guests. */
async function startBackend(url: string, onLan: boolean): Promise<boolean> {
  try {
    const settings = {
      DATABASE_URL: await ensureDatabase(devDatabaseName()),
      HOST: onLan ? '0.0.0.0' : '127.0.0.1',
      MEDIA_DIR: path.join(DATA_DIR, 'media'),
      WEB_DIR: DATA_DIR,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    };
    const vendors = await createLocalVendors(url, path.join(DATA_DIR, 'sales.json'));
    const { context } = await startLocalApi({ url, vendors, settings });
    if ((await context.db.$count(users)) === 0) {
      console.log('Filling the test accounts, once…');
      await seedFriends(url, testAccounts(url, vendors));
    }
    return true;
  } catch (error) {
    if (!(error instanceof DatabaseUnreachableError)) throw error;
    console.warn(
      `\n${error.message}\nStart PostgreSQL there, or set DATABASE_URL to a server where you may create databases, then run this again.`,
    );
    return false;
  }
}

/** Resolves with Expo's exit code. Stopping this process stops it too. */
async function runExpo(port: number, apiUrl: string, host: string, onLan: boolean): Promise<number> {
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      __dirname,
      '--web',
      '--port',
      String(port),
      onLan ? '--lan' : '--localhost',
    ],
    {
      stdio: 'inherit',
      env: {
        BROWSER: 'none',
        // Expo's version and account checks would stop a start with no internet.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // A lazily bundled import from outside dev/ is not found.
        EXPO_NO_METRO_LAZY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  const [code] = await once(expo, 'exit');
  return code ?? 0;
}

async function main(): Promise<void> {
  const { lan: onLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = onLan ? lanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${await freePort(API_PORT)}`;
  const hasApi = await startBackend(apiUrl, onLan);
  const appPort = await freePort(APP_PORT);

  console.log(`
Sprueborn
  App            http://localhost:${appPort}
  API            ${hasApi ? apiUrl : 'not running, so the app works for guests only'}
  Test sign-in   ${hasApi ? `${apiUrl}/local, opened by the app's Apple and Google buttons` : 'not running'}
  Phone          ${onLan ? `exp://${host}:${appPort}; anyone on this network can use the test accounts` : 'npm run dev -- --lan'}
`);
  // The API runs in this process, so it ends with Expo.
  process.exit(await runExpo(appPort, apiUrl, host, onLan));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});

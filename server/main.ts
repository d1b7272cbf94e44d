import { access, constants, mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildApi } from './api';
import { DatabaseUnreachableError } from './db/database';
import { readSettings, SettingsError } from './settings';
import { VENDOR_ADDRESSES } from './vendors/addresses';

const SHUTDOWN_GRACE_MS = 20_000;

function blame(fault: string): (error: Error) => never {
  return ({ message }) => {
    throw new SettingsError([`${fault} (${message}).`]);
  };
}

async function prepareFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await access(folder, constants.R_OK | constants.W_OK);
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await prepareFolder(settings.mediaDir).catch(blame('MEDIA_DIR must be a folder that can be written to'));
  const { app } = await buildApi(settings, VENDOR_ADDRESSES);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'Stopping');
      void sleep(SHUTDOWN_GRACE_MS, null, { ref: false }).then(() => process.exit(1));
      void app.close();
    });
  }
  await app
    .listen({ host: settings.host, port: settings.port })
    .catch(blame('HOST and PORT must be free to listen on'));
}

main().catch((error: unknown) => {
  const isExplained = error instanceof SettingsError || error instanceof DatabaseUnreachableError;
  console.error(isExplained ? error.message : error);
  process.exit(1);
});

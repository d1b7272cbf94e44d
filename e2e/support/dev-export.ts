import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv, { type Options } from 'sirv';

import { expoExport, ROOT } from '../../scripts/expo-export';
import { describeFirstScreen } from '../../scripts/first-screen-size';
import { finishWebExport } from '../../scripts/web/finish-export';

export const DEV_WEB_DIR = join(ROOT, 'dev/dist');

const STAMP = join(DEV_WEB_DIR, '.sources');
const SOURCES = [
  'src',
  'contract',
  'dev',
  'assets',
  'scripts/web',
  'app.json',
  'babel.config.js',
  'metro.shared.js',
  'package-lock.json',
];
const NOT_BUNDLED = /^(dist|node_modules|expo-env\.d\.ts|\..*)$|\.test\.tsx?$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_BUNDLED.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

function hashSources() {
  const hash = createHash('sha1');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source))))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the development entry for the web, unless the last export was of the same sources. */
async function exportDevApp(): Promise<string> {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return DEV_WEB_DIR;
  expoExport(['--platform', 'web', '--output-dir', 'dist', './dev'], { EXPO_PUBLIC_API_URL: '' });
  await finishWebExport(DEV_WEB_DIR, 'quickest');
  writeFileSync(STAMP, sources);
  console.error(describeFirstScreen(DEV_WEB_DIR));
  return DEV_WEB_DIR;
}

/** Serves a web export on a free port. */
export async function serveFolder(folder: string, options?: Options): Promise<{ url: string; stop(): void }> {
  const server = createServer(sirv(folder, { single: true, etag: true, ...options })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export async function serveDevApp(): Promise<{ url: string; stop(): void }> {
  return serveFolder(await exportDevApp());
}

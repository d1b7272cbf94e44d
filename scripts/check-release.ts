import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundleApi } from './bundle-api';
import { expoExport, ROOT } from './expo-export';
import { finishWebExport } from './web/finish-export';

const OUTPUT = 'dist/release-check';
const STAND_INS = /^(dev|test|e2e|bench)\/|^(src|server|contract)\/.*\.test\.tsx?$/;

function filesIn(folder: string, extension: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(folder, name), 'utf8'));
}

function appSources(platform: string): string[] {
  return filesIn(join(ROOT, OUTPUT, '_expo/static/js', platform), '.map')
    .flatMap((map): string[] => JSON.parse(map).sources)
    .map((source) => source.replace(ROOT, '').replace(/^\//, ''));
}

/** esbuild heads each bundled file with its path. */
function apiSources(folder: string): string[] {
  return filesIn(folder, '.mjs').flatMap((code) =>
    [...code.matchAll(/^\/\/ (\S+\.ts)$/gm)].map(([, path]) => path),
  );
}

function check(name: string, sources: string[], entry: string): void {
  // Without its own entry, the list is in a form in which a stand-in would go unnoticed too.
  if (!sources.includes(entry)) throw new Error(`The ${name} bundle's sources do not list ${entry}`);
  const standIns = sources.filter((source) => STAND_INS.test(source));
  if (standIns.length > 0) throw new Error(`The ${name} bundle holds stand-ins: ${standIns.join(', ')}`);
  console.log(`${name}: ${sources.length} modules, none from dev/ or test/`);
}

async function main(): Promise<void> {
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // Minifying takes minutes, and the browser tests run the same code minified.
  expoExport(['--platform', 'all', '--source-maps', '--no-minify', '--output-dir', OUTPUT, ...bytecode]);
  for (const platform of ['web', 'ios', 'android']) check(platform, appSources(platform), 'index.ts');
  await finishWebExport(join(ROOT, OUTPUT), 'quickest');

  const api = join(ROOT, OUTPUT, 'api');
  await bundleApi(api);
  check('API', apiSources(api), 'server/main.ts');
}

void main();

import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
const ENTRIES = ['server/main.ts', 'server/moderate.ts'];

/** Packages stay outside the bundle, so `outdir` must be inside the project, where Node finds them. */
export async function bundleApi(outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ENTRIES,
    entryNames: '[name]',
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    define: { __dirname: 'import.meta.dirname' },
  });
  await cp(path.join(ROOT, 'server/db/migrations'), path.join(outdir, 'migrations'), { recursive: true });
}

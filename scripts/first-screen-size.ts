import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sumBy } from '@/lib/lists/sum-by';

export const FIRST_SCREEN_GOAL_BYTES = 560_000;

/** The gzipped size of every script that a web export's page loads before it draws. */
export function firstScreenGzipBytes(webDir: string): number {
  const page = readFileSync(join(webDir, 'index.html'), 'utf8');
  return sumBy(
    page.matchAll(/<script[^>]* src="([^"]+)"/g),
    ([, path]) => gzipSync(readFileSync(join(webDir, path))).length,
  );
}

export function describeFirstScreen(webDir: string): string {
  return `First screen: ${Math.round(firstScreenGzipBytes(webDir) / 1000)} kB gzip (goal ${FIRST_SCREEN_GOAL_BYTES / 1000} kB)`;
}

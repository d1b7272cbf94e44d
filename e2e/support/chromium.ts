import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

function find(names: string[]): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ||
    names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!path)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
  return path;
}

export function chromiumPath(): string {
  return find(BROWSERS);
}

/** The headless shell where there is one. It builds no window for each test, and has no camera. */
export function lightestChromiumPath(): string {
  return find(['chromium-headless-shell', ...BROWSERS]);
}

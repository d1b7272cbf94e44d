// Photographs routes at each width and in each skin, in one browser run. See docs/ui-kit.md.
import { chromium, type Page } from '@playwright/test';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Tier } from '@contract/tiers';

import type { ThemeMode } from '@/theme/skins';

import { chromiumPath } from './support/chromium';
import { serveDevApp } from './support/dev-export';
import { openAppIn, setTextSize } from './support/open-app';

const SETTLE_MS = 400;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: 'test-results/screenshots' },
    widths: { type: 'string', default: '420' },
    height: { type: 'string', default: '900' },
    skins: { type: 'string', default: 'light' },
    tier: { type: 'string', default: 'hero' },
    sample: { type: 'string', default: '200' },
    text: { type: 'string', default: '100' },
    welcome: { type: 'boolean', default: false },
    script: { type: 'string' },
  },
});

async function photograph(page: Page, path: string, width: string, skin: string) {
  const entry = options.welcome ? { guest: false } : { sample: Number(options.sample) };
  await page.setViewportSize({ width: Number(width), height: Number(options.height) });
  await openAppIn(page, { path, skin: skin as ThemeMode, tier: options.tier as Tier, ...entry });

  const route = path.match(/[\w-]+/g)?.join('-') ?? 'home';
  const shot = async (name?: string) => {
    const file = join(options.out, `${[route, name, width, skin].filter(Boolean).join('-')}.png`);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: file });
    console.log(file);
  };
  await shot();
  if (options.script)
    await (
      await import(pathToFileURL(resolve(options.script)).href)
    ).default({ page, shot, path, width: Number(width), skin });
}

async function main() {
  const app = await serveDevApp();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await (await browser.newContext({ baseURL: app.url, serviceWorkers: 'block' })).newPage();
    await setTextSize(page, Number(options.text));
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    page.on('pageerror', console.error);
    for (const path of positionals.length > 0 ? positionals : ['/']) {
      for (const width of options.widths.split(',')) {
        for (const skin of options.skins.split(',')) await photograph(page, path, width, skin);
      }
    }
  } finally {
    await browser.close();
    app.stop();
  }
}

void main();

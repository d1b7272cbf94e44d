import { mergeTests, type Page } from '@playwright/test';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as onApi } from './account-fixtures';
import { test as withCamera } from './camera-fixtures';
import { expect, expectAccessible } from './fixtures';
import { DEV_WEB_DIR, serveFolder } from './support/dev-export';
import { appPath } from './support/open-app';

const SCRIPTS = '_expo/static/js/web';
const BONE = 'rgb(239, 233, 221)';
const GUNMETAL = 'rgb(19, 23, 27)';

const test = mergeTests(onApi, withCamera);
test.use({ serviceWorkers: 'allow' });

const workerTookOver = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Gives every script a new name, as a new release would, and returns the addresses that are gone. */
function deployAgain(site: string): string[] {
  const scripts = readdirSync(join(site, SCRIPTS)).map((name) => `${SCRIPTS}/${name}`);
  const renamed = (text: string) =>
    text.replaceAll(`${SCRIPTS}/`, '$&next-').replaceAll('revision:"', '$&next-');
  for (const file of [...scripts, 'index.html', 'sw.js']) {
    const text = readFileSync(join(site, file), 'utf8');
    rmSync(join(site, file));
    writeFileSync(join(site, renamed(file)), renamed(text));
  }
  return scripts.map((script) => `/${script}`);
}

test('after one visit the app can be installed, and starts, scans and opens its screens offline', async ({
  page,
  context,
  openApp,
  showCamera,
  guard,
}) => {
  await showCamera('5011921194285');
  await openApp();
  await workerTookOver(page);
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  guard.allow(/auth\/google\/callback|ERR_INTERNET_DISCONNECTED/);
  for (const path of ['/health', '/auth/google/callback', '/signed-in'])
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  await page.close();

  await context.setOffline(true);
  const offline = await context.newPage();
  const missed = [];
  context.on(
    'requestfailed',
    (request) => /\.\w+$/.test(new URL(request.url()).pathname) && missed.push(request.url()),
  );
  await offline.goto('/scan');
  await offline.getByRole('button', { name: 'Add box' }).click();
  await offline.getByTestId('button-undo').waitFor();
  await offline.goto('/');
  await expect(offline.getByTestId('row-faction-necrons')).toContainText('5 units · 18 models');

  await offline.setViewportSize({ width: 1280, height: 900 });
  await offline.getByTestId('nav-settings').waitFor();
  for (const destination of await offline.getByTestId(/^nav-/).all()) {
    await destination.click();
    await expect(offline).toHaveTitle(`${await destination.innerText()} · Sprueborn`);
    await expect(
      offline.getByTestId(/^(spinner-loading|panel-error)$/).filter({ visible: true }),
    ).toHaveCount(0);
  }
  expect(missed).toEqual([]);
});

test('an update is offered, keeps the last keystroke, and leaves an old tab its files @wide-only', async ({
  page,
  context,
}) => {
  const site = mkdtempSync(join(tmpdir(), 'sprueborn-site-'));
  cpSync(DEV_WEB_DIR, site, { recursive: true, filter: (file) => !/\.(gz|br)$/.test(file) });
  const { url, stop } = await serveFolder(site, { dev: true });
  try {
    await page.goto(url + appPath({ path: '/unit/sample-unit-1', sample: 10 }));
    await workerTookOver(page);
    const oldTab = await context.newPage();
    await oldTab.goto(url);
    await expect(page.getByTestId('notice-update')).toBeHidden();

    const gone = deployAgain(site);
    await page.bringToFront();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await page.getByTestId('notice-update').waitFor();
    await expectAccessible(page);
    await page.getByTestId('field-location').fill('Under the stairs');
    await Promise.all([page.waitForEvent('load'), page.getByTestId('button-update').click()]);
    await expect(page.locator('script[src]').last()).toHaveAttribute('src', /\/next-/);
    await expect(page.getByTestId('field-location')).toHaveValue('Under the stairs');

    await expect(oldTab.getByTestId('notice-update')).toBeVisible();
    const statuses = await oldTab.evaluate(
      (paths) => Promise.all(paths.map(async (path) => (await fetch(path)).status)),
      gone,
    );
    expect(new Set(statuses)).toEqual(new Set([200]));
  } finally {
    stop();
    rmSync(site, { recursive: true });
  }
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test("the page has the skin's colour before the app has loaded", async ({ page, context, openApp }) => {
    const bare = await context.newPage();
    await bare.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
    const expectBackground = async (colorScheme: 'light' | 'dark', colour: string) => {
      await bare.emulateMedia({ colorScheme });
      await bare.goto('/');
      await expect(bare.locator('html')).toHaveCSS('background-color', colour);
    };
    await expectBackground('light', BONE);
    await expectBackground('dark', GUNMETAL);

    await openApp({ skin: 'dark' });
    await expect(page.locator('html')).toHaveCSS('background-color', GUNMETAL);
    await expectBackground('light', GUNMETAL);
  });
});

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, expectAccessible, test } from './fixtures';
import { setTextSize } from './support/open-app';
import { openUnit, startWithPatrol, unitRows } from './support/collection';

test.use({ timezoneId: 'Europe/London' });

async function finish(page: Page, name: string) {
  await unitRows(page, name)
    .getByTestId(/^chip-status-/)
    .click();
  await page.getByTestId('button-move-finished').click();
  await expect(unitRows(page, name)).toContainText('Finished');
}

test('marking both repairs fixed empties the queue and clears the callout @check-11', async ({
  page,
  openApp,
}) => {
  await startWithPatrol(page);
  await openUnit(page, 'Necron Warriors');
  for (const note of ['Snapped barrel', 'Missing arm']) {
    await page.getByTestId('button-flag-repair').click();
    await page.getByTestId('input-repair-note').fill(note);
    await page.getByTestId('button-save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openApp({ path: '/stats' });
  await expect(page.getByTestId('callout-repairs')).toHaveText('2 repairs waitingNecron Warriors');
  await page.getByTestId('callout-repairs').click();
  await page.getByTestId('button-fix-all').click();
  await expect(page.getByTestId('empty-repairs')).toBeVisible();
  await page.getByTestId('nav-stats').click();
  await expect(page.getByTestId('chart-models').getByTestId('slice-unbuilt')).toHaveText('Unbuilt18');
  await expect(page.getByTestId('callout-repairs')).toHaveCount(0);
});

test('Free sees breakdowns that open nothing, and what Hero would add', async ({ page, openApp }) => {
  await openApp({ path: '/stats' });
  await expect(page.getByTestId('empty-stats')).toBeVisible();
  await openApp({ path: '/stats', sample: 30 });
  await expect(page.getByTestId('chart-units').getByTestId(/^slice-/)).toHaveCount(6);
  await expect(page.getByTestId('chart-units').getByRole('button')).toHaveCount(0);
  for (const tab of ['pace', 'factions', 'recap']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(page.getByTestId(`page-${tab}`).getByTestId('locked-advancedStats')).toBeVisible();
  }
});

test('a segment opens exactly its units, with the system and the legacy choice as filters @wide', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings', tier: 'hero', sample: 200 });
  const legacy = page.getByRole('switch', { name: /Legacy units in Stats/ });
  await legacy.click();
  await expect(legacy).not.toBeChecked();
  await openApp({ path: '/stats' });
  await page.getByTestId('chips-system-primary').click();
  await expectAccessible(page);
  const primed = page.getByTestId('chart-units').getByTestId('slice-primed');
  const [count] = (await primed.innerText()).match(/\d+/);
  await primed.click();
  const collection = page.getByTestId('screen-collection');
  await expect(collection.getByText(new RegExp(`^${count} units · `)).first()).toBeVisible();
  await expect(collection.getByRole('button', { name: /^Remove/ })).toHaveText([
    'Warhammer 40,000',
    'Primed',
    'Without legacy',
  ]);

  // The ring's last slice ends at the top. No part of the filter before may linger.
  await page.getByTestId('nav-stats').click();
  await page.getByTestId('chips-system-all').click();
  await page
    .getByTestId('chart-models')
    .getByTestId('canvas-ring')
    .click({ position: { x: 55, y: 10 } });
  await expect(collection.getByRole('button', { name: /^Remove/ })).toHaveText([
    'Stage: Finished',
    'Without legacy',
  ]);
  await page.getByTestId('button-clear-filters').click();
  await expect(page.getByTestId('row-faction-necrons')).toBeVisible();
});

test('a finished squad gives a forecast, a column and a recap on which its name stays text', async ({
  page,
  openApp,
}, info) => {
  const name = '<img src=x onerror=alert(1)>';
  await page.clock.install({ time: '2027-04-15T12:00Z' });
  await startWithPatrol(page);
  await openApp({ path: '/stats?tab=pace', tier: 'hero' });
  await expect(page.getByTestId('hero-predictor')).toContainText('Not enough data');

  await openApp({ path: '/faction/necrons' });
  await finish(page, 'Necron Warriors');
  await openUnit(page, 'Necron Warriors');
  await page.getByTestId('field-custom-name').fill(name);
  await page.getByTestId('field-custom-name').blur();
  await expect(page.getByRole('heading', { name }).first()).toBeVisible();

  await openApp({ path: '/stats?tab=pace' });
  await expect(page.getByTestId('hero-predictor')).toContainText(/2\.4 months to go.*gone by 28 Jun 2027/);
  await page.getByTestId('section-balance').getByTestId('button-figures').click();
  await expect(page.getByTestId('row-figures-2027-04')).toHaveText('April 202710 modelsNone');
  await expectAccessible(page);
  await page
    .getByTestId('chart-finished')
    .getByRole('button', { name: 'Finished in April 2027: 10 models' })
    .click();
  await expect(unitRows(page)).toHaveCount(1);

  // The first box was catalogued, not bought, until its owner dates it.
  await page.getByTestId('screen-collection').getByTestId('button-select').click();
  await unitRows(page).click();
  await page.getByTestId('button-batch-acquired').click();
  await page.getByTestId('dialog-date').getByTestId('react-native-paper-dates-day-2027-3-2').click();
  await expect(page.getByTestId('snackbar')).toContainText('1 unit acquired on 2 Apr 2027');
  await page.getByTestId('nav-stats').click();
  await expect(page.getByTestId('row-figures-2027-04')).toHaveText('April 202710 models10 models');
  await page.getByTestId('tab-recap').click();
  await expect(page.getByTestId('card-recap')).toContainText(`10 × ${name}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('button-share-recap').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Sprueborn-recap-April-2027.png');
  await download.saveAs(info.outputPath('recap.png'));
  const picture = sharp(info.outputPath('recap.png'));
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  const { isOpaque, channels } = await picture.stats();
  expect([isOpaque, channels[0].min < 60, channels[0].max > 240]).toEqual([true, true, true]);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a tap on a ring opens its units, and not the row that then lies under the finger', async ({
    page,
    openApp,
  }) => {
    await openApp({ path: '/stats', tier: 'hero', sample: 200 });
    await page
      .getByTestId('chart-models')
      .getByTestId('canvas-ring')
      .tap({ position: { x: 55, y: 10 } });
    await page.getByRole('button', { name: 'Remove filter Stage: Finished' }).tap();
    await expect(page).toHaveTitle('Collection · Sprueborn');
  });
});

test("large text enlarges a chart's labels, and the tab bar's as far as they fit", async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 360, height: 760 });
  await setTextSize(page, 200);
  await openApp({ path: '/stats?tab=pace', tier: 'hero', sample: 10 });
  await expect(page.getByTestId('chart-backlog').locator('text').first()).toHaveCSS('font-size', '24px');

  await page.getByTestId('nav-workbench').click();
  const label = page.getByRole('tab', { name: 'Workbench', selected: true }).getByText('Workbench');
  await expect(label).toHaveCSS('font-size', /^14\./);
  expect(await label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});

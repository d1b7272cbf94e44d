import type { Page } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { test as accountTest, expectSyncState, signInByPicker } from './account-fixtures';
import { expect, expectAccessible, test } from './fixtures';

const FIXTURES = 'test/fixtures';
const PAINTS = 'Brand,SKU,Paint Name,Paint Class,Size,Count\nCitadel,24-14,Nuln Oil,Shade,18 ml,1';

async function paste(page: Page, text: string) {
  await page.getByTestId('button-paste').click();
  await page.getByTestId('field-paste').fill(text);
  await page.getByRole('button', { name: 'Preview' }).click();
}

async function choose(page: Page, content: Buffer, button = 'button-choose-file') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(button).click();
  await (
    await chooser
  ).setFiles({ name: 'no-extension', mimeType: 'application/octet-stream', buffer: content });
}

async function confirmImport(page: Page, message: string) {
  await page.getByTestId('button-import').click();
  await expect(page.getByTestId('screen-import-preview')).toHaveCount(0);
  await expect(page.getByTestId('snackbar')).toContainText(message);
}

async function download(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await page.getByTestId(button).click();
  return readFileSync(await (await started).path());
}

const exported = async (page: Page) => JSON.parse(String(await download(page, 'button-export-json')));

test('a roster flags an owned unit as a duplicate, and leaves its quantity @check-07', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/transfer' });
  await paste(page, 'Unit\tModels\nNecron Warriors\t10');
  await confirmImport(page, '1 unit imported');

  await choose(page, readFileSync(`${FIXTURES}/imports/tomb-patrol.txt`));
  await expect(page.getByTestId('row-import-1')).toContainText(
    /Necron Warriors.*Duplicate.*You own 10 models/,
  );
  await expect(page.getByTestId('row-import-0')).not.toContainText('Duplicate');
  await expect(page.getByRole('button', { name: 'Match Canoptek Gardener' })).toBeVisible();
  await expectAccessible(page);
  await confirmImport(page, 'Army imported');

  const { units, armies } = await exported(page);
  expect(units.filter(({ name }) => name === 'Necron Warriors')).toMatchObject([{ quantity: 1, models: 10 }]);
  expect(units.filter(({ status }) => status === 'wishlist')).toHaveLength(3);
  expect(armies).toMatchObject([{ name: 'Tomb patrol', lines: [{}, {}, {}, {}] }]);
});

test('a translated unit name is matched once, from suggestions', async ({ page, openApp }) => {
  const list = 'Raid (75 Points)\nOrks\nForce de Frappe (2 000 Points)\nLIGNE\nMotards de Guerre (75 Points)';
  await openApp({ path: '/transfer' });
  await paste(page, list);
  await page.getByRole('button', { name: 'Match Motards de Guerre' }).click();
  await expect(page.getByText('Similar size and points')).toBeVisible();
  await page.getByTestId('search-units').fill('war');
  await page.getByTestId('row-pick-p.orks.warbikers').click();
  await confirmImport(page, 'Army imported');

  await page.reload();
  await paste(page, list);
  await expect(page.getByTestId('row-import-0')).toContainText('Warbikers');
});

accountTest(
  'a custom export of Paints holds only a paints array @check-12',
  async ({ page, context, guard, openSignedIn }) => {
    await openSignedIn({ path: '/transfer' });
    await paste(page, 'Unit,Models\nBoyz,10');
    await confirmImport(page, '1 unit imported');
    await choose(page, Buffer.from(PAINTS));
    await confirmImport(page, '1 paint imported');
    await expectSyncState(page);

    await page.getByTestId('button-export-custom').click();
    await page.getByRole('checkbox', { name: /^Paints/ }).click();
    const file = JSON.parse(String(await download(page, 'button-export')));
    expect(file).toEqual({ paints: [expect.objectContaining({ name: 'Nuln Oil', range: 'Shade' })] });

    guard.allow(/ERR_INTERNET_DISCONNECTED/);
    await context.setOffline(true);
    await page.getByTestId('button-export-custom').click();
    await expect(page.getByTestId('dialog-custom-export')).toContainText(/You.re offline/);
    await expect(page.getByTestId('button-export')).toHaveCount(0);
  },
);

test('a sheet waits for its answers and corrections, and comes out again as CSV', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/transfer' });
  await paste(
    page,
    'Army;Unit;Models;State;Bought;Shelf\nOrks;Boyz;10;Dipped;01/02/2026;Top\nOrks;=Scrap heap;1;Done;;',
  );
  await expect(page.getByTestId('button-import')).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '1 Feb 2026' }).click();
  await page.getByTestId('row-stage-dipped').click();
  await page.getByTestId('option-painting').click();
  await page.getByTestId('button-keep-all').click();
  await page.getByRole('button', { name: 'Keep', exact: true }).click();
  await page.getByRole('button', { name: /^Columns/ }).click();
  await page.getByTestId('row-column-5').click();
  await page.getByTestId('search-options').fill('location');
  await page.getByTestId('option-location').click();
  await confirmImport(page, '2 units imported');

  const csv = await download(page, 'button-export-csv');
  expect(String(csv)).toMatch(/Orks,,Boyz,.*,10,Painting,.*,Top,.*,2026-02-01,/);
  expect(String(csv)).toContain(`"'=Scrap heap"`);
  await choose(page, csv);
  await expect(page.getByTestId('tile-duplicates')).toContainText('2');
});

test('a long sheet draws few rows, keeps what fits the plan, and is undone in one step', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/transfer' });
  await choose(page, Buffer.from(`Unit,Models\n${'Boyz,10\n'.repeat(2000)}`));
  await expect(page.getByTestId('notice-limit')).toContainText('room for 40, and the ticked rows add 2,000');
  await page.getByTestId('row-import-0').waitFor();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);

  await page.getByTestId('button-fit').click();
  await confirmImport(page, '40 units imported');
  await expect(page.getByTestId('button-export-csv')).toContainText('40 rows');
  await page.getByTestId('button-undo').click();
  await expect(page.getByTestId('button-export-csv')).toContainText('Add a unit first');
});

accountTest(
  'a sheet too long for Free waits while its owner signs in and upgrades',
  async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: 'Import' }).click();
    await choose(page, Buffer.from(`Unit,Models,Lore\n${'Boyz,10,Loud\n'.repeat(150)}`));
    await expect(page.getByTestId('notice-left-out')).toContainText('Lore');
    await page.getByTestId('row-import-0').getByRole('checkbox').click();

    await page.getByTestId('button-see-plans').click();
    await signInByPicker(page, crypto.randomUUID());
    await page.getByTestId('button-buy-premium-yearly').click();
    await page.getByTestId('button-confirm').click();
    await expect(page.getByTestId('card-current-plan')).toContainText('Premium');
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await confirmImport(page, '149 units imported');
    await page.getByRole('button', { name: 'View' }).click();
    await expect(page.getByTestId('screen-transfer')).toHaveCount(0);
    await expect(page.getByTestId('row-faction-orks')).toContainText('1,490 models');
    await expectSyncState(page);
  },
);

test('a .rosz and a workbook open, and a damaged file says why it does not', async ({ page, openApp }) => {
  await openApp({ path: '/transfer' });
  const rosz = readFileSync(`${FIXTURES}/imports/upgrade-points-once.rosz`);
  await choose(page, rosz.subarray(0, 400));
  await expect(page.getByTestId('notice-unreadable')).toContainText(
    /Could not read this file.*cut off or damaged/,
  );
  await expectAccessible(page);

  await choose(page, rosz);
  await expect(page.getByTestId('row-import-1')).toContainText(/Carnifexes.*2 models · 230 pts/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await choose(page, readFileSync(`${FIXTURES}/imports/pile.xlsx`));
  await expect(page.getByTestId('row-import-0')).toContainText(/Khârn the Betrayer.*Finished.*25 Mar 2026/);
});

accountTest('a guest’s backup restores on another device', async ({ page, openApp, newDevice }) => {
  await openApp({ path: '/transfer', sample: 200 });
  await expect(page.getByTestId('pill-backup-age')).toHaveText('No backup yet');
  const backup = await download(page, 'button-backup');
  await expect(page.getByTestId('pill-backup-age')).toHaveText('Just backed up');

  const other = await newDevice();
  await other.goto(new URL('/transfer?guest=1', page.url()).href);
  await choose(other, backup, 'button-restore');
  await expect(other.getByTestId('tile-changed')).toContainText('0');
  await expectAccessible(other);
  await confirmImport(other, 'Restored');

  const unstamped = async (device: Page) =>
    JSON.stringify(await exported(device), (key, value) => (key === 'updatedAt' ? undefined : value));
  expect(await unstamped(other)).toBe(await unstamped(page));
});

test('a backup with photos brings its pictures in and out unchanged', async ({ page, openApp }) => {
  const picture = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const records = readFileSync(`${FIXTURES}/backup-format-1.json`);
  await openApp({ path: '/transfer' });
  await choose(
    page,
    Buffer.from(zipSync({ 'sprueborn-backup.json': records, 'photos/front.jpg': picture })),
    'button-restore',
  );
  await confirmImport(page, 'Restored 16 records');

  await page.reload();
  const entries = unzipSync(await download(page, 'button-backup-photos'));
  expect(Buffer.from(entries['photos/front.jpg'])).toEqual(picture);
});

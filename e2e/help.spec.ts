import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, test } from './fixtures';

test('a failed save is in the diagnostics log, without what was typed', async ({ page, openApp }) => {
  await openApp({ path: '/unit/sample-unit-1', sample: 10 });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).includes('/record/')) throw new DOMException(value, 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  await page.getByTestId('field-location').fill('Behind the boiler');
  await expect(page.getByTestId('snackbar')).toContainText('could not be saved');

  const log = await page.context().newPage();
  await log.goto('/diagnostics');
  await expect(log.getByTestId('row-incident-write.failed')).toContainText(
    /\/unit\/\[id\]\s+StorageWriteError, from QuotaExceededError/,
  );
  await expectAccessible(log);
  const [download] = await Promise.all([
    log.waitForEvent('download'),
    log.getByTestId('button-share-log').click(),
  ]);
  const report = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(report)).toMatchObject({
    version: expect.stringMatching(/^\d/),
    incidents: [{ event: 'write.failed' }],
  });
  expect(report).not.toContain('boiler');

  await log.getByTestId('button-clear-log').click();
  await log.getByTestId('button-confirm').click();
  await expect(log.getByText('Nothing has gone wrong')).toBeVisible();
});

test('Welcome leads to the privacy page and back, with no workspace open @wide', async ({
  page,
  openApp,
}) => {
  await openApp({ guest: false });
  await expectAccessible(page);
  await page.getByTestId('button-privacy').click();
  await expect(page.getByRole('heading', { name: 'Diagnostics' })).toBeVisible();
  await page.getByTestId('button-back').click();
  await expect(page.getByTestId('button-guest')).toBeVisible();
});

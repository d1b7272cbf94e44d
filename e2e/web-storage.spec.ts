// The record store on the browser's real IndexedDB.
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { ADD_PATROL, openUnit, startWithPatrol, unitRows } from './support/collection';

/** Lets two of a box's five units through. At the third, the write stalls for good or finds no room. */
function breakThirdWrite(page: Page, how: 'stall' | 'full') {
  return page.evaluate((fault) => {
    const { put } = IDBObjectStore.prototype;
    let units = 0;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).includes('/ownedUnit/') && ++units === 3) {
        if (fault === 'full') throw new DOMException('No room', 'QuotaExceededError');
        // A transaction cannot commit while it has a request open.
        const stall = () => (this.count().onsuccess = stall);
        this.count().onsuccess = () => {
          document.body.dataset.stalled = 'yes';
          stall();
        };
      }
      return put.call(this, value, key);
    };
  }, how);
}

async function expectNecrons(page: Page, facts: string) {
  await page.goto('/');
  await expect(page.getByTestId('row-faction-necrons')).toContainText(facts);
}

test('a kill in the middle of a box leaves none of it, and everything before it', async ({
  page,
  context,
}) => {
  await startWithPatrol(page);
  await page.goto(ADD_PATROL.path);
  await breakThirdWrite(page, 'stall');
  await page.getByTestId(ADD_PATROL.button).click();
  await expect(page.locator('body')).toHaveAttribute('data-stalled');
  await page.close();
  await expectNecrons(await context.newPage(), '5 units · 18 models');
});

test('full storage refuses a box whole and says so, and it goes in once there is room', async ({
  page,
  context,
}) => {
  await startWithPatrol(page);
  await page.goto(ADD_PATROL.path);
  await breakThirdWrite(page, 'full');
  await page.getByTestId(ADD_PATROL.button).click();
  await expect(page.getByTestId('snackbar')).toContainText('none of it was made');
  const restarted = await context.newPage();
  await expectNecrons(restarted, '5 units · 18 models');

  await page.getByTestId(ADD_PATROL.button).click();
  await expect(restarted.getByTestId('row-faction-necrons')).toContainText('10 units · 36 models');
});

test('one corrupt value is set aside and reported, and the rest opens', async ({ page }) => {
  await startWithPatrol(page);
  await openUnit(page, 'Overlord');
  await page.waitForURL('/unit/*');
  const key = `space/guest/record/ownedUnit/${page.url().split('/').pop()}`;
  await page.evaluate(
    (damaged) =>
      new Promise((written) => {
        const opening = indexedDB.open('sprueborn');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put('{"v":1,"cel', damaged);
          transaction.oncomplete = () => written(true);
        };
      }),
    key,
  );
  await expectNecrons(page, '4 units · 17 models');
  await expect(page.getByTestId('notice-set-aside')).toContainText('1 saved record could not be read');
});

test("two tabs see and keep each other's edits to one unit", async ({ page, context }) => {
  await startWithPatrol(page);
  const other = await context.newPage();
  await other.goto('/faction/necrons');
  await openUnit(other, 'Overlord');
  await page.getByRole('button', { name: 'change status of Overlord' }).click();
  await Promise.all([
    page.getByTestId('button-move-primed').click(),
    other.getByTestId('chips-tags-kitbashed').click(),
  ]);
  await expect(other.getByTestId('chip-unit-status')).toHaveText('Primed');
  await expect(other.getByTestId('chips-tags-kitbashed')).toBeChecked();

  await page.goto('/inventory');
  await expect(unitRows(page, 'Overlord')).toHaveText(/Kitbashed.*Primed/);
});

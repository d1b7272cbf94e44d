import { createRecord } from '@/repositories/records';

import { twoTone } from '../test/support/pictures';
import { WARRIORS } from '../test/support/workspace';
import {
  expect,
  expectAccessible,
  expectSyncState,
  signInByPicker,
  syncHeadless,
  test,
} from './account-fixtures';
import { openUnit, startWithPatrol, unitRows } from './support/collection';
import { addPhotos, choosePhotos, expectPicture, jpegFile } from './support/photos';

const tiles = (page) => page.getByRole('button', { name: /^Photo \d+ of/ });

async function openWarriors(page) {
  await startWithPatrol(page);
  await openUnit(page, 'Necron Warriors');
}

async function chooseAction(page, testId) {
  await page.getByTestId('button-photo-actions').click();
  await page.getByTestId(testId).click();
}

test("a guest's photo is shrunk upright, survives a reload and follows them into an account", async ({
  page,
  openSignedIn,
  newDevice,
}) => {
  await openWarriors(page);
  await expect(page.getByTestId('locked-photos')).toBeVisible();
  await addPhotos(
    page,
    'documentation',
    await jpegFile(twoTone(2000, 1000).withMetadata({ orientation: 6 })),
  );
  await page.reload();
  await expectPicture(page.getByTestId('hero-unit'), '800×1600');

  const account = `photos-${test.info().testId}`;
  await page.goto('/settings');
  await signInByPicker(page, account);
  await expectSyncState(page);
  const tablet = await newDevice();
  await openSignedIn({ page: tablet, account, path: '/faction/necrons' });
  await expectPicture(unitRows(tablet, 'Necron Warriors'), '240×480');
  expect(await tablet.getByTestId('photo').boundingBox()).toMatchObject({ width: 44, height: 44 });
});

test('a file that is no picture is named as such, and a unit holds 10 documentation photos', async ({
  page,
}) => {
  await openWarriors(page);
  await page.getByTestId('button-add-documentation-photos').click();
  const buffer = Buffer.from('Ten Warriors');
  await choosePhotos(page, { name: 'list.txt', mimeType: 'text/plain', buffer });
  await expect(page.getByTestId('notice-unreadable')).toContainText(
    /Could not read this file.*not a picture/,
  );
  const fake = { name: 'list.jpg', mimeType: 'image/jpeg', buffer };
  await choosePhotos(page, [fake, await jpegFile(), fake]);
  await expect(page.getByTestId('notice-unreadable')).toContainText('Could not read 2 files');
  await expect(page.getByText('There is room for 9 more')).toBeVisible();

  await choosePhotos(page, Array(10).fill(await jpegFile()));
  await expect(page.getByTestId('dialog-upgrade')).toContainText(
    'Every plan holds 10 documentation photos a unit.',
  );
  await page.getByTestId('button-dismiss').click();
  await expect(tiles(page)).toHaveCount(10);
});

test('the viewer pages, zooms, captions, and deletes with Undo', async ({ page }) => {
  await openWarriors(page);
  await addPhotos(page, 'documentation', Array(2).fill(await jpegFile()));
  await tiles(page).first().click();
  const legend = page.getByTestId('text-photo-legend');
  await page
    .getByTestId('viewer')
    .getByTestId('photo')
    .hover({ position: { x: 300, y: 150 } });
  await page.mouse.down();
  await page.mouse.move(200, 450, { steps: 30 });
  await page.mouse.up();
  await expect(legend).toContainText('2 of 2');
  await page.getByRole('button', { name: 'Previous photo' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(legend).toContainText('2 of 2');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect
    .poll(async () => (await page.getByTestId('viewer').getByTestId('photo').boundingBox()).width)
    .toBe(840);

  await chooseAction(page, 'button-edit-photo');
  await page.getByLabel('Caption').fill('Receipt');
  await page.getByTestId('button-save').click();
  await expect(legend).toContainText('Receipt');
  await chooseAction(page, 'button-delete-photo');
  await expect(legend).toHaveText(/^1 of 1/);
  await page.getByTestId('button-undo').click();
  await expect(legend).toContainText('Receipt');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('viewer')).toBeHidden();
});

test('a failed upload is retried, and the photo then appears on a second device', async ({
  page,
  backend,
  guard,
  openSignedIn,
  newDevice,
}) => {
  guard.allow(/status of (404|503).*\/photos/);
  const choices = { account: `photos-${test.info().testId}`, tier: 'premium' };
  const records = await syncHeadless(backend.url, await backend.signIn(choices), (store) =>
    createRecord({ store, tier: 'free' }, 'ownedUnit', {
      ...WARRIORS,
      stages: { unbuilt: 0, built: 0, primed: 0, painting: 0, finished: 10 },
    }),
  );
  const tablet = await newDevice();
  await openSignedIn({ ...choices, path: `/unit/${records.all('ownedUnit')[0].id}` });
  await openSignedIn({ ...choices, path: '/gallery', page: tablet });

  let isDown = true;
  await page.route('**/photos', (route) => (isDown ? route.fulfill({ status: 503 }) : route.fallback()));
  await addPhotos(page, 'unit', await jpegFile());
  await expect(tablet.getByTestId('photo-missing')).toBeVisible();
  await expectSyncState(page, '1 change waiting');
  await expectPicture(page.getByTestId('hero-unit'));

  isDown = false;
  await expectSyncState(page);
  await expectPicture(tablet.getByTestId('screen-gallery'));
  await expectAccessible(tablet);
});

test('the valuation counts a corrected price, and prints its photo and names as text @wide', async ({
  page,
  backend,
  openSignedIn,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  await page.addInitScript(() => (window.print = () => document.body.setAttribute('data-printed', 'yes')));
  const who = await openSignedIn({ path: '/insurance' });
  await expect(page.getByText('Nothing to insure yet')).toBeVisible();
  await syncHeadless(backend.url, who, (store) =>
    store.write((draft) => {
      draft.put('ownedUnit', 'priced', { ...WARRIORS, quantity: 2, listPrice: 47.5 });
      draft.put('ownedUnit', 'wished', { ...WARRIORS, status: 'wishlist', listPrice: 500 });
      draft.put('ownedUnit', 'own', { ...WARRIORS, catalogUnitId: null, name });
    }),
  );
  await expect(page.getByTestId('hero-valuation')).toContainText(/\$95\.00.*3 units.*1 unpriced/);
  await expectAccessible(page);

  await page.getByTestId('row-valued-own').click();
  await page.getByTestId('field-list-price').fill('30');
  await addPhotos(page, 'documentation', await jpegFile());
  if (test.info().project.name === 'phone') await page.goBack();
  await expect(page.getByTestId('tile-documented')).toContainText('$30');
  await page.getByTestId('button-valuation-pdf').click();

  const printout = page.frameLocator('#print-frame');
  await expect(printout.locator('body')).toHaveAttribute('data-printed', 'yes');
  await expect(printout.locator('tfoot td')).toHaveText(['Total at list price', '3', '$125.00']);
  await expect(printout.locator('figcaption')).toContainText(`1. ${name}`);
  await expect(printout.locator('img')).toHaveCount(1);
  await expectPicture(printout.locator('figure'));
});

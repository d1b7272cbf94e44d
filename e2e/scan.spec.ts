import { test } from './camera-fixtures';
import { expect, expectAccessible } from './fixtures';

const PATROL = { id: 'p.box.combat-patrol-necrons-2023', code: '5011921194285' };
/** From the range that shops keep for their own labels, so no catalogue will ever hold it. */
const UNKNOWN_CODE = '2000000000008';

test('three taps add a scanned box once, however long it stays in view @check-03', async ({
  page,
  openApp,
  showCamera,
}) => {
  await showCamera(PATROL.code);
  await openApp();
  await page.getByTestId('fab-add').click();
  await page.getByTestId('screen-add').getByTestId('button-scan').click();
  const preview = page.getByTestId('dialog-add-box');
  await expect(preview).toContainText('Combat Patrol: Necrons');
  await expect(preview).toContainText('5 units · 18 models');
  await preview.getByRole('button', { name: 'Add box' }).click();

  await expect(preview).toBeHidden();
  const filmed = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  const added = await filmed();
  await expect.poll(filmed).toBeGreaterThan(added + 2);
  await expect(preview).toBeHidden();
  await expect(page.getByTestId(`row-scanned-${PATROL.id}`)).toContainText('You own 1 · 18 unbuilt');
  await expect(page.getByTestId('screen-scan')).toContainText('5 of 40 units');
  await expectAccessible(page);

  await openApp({ path: '/faction/necrons' });
  await expect(page.getByTestId(/^row-unit-/)).toHaveText([
    /Overlord/,
    /Necron Warriors/,
    /Skorpekh Destroyers/,
    /Canoptek Scarab Swarms/,
    /Canoptek Doomstalker/,
  ]);
});

test('an unknown code leads to the search field, and is remembered @check-04', async ({
  page,
  openApp,
  showCamera,
}) => {
  await showCamera(UNKNOWN_CODE);
  await openApp({ path: '/add' });
  await page.getByRole('button', { name: /^Xenos/ }).click();
  await page.getByRole('button', { name: /^Unaligned/ }).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('Box not recognised — search instead')).toBeInViewport();

  await page.getByRole('searchbox').fill('necrons patrol');
  await page.getByTestId(`button-add-${PATROL.id}`).click();
  await expect(page.getByRole('checkbox', { name: 'Remember this box' })).toBeChecked();
  await page.getByRole('button', { name: 'Add box' }).click();
  await expect(page.getByTestId('notice-unknown-box')).toBeHidden();

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByTestId('dialog-add-box')).toContainText('You chose this box for this code');
});

test('a refused camera is explained, with a link to Settings and a way on @check-05', async ({
  page,
  context,
  openApp,
  showCamera,
}) => {
  await showCamera(PATROL.code);
  await context.clearPermissions();
  await openApp({ path: '/add' });
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByTestId('notice-camera-refused')).toContainText('No access to the camera');
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await page.getByTestId('button-dismiss').click();

  await page.getByRole('searchbox').fill(PATROL.code);
  await expect(page.getByTestId(`row-entry-${PATROL.id}`)).toBeVisible();
});

test('a reader that did not download is named as the fault, and is fetched again', async ({
  page,
  openApp,
  showCamera,
  guard,
}) => {
  guard.allow(/wasm|ArrayBuffer/);
  await showCamera(PATROL.code);
  await page.route('**/*.wasm', (route) => route.abort());
  await openApp({ path: '/scan' });
  await expect(page.getByTestId('panel-error')).toContainText('Check your connection');
  await page.unrouteAll();
  await page.getByTestId('button-retry').click();
  await expect(page.getByTestId('dialog-add-box')).toContainText('Combat Patrol: Necrons');
});

test('on a short screen, the snackbar leaves Find box in reach', async ({ page, openApp, showCamera }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await showCamera(PATROL.code);
  await openApp({ path: '/scan' });
  await page.getByRole('button', { name: 'Add box' }).click();

  const snackbar = await page.getByTestId('screen-scan').getByTestId('snackbar').boundingBox();
  const find = page.getByRole('button', { name: 'Find box' });
  await expect(find).toBeInViewport();
  expect((await find.boundingBox()).y).toBeGreaterThan(snackbar.y + snackbar.height);
});

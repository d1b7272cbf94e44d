import { test } from './camera-fixtures';
import { expect, expectAccessible } from './fixtures';
import { openUnit } from './support/collection';

test('a new user scans a box, finishes 3 of its 10 Warriors, reloads, and it is all there', async ({
  page,
  openApp,
  showCamera,
}) => {
  await showCamera('5011921194285');
  await openApp({ guest: false });
  await page.getByTestId('button-guest').click();
  await page.getByTestId('button-open-scan').click();
  await page.getByRole('button', { name: 'Add box' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const necrons = page.getByTestId('screen-collection').getByTestId('row-faction-necrons');
  await expect(necrons).toContainText('5 units · 18 models');

  await necrons.click();
  await page.getByRole('button', { name: 'change status of Necron Warriors' }).click();
  await expectAccessible(page);
  for (const id of ['chip-move-one', 'stepper-move-more', 'stepper-move-more', 'button-move-finished']) {
    await page.getByTestId(id).click();
  }
  await expect(page.getByTestId('snackbar')).toContainText('Necron Warriors: 3 models finished today');

  await page.reload();
  await expect(page.getByTestId('hero-faction')).toHaveText(/18 models.*5 units.*15 Unbuilt.*3 Finished/s);
  await openUnit(page, 'Necron Warriors');
  await expect(page.getByTestId('tile-stage-unbuilt')).toHaveText('7Unbuilt');
  await page
    .getByTestId('section-finishes')
    .getByRole('button', { name: /\d{4} 3 models/ })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Long ago' }).click();
  await expect(page.getByTestId('section-finishes')).toContainText('Long ago');
});

import { expect, type Locator, type Page } from '@playwright/test';

import { twoTone } from '../../test/support/pictures';

export async function jpegFile(picture = twoTone()) {
  return { name: 'squad.jpg', mimeType: 'image/jpeg', buffer: await picture.toBuffer() };
}

/** From the open Add photos dialog. */
export async function choosePhotos(page: Page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('button-choose-photos').click(),
  ]);
  await chooser.setFiles(files);
}

export async function addPhotos(page: Page, kind: string, files) {
  await page.getByRole('button', { name: `Add ${kind} photos` }).click();
  await choosePhotos(page, files);
  await expect(page.getByTestId('dialog-add-photos')).toBeHidden();
}

/** Waits for a decoded picture of this many pixels. */
export function expectPicture(within: Locator, size = '64×48') {
  const sizes = () =>
    within
      .locator('img')
      .evaluateAll((images) => images.map((image) => `${image.naturalWidth}×${image.naturalHeight}`));
  return expect.poll(sizes).toContain(size);
}

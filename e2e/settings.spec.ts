import { COPYRIGHT_LINES } from '@/constants/credits';

import { expect, expectAccessible, test } from './fixtures';

test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

test("a new user starts in the device's currency, finds Hero's choices locked, and can read the credits", async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings' });
  await expect(page.getByTestId('row-currency')).toContainText('GBP');
  await expect(page.getByTestId('locked-heroLook')).toBeVisible();
  await expectAccessible(page);
  for (const locked of ['choice-theme-voidglass', 'switch-reminder-nudge']) {
    await page.getByTestId(locked).click();
    await expect(page.getByTestId('dialog-upgrade')).toContainText('Hero');
    await page.getByTestId('button-dismiss').click();
  }
  await page.getByTestId('link-about').click();
  for (const line of ['unofficial fan app', 'BSData/wh40k-10e', ...COPYRIGHT_LINES])
    await expect(page.getByTestId('screen-about')).toContainText(line);
  await expectAccessible(page);
});

test("Hero's skin and a faction's colour outlast a reload", async ({ page, openApp }) => {
  await openApp({ path: '/settings', tier: 'hero', sample: 30 });
  await page.getByTestId('choice-theme-voidglass').click();
  await page.getByTestId('row-faction-colours').click();
  await page.getByTestId('row-colour-necrons').click();
  await page.getByRole('radio', { name: 'Emerald' }).click();
  await expectAccessible(page);
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('row-colour-necrons')).toContainText('Emerald');

  await openApp();
  await expect(page.getByTestId('screen-collection')).toHaveCSS('background-color', 'rgb(17, 15, 31)');
  const monogram = page.getByTestId('row-faction-necrons').getByText('N', { exact: true }).locator('..');
  await expect(monogram).toHaveCSS('background-color', 'rgb(46, 158, 79)');
});

test('a reminder that fell due shows inside the app once, and opens its screen', async ({
  page,
  openApp,
}) => {
  await page.clock.install({ time: '2027-04-14T12:00Z' });
  await openApp({ path: '/settings' });
  await page.getByTestId('switch-reminder-budget').click();
  await expect(page.getByTestId('select-time')).toHaveText('18:00');
  await page.clock.fastForward('30:00:00');
  const snackbar = page.getByTestId('snackbar');
  await expect(snackbar).toContainText('Budget check-in. April 2027: £0.00 logged.');
  await snackbar.getByRole('button', { name: 'Open' }).click();
  await expect(page.getByTestId('empty-spending')).toBeVisible();

  await openApp({ path: '/spending' });
  await page.clock.runFor(31_000);
  await expect(snackbar).toBeHidden();
});

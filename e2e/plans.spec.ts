import { expect, expectAccessible, expectSyncState, signInByPicker, test } from './account-fixtures';

const path = '/plans';
const currentPlan = (page) => page.getByTestId('card-current-plan');
const cellsOf = (page, name) => page.getByRole('row', { name }).getByRole('cell');

test('a guest compares the plans, signs in, cancels once and then buys', async ({ page, openApp }) => {
  await openApp({ path });
  await expect(cellsOf(page, /^Units/)).toHaveText(['40', 'No limit', 'No limit']);
  await expect(cellsOf(page, /^Budget goals/).getByRole('img', { name: 'Not included' })).toHaveCount(2);
  await expect(page.getByTestId('card-offer-hero-yearly')).toContainText('$34.99');
  await expect(page.getByTestId(/^button-buy/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Get Premium' }).click();
  await expect(page.getByTestId('dialog-sign-in')).toContainText('Sign in with Apple');
  await page.getByTestId('button-dismiss').click();
  await signInByPicker(page, crypto.randomUUID(), 'apple');
  await page.getByTestId('button-buy-hero-yearly').click();
  await page.getByTestId('button-dismiss').click();
  await expect(page.getByTestId('button-buy-hero-yearly')).toBeEnabled();
  await expect(currentPlan(page)).toContainText('Free');

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByTestId('button-buy-premium-monthly').click();
  await page.getByTestId('button-confirm').click();
  await expect(currentPlan(page)).toContainText(/Premium.*Billed monthly/);

  await page.reload();
  await expect(page.getByTestId('card-offer-premium-monthly')).toContainText('Your plan');
  await expectAccessible(page);
});

test('restores a purchase that only the store knows of', async ({ page, openSignedIn, backend }) => {
  const askedAtStart = page.waitForResponse(/\/local\/till\//);
  const { user } = await openSignedIn({ path });
  await askedAtStart;
  await page.getByTestId('button-restore-purchases').click();
  await expect(page.getByTestId('snackbar')).toContainText('no purchase to restore');

  backend.vendors.ledger.sell({ store: 'google', offerId: 'sprueborn.premium.yearly', accountId: user.id });
  await page.getByTestId('button-restore-purchases').click();
  await expect(currentPlan(page)).toContainText(/Premium.*Billed yearly/);

  // One that was paid for just as the app closed arrives unasked.
  backend.vendors.ledger.sell({ store: 'apple', offerId: 'sprueborn.hero.lifetime', accountId: user.id });
  await page.reload();
  await expect(currentPlan(page)).toContainText(/Hero.*Yours for life/);
});

test('hides the lifetime offer after its end date, and every offer while offline', async ({
  page,
  context,
  guard,
  openSignedIn,
  backend,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  await openSignedIn({ path });
  await expect(page.getByTestId('card-offer-hero-lifetime')).toContainText('Offer ends');

  await context.setOffline(true);
  await expect(page.getByTestId('panel-offline')).toContainText("You're offline");
  await expect(page.getByTestId(/^card-offer/)).toHaveCount(0);

  const { settings } = backend.context;
  const { lifetimeOfferEnds } = settings;
  try {
    settings.lifetimeOfferEnds = new Date();
    await context.setOffline(false);
    await expect(page.getByTestId(/^card-offer/)).toHaveText([/^Premium/, /^Hero\$/]);
  } finally {
    settings.lifetimeOfferEnds = lifetimeOfferEnds;
  }
});

test('a build with no billing adapter says that it cannot buy', async ({ page, openSignedIn }) => {
  await openSignedIn({ path: `${path}?billing=none`, tier: 'premium' });
  await expect(page.getByTestId('notice-cannot-buy')).toBeVisible();
  await expect(currentPlan(page)).toContainText('Premium');
  await expect(page.getByTestId(/^button-buy/)).toHaveCount(0);
});

test('says when a plan has ended', async ({ page, openSignedIn, backend }) => {
  const signedIn = await openSignedIn({ path, tier: 'hero' });
  await expectSyncState(page);
  await backend.setTier(signedIn, 'free');
  await expect(page.getByTestId('snackbar')).toContainText('Your Hero plan has ended. Every record is kept.');
  await expect(currentPlan(page)).toContainText('Free');
});

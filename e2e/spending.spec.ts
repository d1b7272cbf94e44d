import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './fixtures';
import { ADD_PATROL, startWithPatrol } from './support/collection';

test.use({ timezoneId: 'Europe/London' });
test.beforeEach(({ page }) => page.clock.install({ time: '2027-04-15T12:00Z' }));

const purchases = (page: Page) => page.getByTestId(/^row-purchase-/).filter({ visible: true });

async function choose(page: Page, control: string, option: string) {
  await page.getByTestId(control).click();
  await page.getByTestId(`option-${option}`).click();
}

test('a purchase keeps its own currency through a change of the shown one, an edit and an undone delete', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/spending', tier: 'premium' });
  await page.getByTestId('button-add-purchase').click();
  await page.getByTestId('field-title').fill('Sable brushes');
  await page.getByTestId('field-amount').fill('£40');
  await page.getByTestId('button-save').click();
  await expect(page.getByText('Enter the amount in USD, or change the currency')).toBeVisible();
  await choose(page, 'select-currency', 'GBP');
  await expect(page.getByText('Enter the amount in USD')).toBeHidden();
  await choose(page, 'select-source', 'trade');
  await expectAccessible(page);
  await page.getByTestId('button-save').click();
  await expect(purchases(page)).toHaveText(/^Sable brushes15 Apr 2027 · Trade\$\d\d\.\d\d£40\.00$/);

  await choose(page, 'row-currency', 'GBP');
  await expect(page.getByTestId('group-2027-04')).toHaveText('April 2027£40.00');
  await purchases(page).click();
  await page.getByTestId('field-amount').fill('42,50');
  await page.getByTestId('button-save').click();
  await purchases(page).click();
  await page.getByTestId('button-delete').click();
  await expect(page.getByTestId('empty-spending')).toBeVisible();
  await page.getByTestId('button-undo').click();
  await expect(purchases(page)).toHaveText('Sable brushes15 Apr 2027 · Trade£42.50');
  await expectAccessible(page);
});

test("a box's entry reaches the budget and the charts by month, source and faction @wide", async ({
  page,
  openApp,
}) => {
  await openApp({ path: ADD_PATROL.path, tier: 'hero' });
  await page
    .getByTestId(/^row-/)
    .filter({ has: page.getByTestId(ADD_PATROL.button) })
    .getByRole('button')
    .first()
    .click();
  await page.getByTestId('field-price-paid').fill('120');
  await page.getByTestId('check-log-spending').click();
  await choose(page, 'select-source', 'publisher');
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('button-undo')).toBeVisible();

  await openApp({ path: '/spending?tab=budget' });
  await page.getByTestId('button-add-budget').click();
  await page.getByTestId('field-amount').fill('100');
  await page.getByTestId('chips-months-3').click();
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('hero-budget')).toContainText('$20.00 over');
  await expect(page.getByTestId('row-budget-2027-06')).toContainText('$100.00 left');
  await expectAccessible(page);

  await page.getByTestId('tab-charts').click();
  await page.getByTestId('button-figures').click();
  await expect(page.getByTestId('row-figures-2027-04')).toHaveText('April 2027$120.00$100.00');
  await expect(page.getByTestId('slice-publisher')).toHaveText('Publisher$120');
  await expect(page.getByTestId('row-spent-necrons')).toContainText('$120.00 · 100%');
  await expectAccessible(page);
});

test('a purchase with no title is found by its unit', async ({ page, openApp }) => {
  await startWithPatrol(page);
  await openApp({ path: '/spending' });
  await page.getByTestId('button-add-purchase').click();
  await page.getByTestId('field-amount').fill('12');
  await page.getByTestId('picker-unit').click();
  await page
    .getByTestId(/^row-pick-/)
    .getByText('Overlord')
    .click();
  await page.getByTestId('button-save').click();
  await page.getByTestId('search-purchases').fill('warriors');
  await expect(purchases(page)).toHaveCount(0);
  await page.getByTestId('search-purchases').fill('overlord');
  await expect(purchases(page)).toHaveCount(1);
});

test('Free has no sources, charts or budgets, and stops at 25 entries', async ({ page, openApp }) => {
  await openApp({ path: '/spending', sample: 200 });
  await page.getByTestId('button-add-purchase').click();
  await expect(page.getByTestId('dialog-upgrade')).toContainText('25 spending entries');

  await openApp({ path: '/spending?tab=charts', sample: 10 });
  await expect(page.getByTestId('locked-spendingCharts')).toBeVisible();
  await page.getByTestId('tab-budget').click();
  await expect(page.getByTestId('locked-budgetGoals')).toBeVisible();
  await page.getByTestId('tab-log').click();
  await page.getByTestId('button-add-purchase').click();
  await expect(page.getByTestId('locked-purchaseSources')).toBeVisible();
});

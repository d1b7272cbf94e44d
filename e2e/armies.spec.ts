import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './fixtures';

const LORD = 'Lord-Vigilant on Gryph-stalker';
const LONG_PRESS = { delay: 900 };

async function createArmy(page: Page, name: string, system = 'Warhammer 40,000') {
  await page.getByTestId('button-new-army').click();
  await page.getByRole('radio', { name: system }).click();
  await page.getByTestId('field-army-name').fill(name);
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('card-army')).toContainText(name);
}

async function pick(page: Page, name: string, times = 1) {
  await page.getByTestId('search-units').fill(name);
  const row = page.getByTestId('dialog-unit-picker').getByText(name, { exact: true }).first();
  for (let time = 0; time < times; time++) await row.click();
}

async function addFromCatalogue(page: Page, name: string, times = 1) {
  await page.getByTestId('button-add-catalogue').click();
  await pick(page, name, times);
  await page.getByRole('button', { name: 'Done' }).click();
}

const lineNamed = (page: Page, name: string) =>
  page.getByTestId('list-lines').getByText(name, { exact: true }).first();

async function ownCustomUnit(page: Page, name: string, models: number) {
  await page.getByTestId('row-own-unit').click();
  await page.getByTestId('field-name').fill(name);
  await page.getByTestId('field-models').fill(String(models));
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('dialog-own-unit')).toBeHidden();
}

async function armyOfEverything(page: Page, name: string) {
  await page.goto('/armies');
  await createArmy(page, name);
  await page.getByTestId('button-add-owned').click();
  await page.getByTestId('button-select-all').click();
  await page.getByRole('button', { name: 'Add to army' }).click();
}

test('an army of 4 models with 1 finished is 25% complete @check-06 @wide', async ({ page, openApp }) => {
  await openApp({ path: '/add?faction=necrons' });
  await ownCustomUnit(page, 'Royal Court', 4);
  await armyOfEverything(page, 'Court of Four');
  await expect(page.getByTestId('gauge-completion')).toHaveAccessibleName('Complete: 0%, 0/4');

  await page.getByTestId('tab-gap').click();
  await page.getByTestId('list-gap').getByText('Royal Court').click();
  await page.getByTestId('chip-move-one').click();
  await page.getByTestId('button-move-finished').click();
  await expect(page.getByTestId('tile-build')).toContainText('3');
  await page.reload();
  await expect(page.getByTestId('tile-build')).toBeInViewport();

  await page.getByTestId('tab-list').click();
  await expect(page.getByTestId('gauge-completion')).toHaveAccessibleName('Complete: 25%, 1/4');
  await expectAccessible(page);

  await page.getByTestId('menu-army').click();
  await page.getByRole('button', { name: 'Tournament checklist' }).click();
  await page.getByLabel('Title').fill('Club night');
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('section-checklist')).toContainText('Royal Court');
  await page.goBack();
  await expect(page.getByTestId('section-notes')).toContainText('Club night');

  await page.goto('/armies');
  await expect(page.getByTestId('list-armies').getByRole('button', { name: 'Court of Four' })).toContainText(
    '25%',
  );
});

test('regiments show their problems inline, and an invalid list still saves', async ({ page, openApp }) => {
  const problems = page.getByTestId('list-lines').getByTestId('text-problem');
  await openApp({ path: '/armies' });
  await createArmy(page, 'Hammers', 'Age of Sigmar');
  await page.getByTestId('button-new-regiment').click();
  await pick(page, LORD);

  await page.getByRole('button', { name: 'Add to General’s regiment' }).click();
  await expect(page.getByTestId('group-suggested')).toContainText(`${LORD} may take`);
  await pick(page, 'Liberators', 5);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(problems).toHaveText([/Over the cap: 5 units/]);

  await lineNamed(page, 'Liberators').click();
  await page.getByTestId('chip-reinforced').click();
  await expect(page.getByTestId('stepper-models')).toHaveText('10');
  await expectAccessible(page);
  await page.getByTestId('select-regiment').click();
  await page.getByTestId('option-no-regiment').click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(problems).toHaveCount(0);

  await lineNamed(page, LORD).click();
  await page.getByTestId('button-remove-line').click();
  await expect(page.getByTestId('snackbar')).toContainText('removed');
  await page.reload();
  await expect(problems).toHaveText([/No general/, /Missing leader/, /Over the cap: 4 units/]);
});

test('points follow size and a typed figure, against the limit', async ({ page, openApp }) => {
  const gauge = page.getByTestId('gauge-points');
  await openApp({ path: '/armies' });
  await createArmy(page, 'Legion');
  await addFromCatalogue(page, 'Necron Warriors');
  await expect(gauge).toHaveAccessibleName('Points: 80, of 2,000');

  await lineNamed(page, 'Necron Warriors').click();
  await page.getByRole('checkbox', { name: '20 models' }).click();
  await expect(page.getByTestId('dialog-line')).toContainText('190 pts');
  await page.getByTestId('field-line-points').fill('2010');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(gauge).toHaveAccessibleName('Points: 2,010, of 2,000');
  await expect(page.getByTestId('text-problem')).toHaveText('10 points over the limit of 2,000.');
});

test('one tap wishlists the cheapest boxes for a gap', async ({ page, openApp }) => {
  await openApp({ path: '/armies' });
  await createArmy(page, 'Swarm');
  await addFromCatalogue(page, 'Tyrant Guard', 2);
  await page.getByTestId('tab-gap').click();
  const shortfall = page.getByTestId('row-short-p.tyranids.tyrant-guard');
  await expect(shortfall).toContainText('Own 0 of 2 units, 0 of 6 models');
  await expect(page.getByTestId('row-order-p.box.hive-guard')).toContainText('2 × Hive Guard');
  await expectAccessible(page);

  await page.getByTestId('button-wishlist').click();
  await expect(shortfall).toContainText('6 on wishlist');
  await expect(page.getByTestId('button-wishlist')).toBeDisabled();
  await page.getByTestId('button-undo').click();
  await expect(shortfall).not.toContainText('on wishlist');
});

test('a copy of an army is trimmed and deleted by long press', async ({ page, openApp }) => {
  const gauge = page.getByTestId('gauge-points').filter({ visible: true });
  await openApp({ path: '/armies' });
  await createArmy(page, 'Legion');
  await addFromCatalogue(page, 'Necron Warriors', 2);
  await page.getByTestId('menu-army').click();
  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByTestId('field-extra-points').fill('15');
  await page.getByTestId('button-save').click();
  await page.getByTestId('menu-army').click();
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByTestId('card-army')).toContainText('Legion (copy)');
  await expect(gauge).toHaveAccessibleName('Points: 175, of 2,000');

  await lineNamed(page, 'Necron Warriors').click(LONG_PRESS);
  await page.getByRole('button', { name: 'Remove from army' }).click();
  await expect(gauge).toHaveAccessibleName('Points: 95, of 2,000');

  const armies = page.getByTestId('list-armies');
  await page.getByRole('button', { name: 'Back' }).click();
  await armies.getByText('Legion (copy)').click(LONG_PRESS);
  await page.getByRole('button', { name: 'Delete armies' }).click();
  await expect(armies.getByText('Legion (copy)')).toBeHidden();
  await expect(armies).toContainText('175 pts');
});

test('the free plan holds five armies', async ({ page, openApp }) => {
  await openApp({ path: '/armies', sample: 200 });
  await createArmy(page, 'Fifth');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('meter-armies')).toContainText('5 of 5 armies');
  await expectAccessible(page);
  await page.getByTestId('button-new-army').click();
  await expect(page.getByTestId('dialog-upgrade')).toContainText('5 armies');
});

test('the gap across all armies opens beside the list, and a deleted army comes back @wide-only', async ({
  page,
  openApp,
}) => {
  const row = page.getByTestId('row-army-sample-army-2');
  await openApp({ path: '/armies', sample: 200 });
  await page.getByTestId('row-all-armies-gap').click();
  await expect(page.getByTestId('pane-detail').getByTestId('group-buy')).toBeVisible();

  await row.click();
  await page.getByTestId('menu-army').click();
  await page.getByRole('button', { name: 'Delete army' }).click();
  await expect(row).toBeHidden();
  await page.getByTestId('button-undo').click();
  await expect(row).toBeVisible();
});

test('the tournament PDF is free, and prints names as text', async ({ page, openApp }) => {
  const name = '<img src=x onerror=alert(1)>';
  await page.addInitScript(() => (window.print = () => document.body.setAttribute('data-printed', 'yes')));
  await openApp({ path: '/add?faction=necrons' });
  await ownCustomUnit(page, name, 4);
  await armyOfEverything(page, 'Cup & <b>Plate</b>');
  await page.getByTestId('button-tournament-pdf').click();

  const printout = page.frameLocator('#print-frame');
  await expect(printout.locator('body')).toHaveAttribute('data-printed', 'yes');
  await expect(printout.locator('h1')).toHaveText('Cup & <b>Plate</b>');
  await expect(printout.locator('td')).toHaveText([name, '4 models', 'No points']);
  await expect(printout.locator('img')).toHaveCount(0);
});

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './fixtures';

const WARRIORS = 'p.necrons.necron-warriors';

const search = (page: Page, query: string) => page.getByTestId('search-catalogue').fill(query);
const entry = (page: Page, id: string) => page.getByTestId(`row-entry-${id}`).getByRole('button').first();
const expectUnits = (page: Page, count: number) =>
  expect(page.getByText(`${count} of 40 units on the Free plan`, { exact: true })).toBeVisible();

test('the 41st unit is blocked with an upgrade prompt @check-02', async ({ page, openApp }) => {
  await openApp({ path: '/add?q=necrons patrol' });
  for (let boxes = 1; boxes <= 8; boxes++) {
    await page.getByTestId('button-add-p.box.combat-patrol-necrons-2023').click();
    await expectUnits(page, boxes * 5);
  }
  await search(page, 'warriors necron');
  await page.getByTestId(`button-add-${WARRIORS}`).click();
  await expect(page.getByTestId('dialog-upgrade')).toContainText('The Free plan holds 40 units.');

  await page.reload();
  await expectUnits(page, 40);
});

test('a wished-for unit becomes the owned one, and Undo puts it back @wide', async ({ page, openApp }) => {
  await openApp({ path: '/add' });
  await page.getByTestId('chip-add-as').click();
  await page.getByTestId('option-wishlist').click();
  await search(page, 'nercon wariors');
  await page.getByTestId(`button-add-${WARRIORS}`).click();
  await expect(entry(page, WARRIORS)).toContainText('On your wishlist');
  await expectAccessible(page);

  await entry(page, WARRIORS).click();
  await page.getByTestId('chips-size-20').click();
  await page.getByTestId('select-status').click();
  await page.getByTestId('option-unbuilt').click();
  await page.getByTestId('button-save').click();
  await expect(entry(page, WARRIORS)).toContainText('You own 1 · 20 unbuilt');
  await expectUnits(page, 1);

  await page.getByTestId('button-undo').click();
  await expect(entry(page, WARRIORS)).toContainText('On your wishlist');
});

test('a split box asks which half', async ({ page, openApp }) => {
  await openApp({ path: '/add?q=leviathan' });
  await page.getByTestId('button-add-p.box.warhammer-40000-leviathan').click();
  await expect(page.getByTestId('dialog-add-box')).toContainText('These contents are unconfirmed');
  await page.getByRole('radio', { name: 'Tyranids' }).click();
  await page.getByRole('button', { name: 'Add half' }).click();
  await expectUnits(page, 9);
});

test('a box can be corrected and priced before it is added', async ({ page, openApp }) => {
  await openApp({ path: '/add?q=hierotek' });
  await entry(page, 'p.box.kill-team-hierotek-circle').click();
  const dialog = page.getByTestId('dialog-add-box');
  await dialog.getByTestId('button-correct-contents').click();
  await dialog.getByRole('radio', { name: 'Deathmarks' }).click();
  await dialog.getByRole('button', { name: 'Decrease Technomancer models' }).click();
  await dialog.getByLabel('Price paid').fill('abc');
  await dialog.getByTestId('button-save').click();
  await expect(dialog.getByRole('alert')).toHaveText('Enter an amount such as 47.50');

  await dialog.getByLabel('Price paid').fill('61,60');
  await expect(dialog).toContainText('You save $15.40 (20%) on $77.00.');
  await dialog.getByRole('checkbox', { name: 'Add to the spending log' }).click();
  await expectAccessible(page);
  await dialog.getByTestId('button-save').click();
  await expectUnits(page, 1);
  await search(page, 'deathmarks');
  await expect(entry(page, 'p.necrons.deathmarks')).toContainText('You own 1 · 5 unbuilt');
});

test('a legacy unit is one tap away, and anything else can be a unit of one’s own', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/add' });
  await search(page, 'tau');
  await page.getByTestId('row-browse-tau-empire').click();
  await page.getByTestId('group-battleline').click();
  await expect(entry(page, 'p.tau-empire.strike-team')).toBeInViewport();
  await page.getByTestId('chip-faction').click();

  await page.getByTestId('row-browse-adepta-sororitas').click();
  await search(page, 'battle sanctum');
  await expect(page.getByText('1 legacy unit is hidden.')).toBeVisible();
  await page.getByTestId('button-show-legacy').click();
  await expect(entry(page, 'p.adepta-sororitas.battle-sanctum')).toContainText('Legacy');

  await search(page, 'Scratch-built shrine');
  await page.getByTestId('row-own-unit').click();
  await expect(page.getByTestId('select-faction')).toHaveText('Adepta Sororitas');
  await page.getByTestId('field-models').fill('0');
  await page.getByTestId('button-save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 999');
  await page.getByTestId('field-models').fill('3');
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('snackbar')).toContainText('Scratch-built shrine added · 3 models');
  await expect(page.getByTestId('section-own-matches')).toContainText('You own 1 · 3 unbuilt');
  await expect(page.getByTestId('panel-no-match')).toBeHidden();
  await expectUnits(page, 1);
});

test('a catalogue that fails to load offers a retry', async ({ page, openApp, guard }) => {
  guard.allow(/boxes-/);
  await page.route('**/boxes-*.js', (route) => route.abort());
  await openApp({ path: '/add?q=kharn' });
  await expect(page.getByTestId('panel-error')).toContainText('The catalogue could not load');
  await page.unrouteAll();
  await page.getByTestId('button-retry').click();
  await expect(entry(page, 'p.world-eaters.kharn-the-betrayer')).toBeVisible();
});

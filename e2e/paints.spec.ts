import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './fixtures';

const TAB = '/workbench?tab=paints';

const shown = (page: Page, prefix: string) => page.locator(`[data-testid^="${prefix}"]:visible`);
const steps = (page: Page) => page.getByTestId('section-recipe').getByTestId(/^row-step-/);
const press = (page: Page, name: string, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('dialog').getByRole('textbox', { name }).fill(text);

async function addStep(page: Page, paint: string, note: string) {
  await press(page, 'Add a step');
  await page.getByTestId('picker-paint').click();
  await page.getByTestId('search-any-paint').fill(paint);
  await shown(page, 'row-pick-')
    .filter({ hasText: paint })
    .filter({ hasNotText: /Air|Spray|Gloss/ })
    .first()
    .click();
  await fill(page, 'Note', note);
  await page.getByTestId('button-save').click();
}

test('paints are ticked through a range, found in the library, sorted, matched and bought @wide', async ({
  page,
  openApp,
}) => {
  await openApp({ path: TAB });
  await press(page, 'Browse the library');
  await page.getByTestId('section-brand-Citadel').click();
  await page.getByTestId('row-range-citadel-base').click();
  for (const name of ['Abaddon Black', 'Balthasar Gold', 'Caledor Sky'])
    await press(page, `I own ${name}`, 'checkbox');
  await expect(page.getByTestId('hero-range')).toContainText('You own 3 of 57');
  await expectAccessible(page);
  await press(page, 'Back');

  await page.getByTestId('search-library').fill('macrage blue');
  await page.getByTestId('row-library-citadel-base-macragge-blue').getByLabel('I want').click();
  await press(page, 'Back');
  await expect(page.getByTestId('meter-paints')).toContainText('4 of 40');
  await press(page, 'By name');
  await page.getByTestId('option-hue').click();
  await expect(page.getByTestId('group-Blues')).toContainText('2');
  await expectAccessible(page);
  await press(page, 'Wanted', 'radio');
  await expect(shown(page, 'row-paint-')).toHaveText([/Macragge Blue/]);

  await page.getByTestId('row-shopping-list').click();
  await press(page, 'Mark Macragge Blue as bought');
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Owned', 'radio');
  await page.getByTestId('row-paint-citadel-base-macragge-blue').click();
  await expect(shown(page, 'row-closest-')).toHaveText([/Caledor Sky/, /Abaddon Black/]);
  await expect(shown(page, 'row-library-').first()).toContainText('Marine BlueNear identical · ΔE 1.0');
  await expect(page.getByText('Colours are approximate')).toBeVisible();
  await expectAccessible(page);
});

test('an own paint is mixed by pointer and keyboard, and its recipe step outlives it', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/paint/library', sample: 20 });
  await page.getByTestId('row-own-paint').click();
  await fill(page, 'Name', 'Grave mud');
  await fill(page, 'Colour', 'muddy');
  await page.getByTestId('button-save').click();
  await expect(page.getByText('Enter a colour such as')).toBeVisible();
  await fill(page, 'Colour', 'ff0000');
  await page.getByRole('slider', { name: 'Brightness' }).click();
  await page.getByRole('slider', { name: 'Hue' }).press('ArrowRight');
  await expect(page.getByRole('textbox', { name: 'Colour' })).toHaveValue('#800200');
  await expectAccessible(page);
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('snackbar')).toContainText('1 paint added');

  await openApp({ path: '/unit/sample-unit-2' });
  await addStep(page, 'Grave mud', 'Boots');
  await expect(steps(page)).toHaveText('1. Grave mudBoots');
  await openApp({ path: TAB });
  await page.getByTestId('search-paints').fill('citadel');
  await expect(shown(page, 'row-paint-')).toHaveCount(7);
  await page.getByRole('button', { name: /^Show all \d+ paints$/ }).click();
  await expect(shown(page, 'row-paint-').nth(9)).toContainText('Citadel');
  await page.getByTestId('search-paints').fill('grave mud');
  await shown(page, 'row-paint-').click();
  await expect(page.getByTestId('section-used-in')).toBeVisible();
  await press(page, 'Delete paint');
  await expect(page.getByText('Not among these paints')).toBeVisible();
  await openApp({ path: '/unit/sample-unit-2' });
  await expect(steps(page)).toContainText(/Grave mudPaint deleted.*Closest you own/);
});

test('a paintRack list arrives ticked, and stands in for a step that is then moved and copied', async ({
  page,
  openApp,
}) => {
  await openApp({ path: TAB, sample: 3 });
  await press(page, 'Import paints');
  await page.getByTestId('button-paste').click();
  await page
    .getByTestId('field-paste')
    .fill('Brand,SKU,Paint Name,Paint Class,Size,Count\nVallejo,70.809,Royal Blue,Model Color,17 ml,1');
  await press(page, 'Preview');
  await press(page, 'Import 1 paint');
  await expect(page.getByTestId('snackbar')).toContainText('1 paint imported');
  await openApp({ path: '/paint/library?q=70.809' });
  await expect(page.getByLabel('I own Royal Blue')).toBeChecked();

  await openApp({ path: '/unit/sample-unit-2' });
  await addStep(page, 'Nuln Oil', 'Recesses');
  await addStep(page, 'Macragge Blue', 'Armour');
  await expect(steps(page).last()).toContainText(/Not owned.*Closest you own: Royal Blue/);
  await expectAccessible(page);
  await press(page, 'Use Royal Blue');
  await press(page, 'Reorder');
  await press(page, 'Move step 2 up');
  await press(page, 'Copy to units');
  await page.getByTestId('button-select-all').click();
  await press(page, 'Copy');
  await expect(page.getByTestId('dialog-confirm')).toContainText('Replace 1 recipe?');
  await press(page, 'Replace');
  await expect(page.getByTestId('snackbar')).toContainText('Recipe copied to 2 units');
  await openApp({ path: '/unit/sample-unit-1' });
  await expect(steps(page)).toHaveText([/1. Royal Blue.*Armour$/, /2. Nuln Oil/]);
});

test('Free stops at 40 paints but still writes a recipe, and an army recipe is locked', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/paint/library?q=70.809', sample: 40 });
  await press(page, 'I own Royal Blue', 'checkbox');
  await expect(page.getByTestId('dialog-upgrade')).toContainText('40 paints');

  await openApp({ path: '/unit/sample-unit-2' });
  await addStep(page, 'Talassar Blue', 'Cloak');
  await expect(steps(page)).toContainText('Talassar BlueNot owned');
  await openApp({ path: TAB });
  await expect(page.getByTestId('meter-paints')).toContainText('40 of 40');

  await openApp({ path: '/army/sample-army-1' });
  await page.getByTestId('tab-recipe').click();
  await expect(page.getByTestId('locked-armyRecipes')).toContainText('Hero');
  await expect(steps(page)).toHaveCount(5);
  await expect(page.getByTestId('button-add-step')).toHaveCount(0);
});

test("Hero writes an army's recipe, and its units show it", async ({ page, openApp }) => {
  await openApp({ path: '/armies', tier: 'hero', sample: 3 });
  await page.getByTestId('button-new-army').click();
  await page.getByTestId('field-army-name').fill('Phalanx');
  for (const id of ['button-save', 'button-add-owned']) await page.getByTestId(id).click();
  const recruit = shown(page, 'row-pick-').first();
  const unitId = (await recruit.getAttribute('data-testid')).replace('row-pick-', '');
  await recruit.click();
  await press(page, 'Add to army');
  await page.getByTestId('tab-recipe').click();
  await addStep(page, 'Leadbelcher', 'Every blade');
  await expect(steps(page)).toHaveCount(1);

  await openApp({ path: `/unit/${unitId}` });
  await expect(shown(page, 'section-army-recipe-').first()).toContainText(
    /Phalanx recipe.*Leadbelcher.*Every blade/,
  );
});

test('a shopping list that the browser will not copy is shown instead', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    navigator.clipboard.writeText = document.execCommand = () => {
      throw new DOMException('Denied', 'NotAllowedError');
    };
  });
  await openApp({ path: '/paint/library?q=macragge blue' });
  await page.getByTestId('row-library-citadel-base-macragge-blue').getByLabel('I want').click();
  await press(page, 'Back');
  await page.getByTestId('row-shopping-list').click();
  await press(page, 'Copy the list');
  await expect(page.getByTestId('snackbar')).toContainText(/Copying was refused.*Macragge Blue/s);
});

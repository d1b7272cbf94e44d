import { expect, expectAccessible, test } from './fixtures';
import { openUnit, startWithPatrol, unitRows } from './support/collection';

test('a guest adds one unit, and Collection shows it in its faction and role @check-01 @wide', async ({
  page,
  openApp,
}) => {
  await openApp({ guest: false });
  await page.getByTestId('button-guest').click();
  await page.getByTestId('empty-collection').getByRole('button', { name: 'Search' }).click();
  await page.getByTestId('search-catalogue').fill('necron warriors');
  await page.getByTestId('button-add-p.necrons.necron-warriors').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  const faction = page.getByTestId('screen-collection').getByTestId('row-faction-necrons');
  await expect(faction).toContainText('1 unit · 10 models');
  await expect(faction).toContainText('Battleline 1/3');
  await expect(page.getByTestId('notice-backup')).toContainText('No backup yet');
  await expectAccessible(page);
  await faction.click();
  await expect(page.getByTestId('group-battleline')).toHaveText('Battleline1');
  await expect(unitRows(page)).toHaveText([/Necron Warriors.*Unbuilt/]);

  await page.getByTestId('button-role-targets').click();
  await page.getByTestId('stepper-target-battleline-more').click();
  await expect(page.getByTestId('hero-faction')).toContainText('Battleline 1/4');
});

test('five units selected in Inventory all become Primed, with one Undo @check-08 @wide', async ({
  page,
}) => {
  await startWithPatrol(page);
  await page.goto('/inventory');
  const rows = unitRows(page);
  await rows.first().hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
  for (const selected of [2, 3, 4, 5]) {
    await rows.getByRole('checkbox', { checked: false }).first().click();
    await expect(page.getByRole('heading', { name: `${selected} selected` })).toBeVisible();
  }
  await expectAccessible(page);
  await page.getByTestId('button-batch-status').click();
  await page.getByTestId('button-move-primed').click();
  await expect(rows.getByTestId(/^chip-status-/)).toHaveText(Array(5).fill('Primed'));

  await page.getByTestId('button-undo').click();
  await expect(rows.getByTestId(/^chip-status-/)).toHaveText(Array(5).fill('Unbuilt'));
});

test('a press that is dragged off a row does nothing, and a selection counts copies', async ({ page }) => {
  await startWithPatrol(page);
  await unitRows(page, 'Overlord').dragTo(page.getByTestId('hero-faction'));
  await openUnit(page, 'Necron Warriors');
  await page.getByTestId('stepper-quantity-more').click();
  await expect(page.getByTestId('hero-unit')).toContainText('2 units');
  await page.goBack();

  await expect(page.getByTestId('group-battleline')).toHaveText('Battleline2');
  for (const id of ['select', 'select-all']) await page.getByTestId(`button-${id}`).click();
  await expect(page.getByRole('heading', { name: '6 selected' })).toBeVisible();
  await page.getByTestId('button-batch-delete').click();
  await expect(page.getByTestId('snackbar')).toContainText('6 units deleted');
});

test('a narrowed window keeps the detail that was in use @wide-only', async ({ page }) => {
  const resize = (width: number) => page.setViewportSize({ width, height: 900 });
  await startWithPatrol(page);
  await resize(420);
  await expect(page).toHaveURL('/faction/necrons');

  await resize(1280);
  await page.getByText('Choose a unit to see it here.').waitFor();
  await openUnit(page, 'Overlord');
  await page.getByTestId('field-location').fill('Loft');
  await resize(420);
  await expect(page).toHaveURL(/\/unit\//);
  await expect(page.getByTestId('field-location')).toHaveValue('Loft');
  await page.goBack();
  await expect(unitRows(page)).toHaveCount(5);
});

test('Inventory searches, filters, changes and deletes in batches, and a deleted unit comes back', async ({
  page,
}) => {
  const batch = async (action: string) => {
    for (const id of ['button-select', 'button-select-all', `button-batch-${action}`])
      await page.getByTestId(id).click();
  };
  await startWithPatrol(page);
  await page.goto('/inventory');
  await page.getByRole('searchbox').fill('canoptec');
  await expect(unitRows(page)).toHaveCount(2);
  await batch('location');
  await page.getByTestId('field-batch-location').press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter or choose a location');
  await page.getByTestId('field-batch-location').fill('  Top  shelf ');
  await page.getByTestId('button-save').click();
  await batch('tags');
  await page.getByTestId('switch-tag-magnetized-add').click();
  await page.getByTestId('button-save').click();
  await expect(unitRows(page, 'Top shelf · Magnetized')).toHaveCount(2);

  await page.getByRole('searchbox').fill('');
  await expect(unitRows(page)).toHaveCount(5);
  await page.getByTestId('button-filter').click();
  await page.getByTestId('chips-tag-magnetized').click();
  await page.getByRole('button', { name: 'See 2 units' }).click();
  await batch('delete');
  await page.getByRole('button', { name: 'Remove filter Magnetized' }).click();
  await expect(unitRows(page)).toHaveCount(3);

  await page.getByTestId('button-open-deleted').click();
  await expect(page.getByText('30 days left')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Bring back Canoptek Doomstalker' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(unitRows(page, 'Doomstalker')).toContainText('Top shelf');
});

test('Unit detail refuses bad values inline, asks before a price changes currency, and keeps the last keystroke', async ({
  page,
}) => {
  await startWithPatrol(page);
  await openUnit(page, 'Necron Warriors');
  const paid = page.getByRole('textbox', { name: 'Price paid' });
  await paid.fill('abc');
  await expect(page.getByTestId('section-prices').getByRole('alert')).toHaveText(
    'Enter an amount such as 47.50',
  );
  await paid.fill('47,50');
  await paid.blur();
  await expect(paid).toHaveValue('47.50');
  await expectAccessible(page);

  await page.getByTestId('button-edit-unit').click();
  await page.getByTestId('field-quantity').fill('0');
  await page.getByTestId('button-save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Enter a whole number from 1 to 999');
  await expect(page.getByTestId('hero-unit')).toContainText('1 unit · 10 models');
  await page.getByTestId('field-quantity').fill('2');
  await page.getByTestId('button-save').click();

  await page.getByTestId('select-currency').click();
  await page.getByTestId('option-GBP').click();
  await expect(page.getByTestId('row-relabel')).toContainText('Paid £47.50');
  const [converted] = /[\d.]+$/.exec(await page.getByTestId('row-convert').innerText())!;
  expect(Number(converted)).toBeLessThan(47.5);
  await page.getByTestId('row-convert').click();
  await expect(paid).toHaveValue(converted);

  await page.getByTestId('field-location').fill('Loft');
  await page.goBack();
  await openUnit(page, 'Necron Warriors');
  await expect(page.getByTestId('field-location')).toHaveValue('Loft');
  await page.getByTestId('button-delete-unit').click();
  await expect(unitRows(page)).toHaveCount(4);
  await page.getByTestId('button-undo').click();
  await expect(unitRows(page, 'Necron Warriors')).toContainText('2 units · 20 models');

  await openUnit(page, 'Overlord');
  await page.getByTestId('field-location').fill('lo');
  await page.getByRole('button', { name: 'Loft' }).click();
  await expect(page.getByTestId('field-location')).toHaveValue('Loft');
});

test("a unit's notes keep their lines, and find it in Inventory", async ({ page }) => {
  const notes = 'A gift from Ingrid.\nThe scythe is pinned.';
  await startWithPatrol(page);
  await page.goto('/inventory');
  await openUnit(page, 'Overlord');
  await page.getByTestId('field-unit-notes').fill(notes);
  await page.goBack();
  await page.getByTestId('search-inventory').fill('ingrid');
  await expect(unitRows(page)).toHaveText([/Overlord/]);
  await openUnit(page, 'Overlord');
  await expect(page.getByTestId('field-unit-notes')).toHaveValue(notes);
});

test('models painted years ago are finished "long ago", alone or in a batch', async ({ page }) => {
  await startWithPatrol(page);
  await page.getByRole('button', { name: 'change status of Overlord' }).click();
  await page.getByTestId('button-move-finished').click();
  await expect(page.getByTestId('snackbar')).toContainText('Overlord finished today');
  await page.getByRole('button', { name: 'Long ago' }).click();
  for (const id of ['select', 'select-all', 'batch-status', 'finished-long-ago'])
    await page.getByTestId(`button-${id}`).click();
  await expect(page.getByTestId('snackbar')).toContainText('5 units finished long ago');

  for (const name of ['Overlord', 'Necron Warriors']) {
    await openUnit(page, name);
    await expect(page.getByTestId('section-finishes')).toContainText('not counted in your pace');
    await page.goBack();
  }
});

test('a project can be finished "long ago" too', async ({ page, openApp }) => {
  await openApp({ path: '/project/sample-project-1', tier: 'premium', sample: 200 });
  for (const id of ['move-batch', 'move-painting', 'advance-batch'])
    await page.getByTestId(`button-${id}`).click();
  await page.getByRole('button', { name: 'Long ago' }).click();
  await expect(page.getByTestId('snackbar')).toContainText(/\d+ models finished long ago/);
  await expect(page.getByTestId('hero-project')).toContainText('100% finished');
});

test('a search shortens a list whose rows are changing size', async ({ page, openApp }) => {
  await openApp({ path: '/inventory', sample: 200 });
  await page.setViewportSize({ width: 420, height: 1600 });
  await page.addStyleTag({
    content: '@keyframes swell { to { padding-top: 40px } } [data-cell] > * { animation: swell 1s linear 2 }',
  });
  for (const nonsense of ['zzzq', 'qqqz']) {
    await page.locator('[data-cell]').first().waitFor();
    await page.getByTestId('search-inventory').fill(nonsense);
    await page.getByRole('button', { name: 'Show all' }).click();
  }
  await expect(unitRows(page).first()).toBeVisible();
});

test('a filter in the address lists exactly those units, until its chips are removed', async ({ page }) => {
  await startWithPatrol(page);
  await page.getByRole('button', { name: 'change status of Overlord' }).click();
  await page.getByTestId('button-move-painting').click();
  await expect(unitRows(page, 'Overlord')).toContainText('Painting');

  await page.goto('/?faction=necrons&stage=painting');
  await expect(unitRows(page)).toHaveText([/Overlord/]);
  await page.getByTestId('chip-filter-stage').click();
  await expect(unitRows(page)).toHaveCount(5);
  await page.getByTestId('chip-filter-faction').click();
  await expect(page.getByTestId('hero-collection')).toContainText('18 models');
  await expect(page).toHaveURL('/');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a swipe right moves a unit on, and a swipe left deletes it', async ({ page, context }) => {
    await startWithPatrol(page);
    const finger = await context.newCDPSession(page);
    const row = unitRows(page, 'Overlord');
    const swipe = async (distance: number) => {
      await row.hover();
      const { y, height } = (await row.boundingBox())!;
      const at = (share: number) => [{ x: 200 + distance * share, y: y + height / 2 }];
      await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
      for (let step = 1; step <= 10; step++) {
        await finger.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 10) });
      }
      await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };
    await swipe(150);
    await expect(row).toContainText('Built');
    await swipe(-150);
    await expect(page.getByTestId('snackbar')).toContainText('Overlord deleted');
    await expect(unitRows(page)).toHaveCount(4);
  });
});

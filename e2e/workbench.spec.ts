import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './fixtures';
import { addPhotos, choosePhotos, expectPicture, jpegFile } from './support/photos';

test.use({ timezoneId: 'Europe/London' });

const rows = (page: Page, kind: string) => page.locator(`[data-testid^="row-${kind}-"]:visible`);
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('Stash adds, counts, finds and deletes an item, and keeps a bad value for correction', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/workbench?tab=stash', sample: 30 });
  await page.getByTestId('button-add-stash-item').click();
  await field(page, 'Name').fill('Plasma pistols');
  await field(page, 'Quantity').fill('2.5');
  await page.getByTestId('button-save').click();
  await expect(page.getByText('Enter a whole number from 0 to 9,999')).toBeVisible();
  await field(page, 'Quantity').fill('7');
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('meter-stashItems')).toContainText('4 of 20');

  await page.getByTestId('search-stash').fill('plasma pistl');
  await expect(rows(page, 'stash-item')).toHaveCount(1);
  await button(page, 'Increase quantity of Plasma pistols').click();
  await expect(rows(page, 'stash-item')).toHaveText('Plasma pistols8');
  await expectAccessible(page);

  await page.getByTestId('button-select').click();
  await page.getByTestId('button-select-all').click();
  await page.getByTestId('button-delete-selected').click();
  await expect(page.getByTestId('meter-stashItems')).toContainText('3 of 20');
  await page.getByTestId('button-undo').click();
  await expect(rows(page, 'stash-item')).toHaveText('Plasma pistols8');
});

test('Free stops at 20 stash items, makes no project and joins only the free challenge', async ({
  page,
  openApp,
}) => {
  await page.clock.install({ time: '2027-01-15T12:00Z' });
  await openApp({ path: '/workbench?tab=stash', sample: 250 });
  await page.getByTestId('button-add-stash-item').click();
  await expect(page.getByTestId('dialog-upgrade')).toContainText('20 stash items');
  await page.getByTestId('button-dismiss').click();

  await page.getByTestId('tab-projects').click();
  await expect(page.getByTestId('locked-projects')).toBeVisible();
  await expect(rows(page, 'project')).toHaveCount(5);
  await expect(page.getByTestId('button-add-project')).toHaveCount(0);

  await page.getByTestId('tab-challenges').click();
  await button(page, 'Join The Long Nights').click();
  await expect(page.getByTestId('dialog-upgrade')).toContainText('Hero');
});

test('a project moves its batch on together, which wins a challenge until it is undone @wide', async ({
  page,
  openApp,
}) => {
  await page.clock.install({ time: '2026-12-30T12:00Z' });
  await openApp({ path: '/workbench?tab=challenges', tier: 'premium', sample: 30 });
  // The sample's finishes now lie in an earlier season.
  await page.clock.fastForward(3 * 24 * 60 * 60_000);
  await button(page, 'Join Winter Muster').click();
  const challenge = page.getByTestId('row-challenge-2027-winter-muster');
  await expect(challenge).toContainText('20 models to go');
  await expectAccessible(page);

  await page.getByTestId('tab-projects').click();
  await page.getByTestId('button-add-project').click();
  await field(page, 'Name').fill('Everything');
  await page.getByTestId('picker-units').click();
  await page.getByTestId('button-select-all').click();
  await page.getByTestId('button-confirm').click();
  await page.getByTestId('button-save').click();
  await button(page, /^Move \d+ Unbuilt to Built$/).click();
  await expect(button(page, /^Move \d+ Built to Primed$/)).toBeVisible();
  await expectAccessible(page);

  async function moveBatch(status: string, shown: string) {
    await page.getByTestId('button-move-batch').click();
    await page.getByTestId(`button-move-${status}`).click();
    await expect(page.getByTestId('hero-project').getByText(shown, { exact: true })).toBeVisible();
    if (page.url().includes('/project/')) await page.goBack();
    await page.getByTestId('tab-challenges').click();
  }
  await moveBatch('finished', '100% finished');
  await expect(challenge).toContainText('Won on 2 Jan 2027');

  await page.getByTestId('tab-projects').click();
  await rows(page, 'project').getByText('Everything').click();
  await moveBatch('painting', '0% finished');
  await expect(challenge).toContainText('20 models to go');
});

test('the timer shows from every tab, survives a reload and midnight, and moves models on @wide', async ({
  page,
  openApp,
}) => {
  await page.clock.install({ time: '2027-01-15T23:30Z' });
  await openApp({ path: '/workbench?tab=sessions', sample: 30 });
  await page.getByTestId('picker-subject').click();
  await rows(page, 'pick').first().click();
  await page.getByTestId('button-start-timer').click();
  await page.getByTestId('nav-collection').click();
  await expect(page.getByTestId('bar-timer')).toBeVisible();

  await page.clock.fastForward('01:15:00');
  await page.reload();
  await expect(page.getByTestId('bar-timer')).toContainText('1:15:');
  await page.getByTestId('button-stop').click();
  await field(page, 'Minutes').fill('10');
  await field(page, 'Note').fill('Lenses and trim');
  await page.getByText('Painting to Finished').click();
  await expectAccessible(page);
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('snackbar')).toContainText('1 h 10 min logged');
  await expect(page.getByTestId('bar-timer')).toHaveCount(0);

  await page.getByTestId('nav-workbench').click();
  await page.getByTestId('tab-sessions').click();
  await rows(page, 'session').getByText('Lenses and trim').click();
  await expect(page.getByTestId('screen-session')).toContainText('15 Jan 2027 · 23:3');
  await expect(page.getByTestId('screen-session')).toContainText('Finished');
});

test('a timer left on overnight asks first, and a past session can be added and edited', async ({
  page,
  openApp,
}) => {
  await page.clock.install({ time: '2027-01-15T22:00Z' });
  await openApp({ path: '/workbench?tab=sessions' });
  await page.getByTestId('button-start-timer').click();
  await expect(page.getByTestId('bar-timer')).toBeVisible();
  await page.clock.fastForward('11:00:00');
  await page.getByTestId('button-stop-timer').click();
  await expect(page.getByTestId('notice-long-run')).toBeVisible();
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('dialog-confirm')).toContainText('Did you paint for all 11 h');
  await button(page, 'Change the length').click();
  await field(page, 'Hours').fill('2');
  await page.getByTestId('button-save').click();
  await expect(rows(page, 'session')).toContainText('2 h');

  await page.getByTestId('button-log-session').click();
  await field(page, 'Started at').fill('715');
  await page.getByTestId('button-save').click();
  await page.getByText('16 Jan 2027 · 07:15').click();
  await page.getByTestId('button-edit').click();
  await field(page, 'Minutes').fill('20');
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('screen-session')).toContainText('1 h 20 min');
  await expect(page.getByTestId('locked-photos')).toContainText('Premium');

  await page.goBack();
  await page.getByTestId('tab-challenges').click();
  await page.getByTestId('switch-challenges-achievements').click();
  await expect(page.getByTestId('row-achievement-hours-10')).toContainText('7 to go');
});

test("a project shows its sessions' photos, and counts the time logged on its units", async ({
  page,
  openApp,
}) => {
  await page.clock.install({ time: '2027-01-15T20:00Z' });
  await openApp({ path: '/project/sample-project-1', tier: 'premium', sample: 30 });
  await addPhotos(page, 'project', await jpegFile());

  await page.getByTestId('button-log-session').click();
  await field(page, 'Hours').fill('3');
  await page.getByTestId('button-save').click();
  await button(page, 'Add photos').click();
  await choosePhotos(page, await jpegFile());
  await expectPicture(page.getByTestId('section-session-photos'));
  await expect(page.getByTestId('screen-session')).toContainText('15 Jan 2027 · 17:0');

  await button(page, 'Back').click();
  await expect(rows(page, 'timeline').getByRole('button')).toHaveCount(2);
  await expectAccessible(page);
  const total = page.getByTestId('screen-project').getByTestId('tile-total-time');
  const hours = Number((await total.innerText()).match(/(\d+) h/)[1]);
  await rows(page, 'unit').getByRole('button').first().click();
  await expect(page.getByTestId('section-projects')).toContainText(/\d+ models? · [\d.]+ h/);

  await button(page, 'Log a past session').click();
  await page.getByTestId('button-save').click();
  await button(page, 'Back').click();
  await expect(total).toContainText(`${hours + 1} h`);
});

test('Repairs queues what is flagged on any tier, and marks some or all fixed', async ({ page, openApp }) => {
  await openApp({ path: '/workbench?tab=repairs', sample: 60 });
  await page.getByTestId('button-add-repair').click();
  await page.getByTestId('input-repair-note').fill('Banner pole bent');
  await page.getByTestId('button-save').click();
  await expect(page.getByText('Choose a unit')).toBeVisible();
  await page.getByTestId('picker-unit').click();
  await rows(page, 'pick').first().click();
  await page.getByTestId('button-save').click();
  await expect(rows(page, 'repair')).toHaveCount(3);
  await expectAccessible(page);

  await rows(page, 'repair').getByText('Banner pole bent').click({ delay: 800 });
  await page.getByTestId('button-fix-selected').click();
  await expect(rows(page, 'repair')).toHaveCount(2);
  await page.getByTestId('button-fix-all').click();
  await expect(page.getByTestId('empty-repairs')).toBeVisible();
  await page.getByTestId('button-undo').click();
  await expect(rows(page, 'repair')).toHaveCount(2);
});

test('Notes keeps a commission with its price, text and checklist on any tier', async ({ page, openApp }) => {
  await openApp({ path: '/workbench?tab=notes' });
  await page.getByTestId('button-add-note').click();
  await field(page, 'Title').fill('Knight for the club');
  await field(page, 'Client').fill('Games club');
  await field(page, 'Price').fill('£120.5');
  await page.getByTestId('button-save').click();
  const refusal = page.getByText('Enter the amount in USD, or change the currency');
  await expect(refusal).toBeVisible();
  await page.getByTestId('select-currency').click();
  await page.getByTestId('option-GBP').click();
  await expect(refusal).toBeHidden();
  await expectAccessible(page);
  await page.getByTestId('button-save').click();
  await expect(page.getByTestId('hero-note')).toContainText('£120.50');

  await page.getByTestId('button-add-items').click();
  await field(page, 'Items').fill('Build\n\nPaint\nPost');
  await page.getByTestId('button-save').click();
  await page.getByRole('checkbox', { name: 'Build' }).click();
  await expectAccessible(page);
  await page.getByTestId('button-edit-text').click();
  await field(page, 'Notes').fill('Hazard stripes on the shins');
  await button(page, 'Back').click();

  await page.getByTestId('search-notes').fill('hazard');
  await expect(rows(page, 'note')).toHaveText('Knight for the clubGames club · £120.501 of 3');
});

test('a batch move counts only the models that it moves', async ({ page, openApp }) => {
  await openApp({ path: '/project/sample-project-1', tier: 'premium', sample: 200 });
  await button(page, 'Change the units').click();
  await page.getByTestId('button-select-all').click();
  await page.getByTestId('button-confirm').click();
  for (const status of ['primed', 'built']) {
    await page.getByTestId('button-move-batch').click();
    await page.getByTestId(`button-move-${status}`).click();
  }
  const squad = rows(page, 'unit')
    .filter({ hasText: /\d models/ })
    .first();
  await page
    .getByTestId((await squad.getAttribute('data-testid')).replace('row-unit', 'chip-status'))
    .click();
  await page.getByTestId('chip-move-one').click();
  await page.getByTestId('button-move-unbuilt').click();

  await page.getByTestId('button-move-batch').click();
  await page.getByTestId('button-move-built').click();
  await expect(page.getByTestId('snackbar')).toContainText(/^1 model moved to Built/);
});

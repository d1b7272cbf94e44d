import { format } from 'date-fns/format';

import { expect, test } from './fixtures';
import { openUnit, startWithPatrol, unitRows } from './support/collection';
import { setTextSize } from './support/open-app';

const CLEAR = 'rgba(0, 0, 0, 0)';

/** The browser's own button. `page.goBack` would wait for the address to change. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test("the browser's Back closes a dialog, then a selection, and asks before it drops typed text", async ({
  page,
}) => {
  await startWithPatrol(page);
  for (const id of ['select', 'select-all', 'batch-status']) await page.getByTestId(`button-${id}`).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('heading', { name: '5 selected' }).click();
  await pressBack(page);
  await expect(page.getByRole('heading', { name: 'Necrons', level: 1 })).toBeVisible();

  await openUnit(page, 'Overlord');
  await page.getByTestId('button-edit-unit').click();
  await page.getByTestId('field-quantity').fill('7');
  await pressBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('field-quantity')).toHaveValue('7');
  await pressBack(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('field-quantity')).toBeHidden();
  await pressBack(page);
  await expect(page).toHaveURL('/faction/necrons');
});

test('a reload asks before it drops a form', async ({ page, openApp }) => {
  await openApp({ path: '/armies', sample: 20 });
  await page.getByTestId('button-new-army').click();
  await page.getByTestId('field-army-name').pressSequentially('Night Watch');
  const asked = page.waitForEvent('dialog').then((question) => question.dismiss());
  await Promise.all([asked, page.evaluate(() => location.reload())]);
  await expect(page.getByTestId('field-army-name')).toHaveValue('Night Watch');
});

test('a calendar follows large text, and a rule tops its buttons only while it scrolls', async ({
  page,
  openApp,
}) => {
  await setTextSize(page, 200);
  await openApp({ path: '/inventory', sample: 20 });
  for (const id of ['select', 'select-all', 'batch-acquired']) await page.getByTestId(`button-${id}`).click();
  const body = page.getByTestId('body-dialog');
  await expect(body.getByText('15', { exact: true }).first()).toHaveCSS('font-size', '21px');
  await expect(body).toHaveCSS('border-bottom-color', CLEAR);
  await page.setViewportSize({ width: 420, height: 500 });
  await expect(body).not.toHaveCSS('border-bottom-color', CLEAR);
});

test("a calendar's years open at its own", async ({ page, openApp }) => {
  const year = String(new Date().getFullYear());
  await openApp({ path: '/inventory', sample: 20 });
  for (const id of ['select', 'select-all', 'batch-acquired']) await page.getByTestId(`button-${id}`).click();
  const choice = page.getByRole('button', { name: year, exact: true });
  await choice.waitFor({ state: 'attached' });
  await page.getByRole('button', { name: format(new Date(), 'MMMM yyyy') }).click();
  await expect(choice).toBeInViewport();
});

test('a form beside a list outlasts a turn to one pane @wide-only', async ({ page, openApp }) => {
  await openApp({ path: '/faction/necrons', sample: 200 });
  await unitRows(page).first().click();
  await page.getByTestId('button-edit-unit').click();
  await page.getByTestId('field-quantity').fill('7');
  await page.setViewportSize({ width: 420, height: 900 });
  await expect(page.getByTestId('button-edit-unit')).not.toBeInViewport();
  await expect(page.getByTestId('field-quantity')).toHaveValue('7');
  await page.getByTestId('button-dismiss').click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('pane-detail')).toBeHidden();
});

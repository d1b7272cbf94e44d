import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { setTextSize } from './support/open-app';

const heading = (page: Page, name: string) => page.getByRole('heading', { level: 1, name, exact: true });
const shown = (page: Page, testId: string | RegExp) => page.getByTestId(testId).filter({ visible: true });
const hasFocus = (control: Locator) => control.evaluate((element) => element.matches(':focus-within'));
const expectFocusIn = (control: Locator) => expect.poll(() => hasFocus(control)).toBe(true);

async function tabTo(control: Locator, key = 'Tab') {
  for (let presses = 0; !(await hasFocus(control)); presses++) {
    expect(presses, `presses of ${key} to reach ${control}`).toBeLessThan(40);
    await control.page().keyboard.press(key);
  }
}

async function activate(control: Locator, key?: string) {
  await tabTo(control, key);
  await control.page().keyboard.press('Enter');
}

test('a new screen takes the focus, and going back returns it', async ({ page, openApp }) => {
  await openApp({ sample: 30 });
  await activate(shown(page, 'row-faction-necrons'));
  await expect(heading(page, 'Necrons')).toBeFocused();
  await page.goBack();
  await expectFocusIn(shown(page, 'row-faction-necrons'));

  await activate(shown(page, 'nav-more'));
  await expect(heading(page, 'More')).toBeFocused();
  await activate(shown(page, 'link-settings'));
  await expect(heading(page, 'Settings')).toBeFocused();
  await activate(shown(page, 'link-about'));
  await expect(heading(page, 'About')).toBeFocused();

  await activate(shown(page, 'button-back'), 'Shift+Tab');
  await expectFocusIn(shown(page, 'link-about'));
  await page.goBack();
  await expectFocusIn(shown(page, 'link-settings'));

  await shown(page, 'link-plans').click();
  await expect(shown(page, 'section-features')).toBeVisible();
  await expect(heading(page, 'Plans')).not.toBeFocused();
});

test('a new user adds a unit and moves it on, by keyboard alone', async ({ page, openApp }) => {
  await openApp({ guest: false });
  await activate(page.getByRole('button', { name: /guest/i }));
  await expect(heading(page, 'Collection')).toBeFocused();
  await activate(page.getByRole('button', { name: 'Add', exact: true }));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('necron warriors');
  await activate(page.getByRole('button', { name: /^Add Necron Warriors/ }).first());
  await expect(shown(page, 'snackbar')).toBeVisible();

  await activate(shown(page, 'button-back'), 'Shift+Tab');
  await activate(shown(page, 'row-faction-necrons'));
  await activate(shown(page, /^chip-status-/).first());
  await activate(shown(page, 'button-move-primed'));
  await expect(shown(page, /^chip-status-/).first()).toContainText('Primed');
  await expectFocusIn(shown(page, /^chip-status-/).first());
});

test('forms, choices, selection and Undo work by keyboard @wide', async ({ page, openApp }) => {
  const { keyboard } = page;
  await openApp({ path: '/workbench' });
  await activate(shown(page, 'button-add-stash-item'));
  await expect(page.getByLabel('Name')).toBeFocused();
  await keyboard.type('Spare heads');
  for (const key of ['Tab', 'ArrowRight', 'Space']) await keyboard.press(key);
  await expect(page.getByRole('radio', { name: 'Bit' })).toBeChecked();
  await activate(shown(page, 'button-save'));
  await expectFocusIn(shown(page, 'button-add-stash-item'));

  await activate(shown(page, 'button-select'), 'Shift+Tab');
  await expect(heading(page, '0 selected')).toBeVisible();
  await keyboard.press('Escape');
  await activate(shown(page, 'button-select'), 'Shift+Tab');
  await activate(page.getByRole('checkbox', { name: 'Spare heads' }));
  await activate(shown(page, 'button-delete-selected'), 'Shift+Tab');
  await expect(shown(page, 'button-undo')).toBeVisible();
  await expect(page.getByText('Nothing stashed')).toBeVisible();
  await keyboard.press('Control+z');
  await expect(shown(page, /^row-stash-item-/)).toContainText('Spare heads');
});

test('a detail pane takes the focus, and Escape returns to its row @wide-only', async ({ page, openApp }) => {
  await openApp({ path: '/workbench?tab=notes', sample: 30 });
  const row = shown(page, /^row-note-/).first();
  await activate(row);
  await expect(heading(page, 'Note')).toBeFocused();
  await page.keyboard.press('Escape');
  await expectFocusIn(row);
});

test('Tab visits the rows of a long list in order, as they are recycled', async ({ page, openApp }) => {
  await openApp({ path: '/workbench?tab=paints', tier: 'hero', sample: 200 });
  await tabTo(shown(page, /^row-paint-/).first());
  const place = () =>
    page.evaluate(async () => {
      await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 40)));
      const row = document.activeElement.closest('[data-testid^=row-], [data-testid^=group-]');
      const { scrollTop } = row.closest('[tabindex]');
      const { top, bottom } = row.getBoundingClientRect();
      return { top: top + scrollTop, foot: bottom + scrollTop };
    });

  let last = await place();
  for (let row = 0; row < 35; row++) {
    await page.keyboard.press('Tab');
    const next = await place();
    // Less than any row, and more than the gap between two cards.
    expect(Math.abs(next.top - last.foot), `row ${row}`).toBeLessThan(20);
    last = next;
  }
});

test("text follows the browser's font size, and title bars grow only so far", async ({ page, openApp }) => {
  await setTextSize(page, 200);
  await openApp({ path: '/more' });
  await expect(shown(page, 'link-plans').getByText('Plans', { exact: true })).toHaveCSS('font-size', '28px');
  await expect(heading(page, 'More')).toHaveCSS('font-size', '24.7px');
});

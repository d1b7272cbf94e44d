import { expect, type Page } from '@playwright/test';

import { openAppIn } from './open-app';

export const ADD_PATROL = {
  path: '/add?q=necrons patrol',
  button: 'button-add-p.box.combat-patrol-necrons-2023',
};

/** The rows of the screen in front. */
export function unitRows(page: Page, name?: string) {
  return page.getByTestId(/^row-unit-/).filter({ visible: true, hasText: name });
}

export function openUnit(page: Page, name: string) {
  return unitRows(page, name).getByRole('button').first().click();
}

/** Starts a guest on the Necrons' screen, with their Combat Patrol: 5 units and 18 models. */
export async function startWithPatrol(page: Page) {
  await openAppIn(page, { path: ADD_PATROL.path });
  await page.getByTestId(ADD_PATROL.button).click();
  await expect(page.getByTestId('button-undo')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByTestId('screen-collection').getByTestId('row-faction-necrons').click();
}

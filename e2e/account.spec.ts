import { randomUUID } from 'node:crypto';

import {
  expect,
  expectAccessible,
  expectSyncState,
  signInByPicker,
  syncHeadless,
  test,
} from './account-fixtures';

const unitIds = (records) => records.all('ownedUnit').map(({ id }) => id);

async function signOut(page) {
  await page.getByTestId('button-sign-out').click();
  await page.getByTestId('button-confirm').click();
  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
}

function storedKeys(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('sprueborn').onsuccess = ({ target }) => {
          target.result.transaction('values').objectStore('values').getAllKeys().onsuccess = (read) =>
            resolve([...read.target.result, ...Object.keys(localStorage)]);
        };
      }),
  );
}

test('a guest who signs in keeps every record, and what the plan refuses syncs after an upgrade', async ({
  page,
  openApp,
  backend,
  guard,
}) => {
  guard.allow(/403 \(Forbidden\)/);
  const account = randomUUID();
  await openApp({ path: '/settings', sample: 60 });
  await expectSyncState(page, 'On this device only');
  await expectAccessible(page);

  const upload = page.waitForRequest('**/sync/upload');
  await signInByPicker(page, account);
  await upload;
  await expect(page.getByTestId('dialog-upgrade')).toContainText('safe on this device');
  await page.getByTestId('dialog-upgrade').getByRole('button', { name: 'Not now' }).click();
  await expectSyncState(page, 'Needs attention');
  await page.getByTestId('row-refused').filter({ hasText: 'The Free plan holds 40 units' }).click();
  await expect(page.getByTestId(/^row-refused-sample-unit/).first()).toBeVisible();
  await expectAccessible(page);

  const signedIn = await backend.signIn({ account, tier: 'hero' });
  await expect(page.getByTestId('pill-tier')).toHaveText('Hero');
  await expectSyncState(page);
  expect(
    unitIds(await syncHeadless(backend.url, signedIn)).filter((id) => id.startsWith('sample-unit-')),
  ).toHaveLength(60);
});

test('sign-in offers a retry while the API is unreachable, then continues to the link that was opened', async ({
  page,
  openApp,
  guard,
}) => {
  guard.allow(/ERR_CONNECTION_REFUSED/);
  await page.route('**/capabilities', (route) => route.abort('connectionrefused'));
  await openApp({ path: '/settings', guest: false });
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeEnabled();
  await expectAccessible(page);

  await page.unroute('**/capabilities');
  const [picker] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Try again' }).click(),
  ]);
  await picker.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true });
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await signInByPicker(page, randomUUID(), 'apple');
  await expect(page.getByTestId('row-account')).toContainText('Signed in with Apple');
  await expectSyncState(page);
});

test('sign-in opens no window just after the network has gone', async ({ page, context, openApp, guard }) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const [answer] = await Promise.all([page.waitForResponse('**/capabilities'), openApp({ guest: false })]);
  await answer.finished();
  await context.setOffline(true);
  await page.getByTestId('button-google').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  expect(context.pages()).toHaveLength(1);
});

test('a provider that is off says so', async ({ page, openApp }) => {
  await page.route('**/capabilities', (route) =>
    route.fulfill({ json: { providers: ['google'], stores: [], lifetimeOfferEndsAt: null } }),
  );
  await openApp({ guest: false });
  await expect(page.getByText('Apple sign-in is not set up on this server.')).toBeVisible();
  await expect(page.getByTestId('button-apple')).toBeDisabled();
  await expect(page.getByTestId('button-google')).toBeEnabled();
});

test('signing out offline ends the session in every tab, and on the server at the next connection', async ({
  page,
  context,
  openSignedIn,
  backend,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const signedIn = await openSignedIn({ path: '/settings' });
  const otherTab = await context.newPage();
  await otherTab.goto('/more');
  await expectSyncState(otherTab);

  await context.setOffline(true);
  await signOut(page);
  await expect(otherTab.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  await syncHeadless(backend.url, signedIn);

  await Promise.all([page.waitForResponse('**/auth/past-sessions'), context.setOffline(false)]);
  await expect(syncHeadless(backend.url, signedIn)).rejects.toMatchObject({ code: 'signed-out' });
});

test("deleting the account erases it from this device and from the user's others, signed in or not", async ({
  page,
  openSignedIn,
  newDevice,
  guard,
}) => {
  guard.allow(/401 \(Unauthorized\)/);
  const account = randomUUID();
  const tablet = await newDevice();
  const { user } = await openSignedIn({ account, tier: 'hero', sample: 5, path: '/settings' });
  await openSignedIn({ account, page: tablet, path: '/more' });
  await expectSyncState(tablet);
  expect((await storedKeys(tablet)).join()).toContain(`${user.id}/record/ownedUnit/`);

  const oldPhone = await newDevice();
  await openSignedIn({ account, page: oldPhone, path: '/settings' });
  await expectSyncState(oldPhone);
  await signOut(oldPhone);

  await page.getByTestId('button-delete-account').click();
  await expect(page.getByTestId('button-confirm')).toBeDisabled();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await expectAccessible(page);
  await page.getByTestId('button-confirm').click();
  for (const device of [page, tablet, oldPhone]) {
    if (device === oldPhone) await device.reload();
    await expect(device.getByTestId('notice-session-ended').last()).toContainText('Account deleted');
    await expect.poll(async () => (await storedKeys(device)).join()).not.toContain(user.id);
  }
});

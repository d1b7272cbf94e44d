import { randomUUID } from 'node:crypto';

import { WARRIORS } from '../test/support/workspace';
import { expect, expectSyncState, signInByPicker, syncHeadless, test } from './account-fixtures';

const path = `/faction/${WARRIORS.factionId}`;
const statusChip = (page) => page.getByTestId('chip-status-warriors');

async function accountWithWarriors(backend) {
  const account = randomUUID();
  const signedIn = await backend.signIn({ account });
  await syncHeadless(backend.url, signedIn, (store) =>
    store.write((draft) => draft.put('ownedUnit', 'warriors', WARRIORS)),
  );
  const statusOnServer = async () =>
    (await syncHeadless(backend.url, signedIn)).get('ownedUnit', 'warriors').status;
  return { account, statusOnServer };
}

async function moveWarriors(page, status) {
  await statusChip(page).click();
  await page.getByTestId(`button-move-${status}`).click();
  await expect(statusChip(page)).toContainText(status, { ignoreCase: true });
}

test(
  'an edit made offline appears on a second device after reconnecting',
  { tag: '@check-10' },
  async ({ page, context, backend, openSignedIn, newDevice, guard }) => {
    guard.allow(/ERR_INTERNET_DISCONNECTED/);
    const { account, statusOnServer } = await accountWithWarriors(backend);
    const tablet = await newDevice();
    for (const device of [page, tablet]) {
      await openSignedIn({ account, path, page: device });
      await expectSyncState(device);
    }

    await context.setOffline(true);
    await moveWarriors(page, 'primed');
    await expectSyncState(page, '1 change waiting');
    expect(await statusOnServer()).toBe('unbuilt');
    await expect(statusChip(tablet)).toContainText('Unbuilt');

    await context.setOffline(false);
    await expect(statusChip(tablet)).toContainText('Primed');
    await expectSyncState(page);
  },
);

test('a new phone says that its records have not arrived, then opens on their game system', async ({
  page,
  backend,
  openSignedIn,
  guard,
}) => {
  guard.allow(/503 \(Service Unavailable\)/);
  const account = randomUUID();
  const rats = { name: 'Clanrats', system: 'secondary', factionId: 'skaven', role: 'infantry', models: 20 };
  await syncHeadless(backend.url, await backend.signIn({ account }), (store) =>
    store.write((draft) => draft.put('ownedUnit', 'rats', rats)),
  );

  await page.route(/\/sync\b/, (route) => route.fulfill({ status: 503 }));
  await openSignedIn({ account });
  await expect(page.getByTestId('empty-collection')).toContainText('Not synced yet');
  for (const path of ['/workbench', '/armies', '/stats', '/inventory', '/insurance', '/spending', '/']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Not synced yet' }), path).toBeVisible();
  }
  await page.unrouteAll();
  await expect(page.getByTestId('row-faction-skaven')).toContainText('20 models');
});

test('a 401 returns to Welcome, and the unsynced edit survives it and a reload', async ({
  page,
  backend,
  openSignedIn,
  guard,
}) => {
  guard.allow(/503 \(Service Unavailable\)|401 \(Unauthorized\)/);
  const { account, statusOnServer } = await accountWithWarriors(backend);
  const { token } = await openSignedIn({ account, path });
  await expectSyncState(page);

  await page.route('**/sync/push', (route) => route.fulfill({ status: 503 }));
  await moveWarriors(page, 'painting');
  await expectSyncState(page, '1 change waiting');
  await page.goto('about:blank');
  await page.request.delete('/auth/session', { headers: { authorization: `Bearer ${token}` } });
  await page.unroute('**/sync/push');

  await page.goto(path);
  await expect(page.getByTestId('notice-session-ended').last()).toContainText('You were signed out');
  expect(await statusOnServer()).toBe('unbuilt');

  await signInByPicker(page, account);
  await expect(statusChip(page)).toContainText('Painting');
  await expectSyncState(page);
  expect(await statusOnServer()).toBe('painting');
});

test("a project's form and unit picker keep what syncs in while they are open", async ({
  page,
  backend,
  openSignedIn,
}) => {
  const account = randomUUID();
  const signedIn = await backend.signIn({ account, tier: 'premium' });
  const elsewhere = (edit) => syncHeadless(backend.url, signedIn, (store) => store.write(edit));
  const enlist = (id) => (draft) =>
    draft.update('project', 'batch', ({ unitIds }) => ({ unitIds: [...unitIds, id] }));
  const hero = page.getByTestId('hero-project');
  await elsewhere((draft) => {
    for (const id of ['a', 'b', 'c', 'd']) draft.put('ownedUnit', id, WARRIORS);
    draft.put('project', 'batch', { name: 'Phalanx', unitIds: ['a'] });
  });
  await openSignedIn({ account, path: '/project/batch' });

  await page.getByRole('button', { name: 'Change the units' }).click();
  await page.getByTestId('row-pick-b').click();
  await elsewhere(enlist('c'));
  await expect(hero).toContainText('2 units');
  await page.getByTestId('button-confirm').click();
  await expect(hero).toContainText('3 units');

  await page.getByTestId('button-edit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Legion');
  await elsewhere(enlist('d'));
  await expect(hero).toContainText('4 units');
  await page.getByTestId('button-save').click();
  await expect(hero).toContainText(/Legion.*4 units/);
});

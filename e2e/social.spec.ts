import { randomUUID } from 'node:crypto';

import { formatCode } from '@contract/api/codes';
import { startingProgress } from '@contract/records/unit-progress';

import { patchUser } from '@/services/api/account-calls';
import { createApi } from '@/services/api/client';
import { acceptFriend, askFriend, fetchCircle } from '@/services/api/friend-calls';
import { proposeLoan } from '@/services/api/sharing-calls';
import { fetchWall } from '@/services/api/showcase-calls';

import { WARRIORS } from '../test/support/workspace';
import {
  expect,
  expectAccessible,
  expectSyncState,
  signInByPicker,
  syncHeadless,
  test,
} from './account-fixtures';
import { openAppIn } from './support/open-app';
import { addPhotos, expectPicture, jpegFile } from './support/photos';

const { catalogUnitId, name, models, factionId } = WARRIORS;
const LINE = {
  id: 'line',
  catalogUnitId,
  name,
  models,
  ownedUnitId: 'warriors',
  points: null,
  regiment: null,
  reinforced: false,
};

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const expectSnackbar = (page, text) => expect(shown(page, 'snackbar')).toContainText(text);

async function press(page, ...testIds) {
  for (const testId of testIds) await shown(page, testId).click();
}

async function newPainter(backend, displayName, tier?) {
  const account = randomUUID();
  const signedIn = await backend.signIn({ account, tier });
  const api = createApi({ url: backend.url, token: signedIn.token });
  return { ...signedIn, account, api, user: await patchUser(api, { displayName }) };
}

/** Ash owns ten Warriors, and the army Tomb Host of them. */
async function ashWithArmy(backend, tier, status = 'unbuilt') {
  const ash = await newPainter(backend, 'Ash', tier);
  await syncHeadless(backend.url, ash, (store) =>
    store.write((draft) => {
      draft.put('ownedUnit', 'warriors', { ...WARRIORS, ...startingProgress(status, models) });
      draft.put('army', 'host', { name: 'Tomb Host', factionId, lines: [LINE] });
    }),
  );
  return ash;
}

async function friendOf(backend, other, displayName) {
  const friend = await newPainter(backend, displayName);
  await askFriend(friend.api, other.user.friendCode);
  await acceptFriend(other.api, friend.user.id);
  return friend;
}

async function enterFriendCode(page, code) {
  await press(page, 'button-add-friend');
  await page.getByLabel('Their friend code').fill(code);
  await page.getByRole('button', { name: 'Send request' }).click();
}

test(
  'a free user with 3 friends is blocked from adding a fourth',
  { tag: '@check-09' },
  async ({ page, backend, openSignedIn, guard }) => {
    guard.allow(/403.*\/friends/);
    const ash = await newPainter(backend, 'Ash');
    for (const friend of ['Bea', 'Cal', 'Dee']) await friendOf(backend, ash, friend);
    const fourth = await newPainter(backend, 'Eli');
    await openSignedIn({ account: ash.account, path: '/social' });
    await expect(page.getByTestId(/^row-friend-/)).toHaveCount(3);
    await expectAccessible(page);

    await enterFriendCode(page, fourth.user.friendCode);
    await expect(page.getByTestId('dialog-upgrade')).toContainText('holds 3 friends');
    expect(await fetchCircle(fourth.api)).toMatchObject({ friends: [], incoming: [] });
  },
);

test('two users go from a code to friendship, feed, loan and return without a reload', async ({
  page: ash,
  backend,
  openSignedIn,
  newDevice,
}) => {
  const bea = await newDevice();
  await openSignedIn({ account: (await ashWithArmy(backend, 'premium')).account });
  await openSignedIn({ account: (await newPainter(backend, 'Bea')).account, page: bea, path: '/social' });

  await press(ash, 'nav-more', 'link-social');
  await enterFriendCode(bea, (await shown(ash, 'text-friend-code').innerText()).toLowerCase());
  await press(ash, 'button-accept');
  await expect(shown(bea, /^row-friend-/)).toContainText('10 models');

  await press(bea, 'tab-feed');
  await press(
    ash,
    'button-back',
    'nav-collection',
    'row-faction-necrons',
    'chip-status-warriors',
    'button-move-finished',
  );
  await expect(shown(bea, 'list-feed')).toContainText('Ash finished 10 models');

  await press(ash, 'button-back', 'nav-more');
  await shown(bea, 'list-feed').getByText('Ash completed Tomb Host').click();
  await press(bea, 'tab-gap');
  await expect(shown(bea, 'text-owners')).toHaveText('Ash owns 10');
  await press(bea, 'button-borrow', 'button-see-loan');
  await expect(shown(ash, 'pill-social-waiting')).toHaveText('1 new');

  await press(ash, 'link-social', 'tab-loans', 'button-accept');
  await expect(shown(ash, 'list-loans')).toContainText(/Lent to Bea\s+Out since/);
  await expect(shown(bea, 'card-loan')).toContainText('Borrowed from Ash');
  await expectAccessible(ash);

  await press(ash, 'button-back', 'nav-armies');
  await expect(shown(ash, 'row-army-host')).toContainText('Lent to Bea');
  await press(bea, 'button-returned', 'button-confirm');
  await expect(shown(ash, 'pill-lent')).toBeHidden();
  await press(ash, 'nav-more', 'link-social', 'tab-loans');
  await expect(shown(ash, 'list-loans')).toContainText(/Lent to Bea\s+Returned/);
});

test('with no socket, news arrives by polling, and a deleted friend goes quietly', async ({
  page,
  backend,
  openSignedIn,
}) => {
  const ash = await ashWithArmy(backend, 'premium');
  const bea = await friendOf(backend, ash, 'Bea');
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.install();
  await openSignedIn({ account: bea.account, path: '/social?tab=loans' });
  await expect(page.getByText('Nothing lent or borrowed')).toBeVisible();
  await expectSyncState(page);
  const poll = () => Promise.all([page.waitForResponse(/\/feed/), page.clock.fastForward(10_000)]);

  await proposeLoan(ash.api, { armyId: 'host', toId: bea.user.id, offer: true });
  await poll();
  await expectSnackbar(page, 'Ash offers to lend you Tomb Host');

  await ash.api.delete('/account');
  await poll();
  await expect(page.getByText('Nothing lent or borrowed')).toBeVisible();
});

test("a friend's link continues after sign-in, and Social says when it is offline @wide", async ({
  page,
  context,
  backend,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const ash = await ashWithArmy(backend, 'free');
  await openAppIn(page, { path: `/invite/${ash.user.friendCode}`, guest: false });
  await expect(page.getByTestId('panel-sign-in')).toContainText(formatCode(ash.user.friendCode));
  await signInByPicker(page, randomUUID());
  await press(page, 'button-send-request');
  await expect(shown(page, /^row-outgoing-/)).toContainText('Ash');

  await acceptFriend(ash.api, (await fetchCircle(ash.api)).incoming[0].id);
  await press(page, /^row-friend-/, 'row-faction-necrons');
  await expect(shown(page, 'row-unit-warriors')).toContainText('10 models');
  await expect(shown(page, 'row-unit-warriors').getByRole('button')).toHaveCount(0);

  await press(page, 'button-back');
  await context.setOffline(true);
  await expect(shown(page, 'panel-offline')).toContainText("You're offline");
});

test("a loan's link continues after sign-in", async ({ page, backend }) => {
  const ash = await ashWithArmy(backend, 'premium');
  const bea = await friendOf(backend, ash, 'Bea');
  const { id } = await proposeLoan(ash.api, { armyId: 'host', toId: bea.user.id, offer: true });
  await openAppIn(page, { path: `/borrow/${id}`, guest: false });
  await expect(page.getByRole('button', { name: 'Open in the installed app' })).toBeVisible();
  await signInByPicker(page, bea.account);
  await press(page, 'button-accept');
  await expect(shown(page, 'card-loan')).toContainText('Borrowed from Ash');
});

test('a public army opens with no account and can be copied, until its code is revoked', async ({
  page,
  backend,
  openSignedIn,
  newDevice,
  guard,
}) => {
  guard.allow(/404.*\/shares\//);
  await openSignedIn({
    account: (await ashWithArmy(backend, 'premium', 'finished')).account,
    path: '/army/host',
  });
  await press(page, 'tab-share', 'button-make-code', 'switch-public');
  await expect(page.getByRole('switch', { name: 'Public' })).toBeChecked();
  await expectAccessible(page);
  const code = await shown(page, 'text-share-code').innerText();
  const path = `/shared/${code}`;

  const visitor = await newDevice();
  await openAppIn(visitor, { path, guest: false });
  await expect(visitor.getByTestId('gauge-completion')).toContainText('100%');
  await press(visitor, 'button-enter', 'button-copy-army');
  await shown(visitor, 'snackbar').getByRole('button', { name: 'Open' }).click();
  await expect(shown(visitor, 'screen-army').getByTestId('gauge-owned')).toContainText('0/10');

  await visitor.goto('/armies');
  await press(visitor, 'button-open-shared');
  await visitor.getByLabel('Share code').fill(code);
  await press(visitor, 'button-save');
  await expect(shown(visitor, 'screen-shared-army')).toContainText('Shared by Ash');

  await press(page, 'button-revoke', 'button-confirm');
  await expectSnackbar(page, 'Code revoked');
  await visitor.goto(path);
  await expect(visitor.getByTestId('panel-sign-in')).toContainText('not public');
});

test('a Hero shows a finished unit, and a friend opens, hides and reports it', async ({
  page,
  backend,
  openSignedIn,
  newDevice,
}) => {
  const ash = await ashWithArmy(backend, 'hero', 'finished');
  const bea = await newDevice();
  await openSignedIn({
    account: (await friendOf(backend, ash, 'Bea')).account,
    page: bea,
    path: `/friend/${ash.user.id}`,
  });
  await press(bea, 'tab-posts');
  await expect(bea.getByText('Nothing on show yet')).toBeVisible();
  await press(bea, 'tab-armies');

  await openSignedIn({ account: ash.account, path: '/unit/warriors' });
  await addPhotos(page, 'showcase', await jpegFile());
  await press(page, 'row-post');
  await page.getByLabel('Caption').fill('Fresh from the tomb');
  await press(page, 'button-save');
  await expect(shown(page, 'row-post')).toContainText('Shown to your friends');
  // A post shows once its picture has been uploaded.
  await expect.poll(() => fetchWall(ash.api, { wall: 'friends' })).toMatchObject({ posts: [{}] });

  await press(bea, 'tab-posts');
  await expectPicture(shown(bea, /^card-post-/));
  await press(bea, /^card-post-/, 'menu-post', 'button-hide-post', 'button-undo', /^card-post-/);
  await press(bea, 'menu-post', 'button-hide-post', 'row-hidden-posts');
  await expectAccessible(bea);
  await press(bea, 'button-unhide-post', /^card-post-/);
  await expect(shown(bea, 'text-photo-legend')).toContainText('Fresh from the tomb');

  await press(bea, 'menu-post', 'button-report-post');
  await bea.getByRole('radio', { name: 'Spam' }).click();
  await press(bea, 'button-save');
  await expect(bea.getByText('Nothing on show yet')).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createApi } from '@/services/api/client';

import { appRoutes } from '../scripts/web/app-routes';
import { expect, expectSyncState, seedAccount, syncHeadless, test } from './account-fixtures';
import { violationsOn } from './fixtures';

const SAMPLE = 200;

/** How to reach each route that takes a parameter, or that shows nothing when opened directly. */
function examples(
  records,
  { friend, shareCode, loanId },
): Record<string, string | ((page: Page) => Promise<unknown>)> {
  const { factionId } = records.get('ownedUnit', 'sample-unit-1');
  return {
    '/army/[id]': '/army/sample-army-1',
    '/faction/[id]': `/faction/${factionId}`,
    '/insurance/[id]': '/insurance/sample-unit-1',
    '/note/[id]': '/note/sample-note-1',
    '/paint/[id]': `/paint/${records.all('paint')[0].id}`,
    '/paint/range/[id]': '/paint/range/citadel-base',
    '/project/[id]': '/project/sample-project-1',
    '/session/[id]': '/session/sample-session-1',
    '/transfer/preview': async (page) => {
      await page.goto('/transfer');
      await page.getByTestId('button-paste').click();
      await page.getByTestId('field-paste').fill('Unit,Models\nNecron Warriors,10\nScrap heap,1');
      await page.getByTestId('button-save').click();
      await page.getByTestId('button-import').waitFor();
    },
    '/unit/[id]': '/unit/sample-unit-1',
    '/borrow/[id]': `/borrow/${loanId}`,
    '/friend/[id]': `/friend/${friend.id}`,
    '/friend/[id]/army/[armyId]': `/friend/${friend.id}/army/sample-army-1`,
    '/friend/[id]/faction/[factionId]': `/friend/${friend.id}/faction/${factionId}`,
    '/invite/[code]': `/invite/${friend.friendCode}`,
    '/shared/[code]': `/shared/${shareCode}`,
  };
}

/** Gives the user a friend with the same collection, a shared army and a loan. */
async function addFriend(backend, { token, user }) {
  const friend = await backend.signIn({ tier: 'hero' });
  const [mine, theirs] = [token, friend.token].map((each) => createApi({ url: backend.url, token: each }));
  await seedAccount(backend.url, friend, SAMPLE);
  await mine.post('/friends', { code: friend.user.friendCode });
  await theirs.post(`/friends/${user.id}/accept`, {});
  const share = await theirs.put('/armies/sample-army-1/share', { public: true });
  const loan = await mine.post('/borrow', { armyId: 'sample-army-1', toId: friend.user.id });
  return { friend: friend.user, shareCode: share.data.shareCode, loanId: loan.data.id };
}

async function check(page: Page, place: string) {
  const showing = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await expect(showing('spinner-loading'), place).toHaveCount(0);
  expect
    .soft(await showing('panel-error').or(showing('screen-not-found')).allInnerTexts(), place)
    .toEqual([]);
  expect.soft(await violationsOn(page), place).toEqual([]);
}

async function checkWithTabs(page: Page, route: string) {
  await check(page, route);
  const unopened = page.getByRole('tab', { selected: false }).and(page.getByTestId(/^tab-/));
  for (const testId of await unopened.evaluateAll((tabs) => tabs.map((tab) => tab.dataset.testid))) {
    await page.getByTestId(testId).click();
    await check(page, `${route}, ${testId}`);
  }
}

test('axe finds nothing on any route, light on a phone and dark when wide @wide', async ({
  page,
  backend,
  openSignedIn,
}, { project }) => {
  test.setTimeout(600_000);
  const skin = project.name === 'wide' ? 'dark' : 'light';
  const signedIn = await openSignedIn({ tier: 'hero', sample: SAMPLE, skin });
  const ways = examples(await syncHeadless(backend.url, signedIn), await addFriend(backend, signedIn));
  await expectSyncState(page);
  expect(
    appRoutes().filter((route) => route.includes('[') && !ways[route]),
    'routes with no example',
  ).toEqual([]);

  for (const route of appRoutes()) {
    await test.step(route, async () => {
      const way = ways[route] ?? route;
      await (typeof way === 'string' ? page.goto(way) : way(page));
      await checkWithTabs(page, route);
    });
  }

  await page.goto('/no-such-screen');
  await page.getByTestId('screen-not-found').waitFor();
  expect(await violationsOn(page)).toEqual([]);
});

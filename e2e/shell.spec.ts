import { expect, expectAccessible, test } from './fixtures';

test('a link continues after Welcome, and the guest is remembered', async ({ page, openApp }) => {
  await openApp({ guest: false, path: '/more' });
  await expect(page.getByText('unofficial fan app')).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('button-guest').click();
  await expect(page).toHaveTitle('More · Sprueborn');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await expectAccessible(page);
});

test('a link shows no other screen on the way to its own', async ({ page, openApp }) => {
  await openApp();
  const titles = new Set();
  await page.exposeFunction('sawTitle', (title) => title && titles.add(title));
  await page.addInitScript(() =>
    new MutationObserver(() => window.sawTitle(document.querySelector('h1')?.textContent)).observe(document, {
      subtree: true,
      childList: true,
    }),
  );
  await page.goto('/more');
  await expect.poll(() => [...titles]).toEqual(['More']);
});

test('Back from a link that leads nowhere opens Collection @wide', async ({ page, openApp }) => {
  await openApp({ path: '/no/such/screen', skin: 'dark' });
  await expect(page).toHaveTitle('Not found · Sprueborn');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveTitle('Collection · Sprueborn');
  await expectAccessible(page);
});

test('the rail leads on from a screen outside the tabs @wide-only', async ({ page, openApp }) => {
  await openApp({ path: '/more' });
  for (const [place, path] of [
    ['spending', '/spending'],
    ['insurance', '/insurance'],
    ['collection', '/'],
  ]) {
    await page.getByTestId(`nav-${place}`).click();
    await expect(page).toHaveURL(path);
    await expect(page.getByTestId(`nav-${place}`)).toHaveAttribute('aria-current', 'page');
  }
  await expect(page).toHaveTitle('Collection · Sprueborn');
});

test('the first screen needs no icon font, and the other screens can be fetched again', async ({
  page,
  openApp,
  guard,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  guard.allow(/screens-/);
  await page.route('**/screens-*.js', (route) => route.abort());
  await openApp();
  await page.getByRole('tab', { name: 'More' }).press('Space');
  await expect(page.getByText('This screen could not load')).toBeVisible();
  expect(requests.filter((url) => url.includes('MaterialCommunityIcons'))).toEqual([]);

  await page.unrouteAll();
  await expect(async () => {
    // The preload may get there first.
    if (await page.getByTestId('button-retry').isVisible())
      await page.getByTestId('button-retry').click({ timeout: 2000 });
    await expect(page).toHaveTitle('More · Sprueborn');
  }).toPass();
});

test('other screens open without the gesture libraries, and a list fetches them again', async ({
  page,
  openApp,
  guard,
}) => {
  guard.allow(/gestures-/);
  await page.route('**/gestures-*.js', (route) => route.abort());
  await openApp({ path: '/more', sample: 5 });
  await page.getByTestId('link-inventory').click();
  await expect(page.getByText('The list could not load')).toBeVisible();

  await page.unrouteAll();
  await page.getByTestId('button-retry').click();
  await expect(page.getByTestId(/^row-unit-/).first()).toBeVisible();
});

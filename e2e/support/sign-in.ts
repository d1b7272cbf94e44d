import type { Page } from '@playwright/test';

import type { SignedIn } from '@contract/api/auth.schema';
import type { Vendor } from '@contract/api/vendors';

import { createApi } from '@/services/api/client';
import { sessionWrite } from '@/services/session/saved-session';
import { tokenKey } from '@/services/session/session';
import { SyncEngine } from '@/services/sync/sync-engine';

import { openWorkspace } from '../../test/support/workspace';

/** Signs in as a user does: by the button, and the local provider's account picker in its own window. */
export async function signInByPicker(page: Page, account: string, provider: Vendor = 'google') {
  const [picker] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: `Sign in with ${provider}` }).click(),
  ]);
  await picker.getByLabel('Another test account').fill(account);
  await Promise.all([
    picker.waitForEvent('close'),
    picker.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true }),
  ]);
}

/** Leaves a browser as a sign-in would, without starting the app. */
export async function plantSession(page: Page, { token, user }: SignedIn) {
  await page.route(
    '**/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    ({ keychainEntry, writes }) =>
      new Promise((resolve, reject) => {
        localStorage.setItem(...keychainEntry);
        const opening = indexedDB.open('sprueborn', 1);
        opening.onerror = reject;
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('values', 'readwrite');
          for (const [key, value] of writes) transaction.objectStore('values').put(value, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { keychainEntry: [tokenKey(user.id), token], writes: [...sessionWrite({ kind: 'account', user })] },
  );
}

/** A device with no screen: it pulls the account, lets `edit` change it, pushes, and gives its records. */
export async function syncHeadless(
  url: string,
  { token }: { token: string },
  edit?: (store) => Promise<unknown>,
) {
  const { store } = await openWorkspace();
  const engine = new SyncEngine({ store, api: createApi({ url, token }) });
  await engine.sync();
  await edit?.(store);
  await engine.sync();
  return store.records;
}

import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { SignedIn } from '@contract/api/auth.schema';

import { type LocalBackend, startLocalBackend } from '../dev/backend';
import { test as base, expect } from './fixtures';
import { DEV_WEB_DIR } from './support/dev-export';
import { type AppChoices, openAppIn } from './support/open-app';
import { plantSession } from './support/sign-in';

interface AccountChoices extends Pick<AppChoices, 'path' | 'skin' | 'tier' | 'sample'> {
  /** The same name gives the same user. Without one, the user is new. */
  account?: string;
  /** The test's own page, unless one from `newDevice` is given. */
  page?: Page;
}

interface AccountFixtures {
  openSignedIn(choices?: AccountChoices): Promise<SignedIn>;
  /** A page in a browser context of its own. */
  newDevice(): Promise<Page>;
}

/** In a process of its own, because Playwright's loader cannot import the catalogue's JSON. */
export function seedAccount(url: string, { token }: SignedIn, size: number) {
  const script = join(__dirname, 'support/seed-account.ts');
  return promisify(execFile)(process.execPath, ['--import', 'tsx', script, url, token, String(size)]);
}

/** Browser tests against the real API and PostgreSQL. The API serves the app, with its production headers. */
export const test = base.extend<AccountFixtures, { backend: LocalBackend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const backend = await startLocalBackend({ webDir: DEV_WEB_DIR });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, provide) => provide(backend.url),

  openSignedIn: ({ page: own, backend }, provide) =>
    provide(async ({ page = own, account, tier, sample, ...view } = {}) => {
      const signedIn = await backend.signIn({ account, tier });
      if (sample) await seedAccount(backend.url, signedIn, sample);
      await plantSession(page, signedIn);
      await openAppIn(page, { ...view, guest: false });
      return signedIn;
    }),

  newDevice: async ({ browser, guard }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Waits for the sync indicator to say this. */
export async function expectSyncState(page: Page, label: string | RegExp = 'Synced') {
  await expect(page.getByTestId('status-sync').filter({ visible: true }).last()).toHaveAccessibleName(label);
}

export { expect, expectAccessible } from './fixtures';
export { signInByPicker, syncHeadless } from './support/sign-in';

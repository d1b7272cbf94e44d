import { AxeBuilder } from '@axe-core/playwright';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { type AppChoices, openAppIn } from './support/open-app';

const OUTSIDE = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

interface Guard {
  /** Expects console errors that match, as when a test goes offline. */
  allow(pattern: RegExp): void;
  /** Guards another browser context too. */
  watch(context: BrowserContext): Promise<void>;
}

export const test = base.extend<{ guard: Guard; openApp(choices?: AppChoices): Promise<void> }>({
  // Fails a test on any console error, uncaught exception or request that would leave this machine.
  guard: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      const allowed: RegExp[] = [];
      const watch = async (watched: BrowserContext) => {
        watched.on(
          'console',
          (message) =>
            message.type() === 'error' && faults.push(`${message.text()} (${message.location().url})`),
        );
        watched.on('weberror', (event) => faults.push(String(event.error().stack)));
        await watched.route(OUTSIDE, (route) => {
          faults.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        });
      };
      await watch(context);
      await provide({ watch, allow: (pattern) => void allowed.push(pattern) });
      expect(faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, provide) => provide((choices) => openAppIn(page, choices)),
});

/** A phone places an absolute element against its parent, and a browser only if that parent is positioned. */
function straysOn(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('.box > *')]
      .filter((child) => getComputedStyle(child).position === 'absolute')
      .filter(({ parentElement }) => getComputedStyle(parentElement).position === 'static')
      .map(({ parentElement }) => `needs position 'relative': ${parentElement.outerHTML.slice(0, 300)}`),
  );
}

export async function violationsOn(page: Page) {
  // The app has no frames from other origins, for which axe would open a second page on every run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const broken = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...broken, ...(await straysOn(page))];
}

export async function expectAccessible(page: Page) {
  expect(await violationsOn(page)).toEqual([]);
}

export { expect };

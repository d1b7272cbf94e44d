import type { Page } from '@playwright/test';

import type { Tier } from '@contract/tiers';

import type { ThemeMode } from '@/theme/skins';

export interface AppChoices {
  path?: string;
  /** The guest's tier. */
  tier?: Tier;
  /** Seeds a collection of this many units. */
  sample?: number;
  /** False stops at Welcome. */
  guest?: boolean;
  skin?: ThemeMode;
  /** The API's address. Without one, it is the page's own origin. */
  api?: string;
}

export function appPath({ path = '/', guest = true, ...choices }: AppChoices = {}): string {
  const query = new URLSearchParams(guest ? 'guest=1' : '');
  for (const [name, value] of Object.entries(choices))
    if (value !== undefined) query.set(name, String(value));
  return `${path}${path.includes('?') ? '&' : '?'}${query}`;
}

/** Changes the browser's own font size setting. Call it before the app opens. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round((16 * percent) / 100) } });
}

/** Opens the development entry and waits for a screen's title. */
export async function openAppIn(page: Page, choices?: AppChoices): Promise<void> {
  await page.goto(appPath(choices));
  await page.getByRole('heading', { level: 1 }).first().waitFor();
}

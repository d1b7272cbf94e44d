import { requireOptionalNativeModule } from 'expo';

import { keysOf } from '@contract/keys-of';

import { APP_ICONS, type AppIconName } from '@/theme/emblem';

export const APP_ICON_NAMES = keysOf(APP_ICONS);
export const [MAIN_APP_ICON] = APP_ICON_NAMES;

/** Null where the icon cannot be changed: in a browser, in Expo Go, and on a device that does not allow it. */
export async function readAppIcon(): Promise<AppIconName | null> {
  // Importing the library without its native module is fatal.
  if (!requireOptionalNativeModule('ExpoAlternateAppIcons')) return null;
  const { supportsAlternateIcons, getAppIconName } = await import('expo-alternate-app-icons');
  if (!supportsAlternateIcons) return null;
  const current = getAppIconName();
  return APP_ICON_NAMES.find((name) => name === current) ?? MAIN_APP_ICON;
}

export async function changeAppIcon(name: AppIconName): Promise<void> {
  const { setAlternateAppIcon } = await import('expo-alternate-app-icons');
  await setAlternateAppIcon(name === MAIN_APP_ICON ? null : name);
}

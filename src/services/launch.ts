import { maybeCompleteAuthSession } from 'expo-web-browser';

import { purgeExpired } from '@/db/purge-expired';

import type { Preferences } from './preferences';
import type { Services } from './services';
import { openDeviceSession } from './session/device-session';
import type { Session } from './session/session';

export type Launch = { session: Session } | { error: unknown };

/** Opens the device's storage and whatever was open last. */
export async function launch(services: Services, preferences: Preferences): Promise<Launch> {
  try {
    // In a browser's sign-in window, this hands the result to the page that opened it.
    maybeCompleteAuthSession();
    const storage = await services.openStorage();
    await preferences.load(storage);
    return { session: await openDeviceSession(storage, services.apiUrl ?? '') };
  } catch (error) {
    return { error };
  }
}

/** An account is purged by sync, after a pull. If the guest's purge fails, the next start tries again. */
export function purgeGuest(session: Session): void {
  const { user, store } = session.state.getState();
  if (!user) purgeExpired(store).catch(() => undefined);
}

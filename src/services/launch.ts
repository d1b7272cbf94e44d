import { maybeCompleteAuthSession } from 'expo-web-browser';

import { purgeExpired } from '@/db/purge-expired';

import { diagnostics } from './diagnostics';
import { dismissNotice, dismissUpgrade, feedback } from './feedback';
import type { Preferences } from './preferences';
import type { Services } from './services';
import { openDeviceSession } from './session/device-session';
import type { Session } from './session/session';

export type Launch = { session: Session } | { error: unknown };

/** A snackbar's Undo, or a question, is about the space that was open when it appeared. */
function forgetFeedback(): void {
  dismissNotice();
  dismissUpgrade();
  for (const question of feedback.getState().questions) question.answer(false);
}

/** Opens the device's storage and whatever was open last. */
export async function launch(services: Services, preferences: Preferences): Promise<Launch> {
  try {
    // In a browser's sign-in window, this hands the result to the page that opened it.
    maybeCompleteAuthSession();
    const storage = await services.openStorage();
    diagnostics.keepIn(storage);
    const [session] = await Promise.all([
      openDeviceSession(storage, services.apiUrl ?? ''),
      preferences.load(storage),
    ]);
    session.state.subscribe(({ store }, before) => store !== before.store && forgetFeedback());
    return { session };
  } catch (error) {
    void diagnostics.record('storage.open-failed', error);
    return { error };
  }
}

/** An account is purged by sync, after a pull. If the guest's purge fails, the next start tries again. */
export function purgeGuest(session: Session): void {
  const { user, store } = session.state.getState();
  if (!user) purgeExpired(store).catch(() => undefined);
}

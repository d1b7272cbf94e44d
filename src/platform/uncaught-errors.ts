import { pause } from '@/lib/async/pause';

const LONGEST_WAIT_MS = 500;

/** A fatal error ends the app, so the listener gets a moment to write first. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
  const carryOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void Promise.race([listener(error), pause(LONGEST_WAIT_MS)]).finally(() => carryOn(error, isFatal));
  });
}

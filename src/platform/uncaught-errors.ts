const LONGEST_WAIT_MS = 500;

/** A fatal error ends the app, so the listener gets a moment to write first. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
  const carryOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeUp = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
    void Promise.race([listener(error), timeUp]).finally(() => carryOn(error, isFatal));
  });
}

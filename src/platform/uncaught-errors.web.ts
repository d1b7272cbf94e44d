export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
  // An event with no error is a browser's remark, as from ResizeObserver.
  window.addEventListener('error', ({ error }) => error && listener(error));
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}

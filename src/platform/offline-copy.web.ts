import { HASHED_NAME, PREVIOUS_RELEASE_CACHE, WORKER_FILE } from '@/constants/web-app';

import { offlineCopy } from './offline-copy-state';

function offerUpdate(): void {
  offlineCopy.setState({ hasUpdate: true });
}

function watchForUpdates(registration: ServiceWorkerRegistration): void {
  const watchInstall = (): void =>
    registration.installing?.addEventListener('statechange', () => registration.waiting && offerUpdate());
  if (registration.waiting) offerUpdate();
  watchInstall();
  registration.addEventListener('updatefound', watchInstall);
  // An installed app can stay open for weeks, and the browser looks by itself only when a page loads.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

export async function keepOfflineCopy(): Promise<void> {
  // Browsers give workers only to https and localhost, and only a built page has a manifest and a worker.
  if (!('serviceWorker' in navigator) || !document.querySelector('link[rel=manifest]')) return;
  await navigator.serviceWorker.register(`/${WORKER_FILE}`);
  watchForUpdates(await navigator.serviceWorker.ready);
  offlineCopy.setState({ isReady: true });
}

export async function requestDurableStorage(): Promise<void> {
  if (window.isSecureContext) offlineCopy.setState({ isDurable: await navigator.storage.persist() });
}

/** The new worker drops the old release's files, which another open tab may not have loaded yet. */
async function keepPreviousRelease(): Promise<void> {
  await caches.delete(PREVIOUS_RELEASE_CACHE);
  const names = await caches.keys();
  const previous = await caches.open(PREVIOUS_RELEASE_CACHE);
  for (const name of names) {
    const files = await (await caches.open(name)).matchAll();
    await Promise.all(files.map((file) => HASHED_NAME.test(file.url) && previous.put(file.url, file)));
  }
}

export async function restartIntoUpdate(finishSaving: () => Promise<unknown>): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  // Nothing waits once another tab has taken the update.
  if (registration.waiting) {
    const tookOver = new Promise((resolve) => registration.waiting?.addEventListener('statechange', resolve));
    await keepPreviousRelease();
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
    await tookOver;
  }
  await finishSaving();
  window.location.reload();
}

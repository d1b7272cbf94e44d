import { router } from 'expo-router';

export function pageOrigin(): string | null {
  return window.location.origin;
}

export function startsElsewhere(): boolean {
  return window.location.pathname !== '/';
}

export function setPageTitle(title: string): void {
  document.title = title;
}

/**
 * The router files the first history entry before its screens have keys, so the browser's Back to it would
 * mount the whole app again, without its scroll or focus. Any change of state files the entry afresh.
 * Call it only once the linked screen is mounted, or the address loses the link.
 */
export function keepFirstHistoryEntry(): void {
  router.setParams({});
}

/** Has the browser ask before it closes or reloads the page while something is unsaved. Returns a way to stop. */
export function guardPageClose(isUnsaved: () => boolean): () => void {
  const guard = (event: BeforeUnloadEvent): void => {
    if (isUnsaved()) event.preventDefault();
  };
  window.addEventListener('beforeunload', guard);
  return () => window.removeEventListener('beforeunload', guard);
}

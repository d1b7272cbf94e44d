export function pageOrigin(): string | null {
  return window.location.origin;
}

export function setPageTitle(title: string): void {
  document.title = title;
}

/** Has the browser ask before it closes or reloads the page while something is unsaved. Returns a way to stop. */
export function guardPageClose(isUnsaved: () => boolean): () => void {
  const guard = (event: BeforeUnloadEvent): void => {
    if (isUnsaved()) event.preventDefault();
  };
  window.addEventListener('beforeunload', guard);
  return () => window.removeEventListener('beforeunload', guard);
}

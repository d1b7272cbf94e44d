/** A phone app is served from nowhere. */
export function pageOrigin(): string | null {
  return null;
}

export function setPageTitle(_title: string): void {}

export function keepFirstHistoryEntry(): void {}

export function guardPageClose(_isUnsaved: () => boolean): () => void {
  return () => undefined;
}

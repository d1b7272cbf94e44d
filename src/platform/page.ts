/** A phone app is served from nowhere. */
export function pageOrigin(): string | null {
  return null;
}

/** Whether the app was started at an address other than its first screen's. A phone has all its code at hand. */
export function startsElsewhere(): boolean {
  return false;
}

export function setPageTitle(_title: string): void {}

export function keepFirstHistoryEntry(): void {}

export function guardPageClose(_isUnsaved: () => boolean): () => void {
  return () => undefined;
}

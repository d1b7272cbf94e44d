export function pageOrigin(): string | null {
  return window.location.origin;
}

export function setPageTitle(title: string): void {
  document.title = title;
}

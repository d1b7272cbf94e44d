export function readChoice(name: string): string | null {
  return localStorage.getItem(`dev.${name}`);
}

export function writeChoice(name: string, value: string): void {
  localStorage.setItem(`dev.${name}`, value);
}

// Choices move from the address into storage, so that routes never see them and reloads keep them.
const address = new URL(window.location.href);
for (const name of ['tier', 'sample', 'guest', 'skin', 'api', 'billing']) {
  const value = address.searchParams.get(name);
  if (value === null) continue;
  writeChoice(name, value);
  address.searchParams.delete(name);
}
window.history.replaceState(window.history.state, '', address);

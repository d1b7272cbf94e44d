import { getItem, setItem } from 'expo-secure-store';

export type ChoiceName = 'tier' | 'sample' | 'guest' | 'skin' | 'api' | 'billing';

// The keychain, because it can be read before the first render.

export function readChoice(name: ChoiceName): string | null {
  return getItem(`dev.${name}`);
}

export function writeChoice(name: ChoiceName, value: string): void {
  setItem(`dev.${name}`, value);
}

import { SPLASH_ID } from '@/constants/web-app';

/** The page's own splash stays until it is removed. */
export async function holdSplash(): Promise<void> {}

export function hideSplash(): void {
  document.getElementById(SPLASH_ID)?.remove();
}

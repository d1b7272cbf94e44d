import { PAGE_LOOK_KEY } from '@/constants/web-app';

/** Makes scroll bars, the browser's bar and the page behind the app match the skin. A null scheme follows the device. */
export function setSystemLook(scheme: 'light' | 'dark' | null, background: string): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme ?? 'light dark';
  style.backgroundColor = background;
  for (const meta of document.querySelectorAll('meta[name=theme-color]'))
    meta.setAttribute('content', background);
  try {
    localStorage.setItem(PAGE_LOOK_KEY, scheme ? style.cssText : '');
  } catch {
    // Blocked storage must not stop the screen that explains it.
  }
}

/** Makes scroll bars and the page behind the app match the skin. A null scheme follows the device. */
export function setSystemLook(scheme: 'light' | 'dark' | null, background: string): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme ?? 'light dark';
  style.backgroundColor = background;
}

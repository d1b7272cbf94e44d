import { BROWSER_TEXT_SCALE } from '@/platform/text-size';

type Size = { fontSize: number; lineHeight: number };

/** A type style at the browser's text size, or at `limit` times its own if that is less. */
export function sized<Style extends Size>(style: Style, limit = Infinity): Style {
  const scale = Math.min(BROWSER_TEXT_SCALE, limit);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

export function allSized<Styles extends Record<string, Size>>(styles: Styles): Styles {
  return Object.fromEntries(Object.entries(styles).map(([name, style]) => [name, sized(style)])) as Styles;
}

import { INPUT_LIMITS } from '@contract/input-limits';

/** Trims and collapses white space, and drops the invisible characters that pasting brings. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u2060\uFEFF\u00AD]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Cuts imported text to a length, never through the middle of an emoji. */
export function fitText(text: string, length: number): string {
  return text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function fitName(text: string): string {
  return fitText(text, INPUT_LIMITS.nameLength);
}

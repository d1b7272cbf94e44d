import { INPUT_LIMITS } from '@contract/input-limits';

/** Trims and collapses white space, and drops the invisible characters that pasting brings. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u2060\uFEFF\u00AD]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Cuts imported text to the length of a name, never through the middle of an emoji. */
export function fitName(text: string): string {
  const { nameLength } = INPUT_LIMITS;
  return text.length <= nameLength
    ? text
    : `${text.slice(0, nameLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Friend and share codes leave out characters that look like another: 0 O, 1 I L, 2 Z, 5 S, 8 B, G, U V. */
export const CODE_ALPHABET = '34679ACDEFHJKMNPQRTWXY';

export const FRIEND_CODE_LENGTH = 8;
/** Longer, since a public army's code is all that guards it. */
export const SHARE_CODE_LENGTH = 10;

/** The code in what was typed or pasted: in any case and spacing, alone or at the end of a link. */
export function readCode(text: string): string {
  const path = text.split(/[?#]/)[0].split('/');
  return (path.findLast((part) => part.trim()) ?? '').replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

/** In two halves, to be read out. */
export function formatCode(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}

/** Friend and share codes leave out characters that look like another: 0 O, 1 I L, 2 Z, 5 S, 8 B, G, U V. */
export const CODE_ALPHABET = '34679ACDEFHJKMNPQRTWXY';

export const FRIEND_CODE_LENGTH = 8;
/** Longer, since a public army's code is all that guards it. */
export const SHARE_CODE_LENGTH = 10;

/** The code of the invitation or shared army that some text links to. */
export function linkedCode(text: string): string | undefined {
  return /\/(?:invite|shared)\/([\w-]+)/i.exec(text)?.[1];
}

/** The code in what was typed or pasted: in any case and spacing, or in a link anywhere in a message. */
export function readCode(text: string): string {
  return (linkedCode(text) ?? text).replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

/** In two halves, to be read out. */
export function formatCode(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}

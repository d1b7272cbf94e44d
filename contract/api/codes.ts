/** Friend and share codes leave out characters that look like another: 0 O, 1 I L, 2 Z, 5 S, 8 B, G, U V. */
export const CODE_ALPHABET = '34679ACDEFHJKMNPQRTWXY';

export const FRIEND_CODE_LENGTH = 8;

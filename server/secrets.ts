import { createHash, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@contract/api/codes';

export function randomToken(bytes: number = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** A code for people to read out and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

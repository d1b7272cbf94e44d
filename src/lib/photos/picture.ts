import { toBase64 } from '@exodus/bytes/base64.js';

import { INPUT_LIMITS } from '@contract/input-limits';

import { UnreadableFileError } from '@/lib/files/unreadable';

export interface Dimensions {
  width: number;
  height: number;
}

/** An upright JPEG. */
export interface Picture extends Dimensions {
  bytes: Uint8Array;
}

export const NOT_A_PICTURE = 'It is not a picture, or it is damaged. Choose a JPEG, PNG or WebP photo.';
export const TOO_MANY_PIXELS = `It is over the limit of ${INPUT_LIMITS.photoPixels / 1e6} megapixels for a photo.`;

/** Shrinks to the longest edge, and never enlarges. */
export function fitWithin({ width, height }: Dimensions, edge: number): Dimensions {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function hasTooManyPixels({ width, height }: Dimensions): boolean {
  return width * height > INPUT_LIMITS.photoPixels;
}

export function refuseAsNoPicture(cause: unknown): never {
  throw new UnreadableFileError(NOT_A_PICTURE, cause);
}

export function dataUriOf(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${toBase64(jpeg)}`;
}

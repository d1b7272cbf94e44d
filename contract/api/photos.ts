import type { PhotoParent } from '@contract/vocabulary';

/** A photo is a record. Its pictures are two JPEGs, which never change once they are made. */
export const PICTURE_SIZES = ['full', 'thumbnail'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

const FULL_EDGE = 1600;
/** Sharp in a gallery tile, and about 200 dpi in the valuation's appendix. */
export const THUMBNAIL_EDGE = 480;
export const JPEG_QUALITY = 85;

/** The longest edge, in pixels, that a photo of this kind keeps. */
export function fullEdgeOf(kind: PhotoParent): number {
  return kind === 'showcase' ? Infinity : FULL_EDGE;
}

/** Where its owner fetches a photo. */
export function photoUrl(id: string): string {
  return `/photos/${encodeURIComponent(id)}`;
}

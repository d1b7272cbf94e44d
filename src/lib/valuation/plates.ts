import type { OwnedUnit } from '@/lib/collection/shown-unit';
import type { Photo } from '@/lib/photos/albums';
import { dataUriOf } from '@/lib/photos/picture';

import type { Valuation } from './valuation';

/** A photo in the appendix. */
export interface Plate {
  /** From 1, in the order of the valuation's lines. */
  number: number;
  unit: OwnedUnit;
  photo: Photo;
  /** The printer on iOS reads no local address, so the picture travels inside the page. */
  dataUri: string;
}

export interface Gathering {
  read(photoId: string): Promise<Uint8Array | null>;
  onProgress(done: number, total: number): void;
  signal: AbortSignal;
}

/** As many as a browser fetches from one server at once. */
const AT_ONCE = 6;

/** Reads the appendix's pictures, and counts those that could not be had. Null when it was cancelled. */
export async function gatherPlates(
  { documented }: Valuation,
  { read, onProgress, signal }: Gathering,
): Promise<{ plates: Plate[]; missing: number } | null> {
  const wanted = documented.flatMap(({ unit, photos }) => photos.map((photo) => ({ unit, photo })));
  const plates: Plate[] = [];
  for (let done = 0; done < wanted.length && !signal.aborted; done += AT_ONCE) {
    onProgress(done, wanted.length);
    const batch = wanted.slice(done, done + AT_ONCE);
    const pictures = await Promise.all(batch.map(({ photo }) => read(photo.id).catch(() => null)));
    pictures.forEach((bytes, index) => {
      if (bytes) plates.push({ ...batch[index], number: plates.length + 1, dataUri: dataUriOf(bytes) });
    });
  }
  return signal.aborted ? null : { plates, missing: wanted.length - plates.length };
}

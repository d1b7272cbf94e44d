import { createLanes } from '@/lib/async/serial-queue';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import type { Photo } from '@/lib/photos/albums';

import type { Valuation } from './valuation';

/** A photo in the appendix. */
export interface Plate {
  /** From 1, in the order of the valuation's lines. */
  number: number;
  unit: OwnedUnit;
  photo: Photo;
  /** Where its picture is on this device. */
  uri: string;
}

export interface Gathering {
  locate(photoId: string): Promise<string | null>;
  onProgress(done: number, total: number): void;
  signal: AbortSignal;
}

/** As many as a browser fetches from one server at once. */
const AT_ONCE = 6;

/** Finds the appendix's pictures, and counts those that could not be had. Null when it was cancelled. */
export async function gatherPlates(
  { documented }: Valuation,
  { locate, onProgress, signal }: Gathering,
): Promise<{ plates: Plate[]; missing: number } | null> {
  const wanted = documented.flatMap(({ unit, photos }) => photos.map((photo) => ({ unit, photo })));
  const inLane = createLanes(AT_ONCE);
  let done = 0;

  async function find({ id }: Photo): Promise<string | null> {
    if (signal.aborted) return null;
    const uri = await locate(id).catch(() => null);
    if (++done % AT_ONCE === 0 && !signal.aborted) onProgress(done, wanted.length);
    return uri;
  }

  if (wanted.length > 0) onProgress(done, wanted.length);
  const pictures = await Promise.all(wanted.map(({ photo }) => inLane(() => find(photo))));
  const plates: Plate[] = [];
  pictures.forEach((uri, index) => {
    if (uri) plates.push({ ...wanted[index], number: plates.length + 1, uri });
  });
  return signal.aborted ? null : { plates, missing: wanted.length - plates.length };
}

import { UnreadableFileError } from '@/lib/files/unreadable';
import type { PickedPhoto } from '@/lib/photos/picked';
import type { Committed } from '@/repositories/commit';

export interface AddedPhotos {
  added: Committed[];
  unreadable: UnreadableFileError[];
  /** What stopped the rest from being tried, such as a limit or a full device. */
  failure?: unknown;
}

/** Adds photos one by one, so that a bad file or a late failure costs none of the others. */
export async function addEach(
  picked: readonly PickedPhoto[],
  add: (photo: PickedPhoto, index: number) => Promise<Committed>,
  signal: AbortSignal,
): Promise<AddedPhotos> {
  const outcome: AddedPhotos = { added: [], unreadable: [] };
  for (const [index, photo] of picked.entries()) {
    if (signal.aborted) break;
    try {
      outcome.added.push(await add(photo, index));
    } catch (failure) {
      if (!(failure instanceof UnreadableFileError)) return { ...outcome, failure };
      outcome.unreadable.push(failure);
    }
  }
  return outcome;
}

import type { QueryClient } from '@tanstack/react-query';

import type { PictureSize } from '@contract/api/photos';
import type { PhotoParent } from '@contract/vocabulary';

import { albumOf, coverFirst, type Photo, type ShownPhoto } from '@/lib/photos/albums';
import { dataUriOf } from '@/lib/photos/picture';
import { downloadPicture } from '@/services/api/photo-calls';

import { useApiQuery } from './use-api';
import { usePhotoLibrary } from './use-photo-library';
import { useRecordsWhere } from './use-records';
import { useUser } from './use-session';

const PICTURE_KEY = 'picture';
const NOT_UPLOADED = 'This picture will appear once the device that took it has uploaded it.';
const NOT_RESTORED = 'This picture is not on this device. Restore a backup with photos to bring it back.';

export interface ShownPicture {
  uri: string | undefined;
  /** Why there is none, once looking is over. */
  absence: string | undefined;
}

/** One kind of a record's photos, oldest first. */
export function useAlbum(kind: PhotoParent, parentId: string): Photo[] {
  return albumOf(useRecordsWhere('photo', 'parentId', parentId), kind);
}

export function useCover(unitId: string): Photo | undefined {
  return coverFirst(useRecordsWhere('photo', 'parentId', unitId))[0];
}

function useOneSize({ id, url }: ShownPhoto, size: PictureSize): ShownPicture {
  const library = usePhotoLibrary();
  const missing = useUser() ? NOT_UPLOADED : NOT_RESTORED;
  // Someone else's picture stays in memory alone, since they may take it down.
  const { data, error } = useApiQuery(
    [PICTURE_KEY, id, size, url],
    (api) => (url ? downloadPicture(api, url, size).then(dataUriOf) : library.uriOf(id, size)),
    { staleTime: ({ state }) => (state.data ? 'static' : 0) },
  );
  return { uri: data ?? undefined, absence: error?.message ?? (data === null ? missing : undefined) };
}

/** The thumbnail stands in for a full picture that has not arrived. */
export function usePicture(photo: ShownPhoto, size: PictureSize): ShownPicture {
  const thumbnail = useOneSize(photo, 'thumbnail');
  const { uri, absence } = useOneSize(photo, size);
  return { uri: uri ?? thumbnail.uri, absence };
}

/** Looks again for pictures that were missing: one photo's, or all. A look that is under way may be too early. */
export function seekMissingPictures(cache: QueryClient, id?: string): void {
  void cache.resetQueries({
    queryKey: id ? [PICTURE_KEY, id] : [PICTURE_KEY],
    predicate: ({ state }) => !state.data,
  });
}

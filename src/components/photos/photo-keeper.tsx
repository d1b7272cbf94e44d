import { type ReactNode, useEffect } from 'react';

import { useApiCache } from '@/hooks/use-api';
import { useIsLive, useLiveEvent } from '@/hooks/use-live';
import { usePhotoLibrary } from '@/hooks/use-photo-library';
import { seekMissingPictures } from '@/hooks/use-photos';
import { useDeletedRecords } from '@/hooks/use-records';
import { useSession, useSessionState } from '@/hooks/use-session';
import { pictureFiles } from '@/platform/picture-files';
import { startUploader } from '@/services/photos/uploader';
import { sessionApi } from '@/services/session/link-account';

function useUploads(): void {
  const session = useSession();
  const token = useSessionState((state) => state.token);
  const store = useSessionState((state) => state.store);
  useEffect(() => {
    if (!token) return;
    const uploader = startUploader({ store, files: pictureFiles, api: sessionApi(session, token) });
    const unsubscribe = session.linkState.subscribe(({ isLive, syncedAt }, before) => {
      // A server that was away may have come back without its files.
      if (isLive && !before.isLive) uploader.audit();
      else if (syncedAt && syncedAt !== before.syncedAt) uploader.wake();
    });
    return () => {
      unsubscribe();
      uploader.stop();
    };
  }, [session, token, store]);
}

function useArrivals(): void {
  const library = usePhotoLibrary();
  const cache = useApiCache();
  const isLive = useIsLive();
  useLiveEvent('photo:stored', ({ id }) => seekMissingPictures(cache, id));
  useEffect(() => library.arrivals.subscribe(({ id }) => seekMissingPictures(cache, id)), [library, cache]);
  useEffect(() => {
    if (isLive) seekMissingPictures(cache);
  }, [isLive, cache]);
}

function useSweep(): void {
  const library = usePhotoLibrary();
  const binned = useDeletedRecords('photo');
  // What a failed sweep leaves, the next one takes.
  useEffect(() => void library.sweep().catch(() => undefined), [library, binned]);
}

/** Uploads pictures, shows those that arrive late and clears away those of purged photos. It draws nothing. */
export default function PhotoKeeper(): ReactNode {
  useUploads();
  useArrivals();
  useSweep();
  return null;
}

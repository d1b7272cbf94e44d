import { randomUUID } from 'expo-crypto';

import type { RecordStore } from '@/db/record-store';
import { pictureFiles } from '@/platform/picture-files';
import { shrinkPicture } from '@/platform/shrink-picture';
import { PhotoLibrary } from '@/services/photos/photo-library';
import { sessionApi } from '@/services/session/link-account';
import type { Session } from '@/services/session/session';

import { useSession, useSessionState } from './use-session';

const libraries = new WeakMap<RecordStore, { token: string | null; library: PhotoLibrary }>();

function libraryOf(session: Session, store: RecordStore, token: string | null): PhotoLibrary {
  const known = libraries.get(store);
  if (known?.token === token) return known.library;
  const api = token ? sessionApi(session, token) : null;
  const library = new PhotoLibrary({
    store,
    api,
    files: pictureFiles,
    shrink: shrinkPicture,
    newId: randomUUID,
  });
  libraries.set(store, { token, library });
  return library;
}

export function usePhotoLibrary(): PhotoLibrary {
  const store = useSessionState((state) => state.store);
  const token = useSessionState((state) => state.token);
  return libraryOf(useSession(), store, token);
}

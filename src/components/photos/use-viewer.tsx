import { type ReactNode, useState } from 'react';

import type { MenuAction } from '@/components/ui/action-menu';
import type { Photo } from '@/lib/photos/albums';

import PhotoActions from './photo-actions';
import PhotoViewer from './photo-viewer';

/** The viewer for the user's own photos: draw `viewer`, and `open` it on one of them. */
export function useViewer(
  photos: readonly Photo[],
  titleOf: (photo: Photo) => string,
  firstActionOf?: (photo: Photo) => MenuAction,
): { open(id: string): void; viewer: ReactNode } {
  const [startId, open] = useState<string>();
  const viewer = startId !== undefined && (
    <PhotoViewer
      photos={photos}
      startId={startId}
      titleOf={titleOf}
      renderActions={(photo) => (
        <PhotoActions photo={photo} title={titleOf(photo)} first={firstActionOf?.(photo)} />
      )}
      onClose={() => open(undefined)}
    />
  );
  return { open, viewer };
}

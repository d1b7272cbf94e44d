import { type ReactNode, useState } from 'react';

import { LIMITS } from '@contract/tiers';
import type { PhotoParent } from '@contract/vocabulary';

import Button from '@/components/ui/button';
import { useAlbum } from '@/hooks/use-photos';
import { useTier } from '@/hooks/use-workspace';
import { promptUpgrade } from '@/services/feedback';

import AddPhotosDialog from './add-photos-dialog';

export default function AddPhotosButton({
  kind,
  parentId,
}: {
  kind: PhotoParent;
  parentId: string;
}): ReactNode {
  const tier = useTier();
  const held = useAlbum(kind, parentId).length;
  const [isOpen, setOpen] = useState(false);
  const room = kind === 'documentation' ? LIMITS.documentationPhotos[tier] - held : Infinity;

  return (
    <>
      <Button
        kind="text"
        icon="camera-outline"
        label="Add"
        accessibleName={`Add ${kind} photos`}
        onPress={() => (room > 0 ? setOpen(true) : promptUpgrade({ limit: 'documentationPhotos' }))}
        testID={`button-add-${kind}-photos`}
      />
      {isOpen && (
        <AddPhotosDialog kind={kind} parentId={parentId} room={room} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

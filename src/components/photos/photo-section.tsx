import type { ReactNode } from 'react';

import { PHOTO_KINDS } from '@contract/records/photo';
import { hasFeature, LIMITS } from '@contract/tiers';
import type { PhotoParent } from '@contract/vocabulary';

import type { IconName } from '@/components/ui/icon';
import LockedFeature from '@/components/ui/locked-feature';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useAlbum } from '@/hooks/use-photos';
import { useTier } from '@/hooks/use-workspace';

import AddPhotosButton from './add-photos-button';
import PhotoStrip from './photo-strip';
import { useViewer } from './use-viewer';

/** A project's photos have `PhotoTimeline`. */
type AlbumKind = Exclude<PhotoParent, 'project'>;

const ALBUMS: Record<AlbumKind, { title: string; icon: IconName; prompt: string }> = {
  unit: { title: 'Photos', icon: 'image-outline', prompt: 'The latest photo becomes this unit’s cover.' },
  documentation: {
    title: 'Documentation',
    icon: 'insurance',
    prompt: 'Photograph the models, their box or the receipt for your insurer. Only you can see these.',
  },
  session: { title: 'Photos', icon: 'image-outline', prompt: 'Keep a picture of where you got to.' },
  showcase: { title: 'Showcase photos', icon: 'star-outline', prompt: 'These keep their full resolution.' },
};

/** One kind of a record's photos. They stay in view after a downgrade. */
export default function PhotoSection({
  kind,
  parentId,
  subject,
  children,
}: {
  kind: AlbumKind;
  parentId: string;
  /** What they are photos of. */
  subject: string;
  /** Follows the photos. */
  children?: ReactNode;
}): ReactNode {
  const tier = useTier();
  const photos = useAlbum(kind, parentId);
  const { open, viewer } = useViewer(photos, () => subject);
  const { title, icon, prompt } = ALBUMS[kind];
  const { needs } = PHOTO_KINDS[kind];
  const isLocked = needs && !hasFeature(tier, needs);

  return (
    <Section
      title={title}
      icon={icon}
      count={
        kind === 'documentation'
          ? `${photos.length}/${LIMITS.documentationPhotos[tier]}`
          : photos.length || undefined
      }
      action={!isLocked && <AddPhotosButton kind={kind} parentId={parentId} />}
      testID={`section-${kind}-photos`}
    >
      {photos.length > 0 ? (
        <PhotoStrip photos={photos} onOpen={open} />
      ) : (
        !isLocked && <Text tone="muted">{prompt}</Text>
      )}
      {children}
      {isLocked && <LockedFeature feature={needs} compact />}
      {viewer}
    </Section>
  );
}

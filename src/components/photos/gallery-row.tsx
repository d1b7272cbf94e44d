import { router } from 'expo-router';
import type { ReactNode } from 'react';

import TierPill from '@/components/plans/tier-pill';
import Row from '@/components/ui/row';
import { useFeature } from '@/hooks/use-workspace';

export default function GalleryRow(): ReactNode {
  const unlocked = useFeature('gallery');
  return (
    <Row
      position="only"
      icon="image-outline"
      title="Painted gallery"
      facts="Your finished units, in pictures"
      badge={!unlocked && <TierPill feature="gallery" />}
      chevron
      onPress={() => router.push('/gallery')}
      testID="row-gallery"
    />
  );
}

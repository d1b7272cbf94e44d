import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Row from '@/components/ui/row';

export default function GalleryRow(): ReactNode {
  return (
    <Row
      position="only"
      icon="image-outline"
      title="Painted gallery"
      facts="Your finished units, in pictures"
      chevron
      onPress={() => router.push('/gallery')}
      testID="row-gallery"
    />
  );
}

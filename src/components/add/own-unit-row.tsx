import type { ReactNode } from 'react';

import Row from '@/components/ui/row';

export default function OwnUnitRow({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Row
      position="only"
      icon="pencil-outline"
      title="Add a unit of your own"
      facts="For anything that the catalogue lacks"
      chevron
      onPress={onPress}
      testID="row-own-unit"
    />
  );
}

import type { ReactNode } from 'react';

import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import type { Faction } from '@/data/types';

/** Offered when a search names a faction. */
export default function BrowseFactionRow({
  faction,
  onPress,
}: {
  faction: Faction;
  onPress: () => void;
}): ReactNode {
  return (
    <Row
      chevron
      position="only"
      title={faction.name}
      facts="Browse all its units and boxes"
      leading={<Monogram name={faction.name} />}
      onPress={onPress}
      testID={`row-browse-${faction.id}`}
    />
  );
}

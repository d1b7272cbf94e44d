import type { ReactNode } from 'react';

import Chip from '@/components/ui/chip';
import { useChipStyles } from '@/components/ui/chip-styles';
import { useRecords } from '@/hooks/use-records';
import { locationsInUse, suggestLocations } from '@/lib/collection/locations';
import { Box } from '@/platform/elements/box';

export default function LocationSuggestions({
  typed,
  exceptUnitId,
  onChoose,
}: {
  typed: string;
  /** The unit being edited, whose half-typed location is no place in use. */
  exceptUnitId?: string;
  onChoose: (location: string) => void;
}): ReactNode {
  const chip = useChipStyles();
  const others = useRecords('ownedUnit').filter(({ id }) => id !== exceptUnitId);
  const places = suggestLocations(locationsInUse(others), typed);
  if (places.length === 0) return null;
  return (
    <Box role="group" aria-label="Places in use" style={chip.group}>
      {places.map((place) => (
        <Chip key={place} label={place} icon="map-marker-outline" onPress={() => onChoose(place)} />
      ))}
    </Box>
  );
}

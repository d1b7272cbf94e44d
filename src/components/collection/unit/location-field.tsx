import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import LiveField from '@/components/ui/form/live-field';
import { useEdit } from '@/hooks/use-edit';
import { optionalTextField } from '@/lib/forms/optional-text-field';
import { Box } from '@/platform/elements/box';

import LocationSuggestions from '../location-suggestions';

export default function LocationField({ unitId, location }: { unitId: string; location: string }): ReactNode {
  const edit = useEdit('ownedUnit', unitId);
  const [picked, setPicked] = useState<{ place: string; turn: number }>();
  const savePlace = useEffectEvent((place: string) => void edit({ location: place }));

  // A pick replaces the field, which saves its half-typed text as it goes. The pick must be saved after that.
  useEffect(() => picked && savePlace(picked.place), [picked]);

  return (
    <Box>
      <LiveField
        key={picked?.turn}
        label="Location"
        placeholder="Shelf, case or box"
        value={location}
        schema={optionalTextField}
        onSave={(typed) => edit({ location: typed })}
        testID="field-location"
      />
      <LocationSuggestions
        typed={location}
        exceptUnitId={unitId}
        onChoose={(place) => setPicked({ place, turn: (picked?.turn ?? 0) + 1 })}
      />
    </Box>
  );
}

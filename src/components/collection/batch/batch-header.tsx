import type { ReactNode } from 'react';

import SelectionHeader from '@/components/ui/selection-header';
import type { Selection } from '@/hooks/use-selection';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { countCopies, listFacts } from '@/lib/collection/tally';

import { useSelectedUnits } from './use-selected-units';

/** Counts a selection in copies, as the list under it does. */
export default function BatchHeader({
  selection,
  listed,
}: {
  selection: Selection;
  listed: readonly OwnedUnit[];
}): ReactNode {
  const units = useSelectedUnits(selection.ids);
  return (
    <SelectionHeader
      selection={selection}
      count={countCopies(units)}
      facts={listFacts(units)}
      allIds={listed.map(({ id }) => id)}
    />
  );
}

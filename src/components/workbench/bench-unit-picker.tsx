import type { ComponentProps, ReactNode } from 'react';

import type { Status } from '@contract/vocabulary';

import UnitPickerDialog from '@/components/collection/unit-picker-dialog';
import { useRecords } from '@/hooks/use-records';
import { byName } from '@/lib/collection/grouping';
import { sortBy } from '@/lib/lists/sort-by';

const LIKELIEST_FIRST: readonly Status[] = ['painting', 'primed', 'built', 'unbuilt', 'finished', 'wishlist'];

/** Picks among the user's units, with those most likely to be on the desk first. */
export default function BenchUnitPicker(props: ComponentProps<typeof UnitPickerDialog>): ReactNode {
  const units = byName(useRecords('ownedUnit'));
  return (
    <UnitPickerDialog units={sortBy(units, ({ status }) => LIKELIEST_FIRST.indexOf(status))} {...props} />
  );
}

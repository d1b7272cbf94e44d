import type { ReactNode } from 'react';

import Card from '@/components/ui/card';
import Cluster from '@/components/ui/cluster';
import StatTile from '@/components/ui/stat-tile';
import type { PlannedRow } from '@/lib/imports/plan';

export default function SheetSummary({
  rows,
  children,
}: {
  rows: readonly PlannedRow[];
  children?: ReactNode;
}): ReactNode {
  const count = (...states: PlannedRow['state'][]): number =>
    rows.filter(({ state }) => states.includes(state)).length;
  const skipped = count('unknown', 'faulty');
  return (
    <Card>
      <Cluster stretch>
        <StatTile label="New rows" value={count('new')} tone="accent" testID="tile-new" />
        <StatTile label="Duplicates" value={count('duplicate')} testID="tile-duplicates" />
        <StatTile
          label="Skipped"
          value={skipped}
          tone={skipped > 0 ? 'warning' : undefined}
          testID="tile-skipped"
        />
      </Cluster>
      {children}
    </Card>
  );
}

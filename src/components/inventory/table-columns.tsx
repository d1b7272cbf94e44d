import type { ReactNode } from 'react';

import type { RowParts } from '@/components/collection/editable-unit-row';
import StageBar from '@/components/ui/stage-bar';
import Text from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/labels';
import { useLayout, useTextScale } from '@/hooks/use-layout';
import { factionName } from '@/lib/catalogue/factions';
import { type OwnedUnit, tagFacts } from '@/lib/collection/shown-unit';
import type { SortKey } from '@/lib/collection/sorting';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';

/** A column between a row's name and its status chip. */
export interface Column {
  label: string;
  width: number;
  /** The narrowest screen that has room for it. */
  from: number;
  sortKey?: SortKey;
  render(unit: OwnedUnit): ReactNode;
}

function words(text: string | null): ReactNode {
  return <Text numberOfLines={2}>{text}</Text>;
}

const COLUMNS: Column[] = [
  {
    label: 'Faction',
    width: 128,
    from: 620,
    sortKey: 'faction',
    render: (unit) => words(factionName(unit.factionId)),
  },
  { label: 'Location', width: 120, from: 620, sortKey: 'location', render: (unit) => words(unit.location) },
  { label: 'Tags', width: 96, from: 1000, render: (unit) => words(tagFacts(unit)) },
  {
    label: 'Models',
    width: 64,
    from: 740,
    sortKey: 'models',
    render: (unit) => words(formatCount(unit.models)),
  },
  { label: 'Progress', width: 96, from: 860, render: (unit) => <StageBar counts={unit.stages} /> },
];

function phoneParts(unit: OwnedUnit): RowParts {
  return { note: joinFacts(factionName(unit.factionId), unit.location, tagFacts(unit)) };
}

function partsFor(columns: readonly Column[]): (unit: OwnedUnit) => RowParts {
  if (columns.length === 0) return phoneParts;
  // What has no column of its own goes under the name.
  const has = (column: string): boolean => columns.some(({ label }) => label === column);
  return (unit) => ({
    facts: joinFacts(
      unit.customName && unit.name,
      ROLE_LABELS[unit.role],
      counted(unit.quantity, 'unit'),
      !has('Models') && counted(unit.models, 'model'),
      unit.legacy && 'Legacy',
    ),
    footer: !has('Progress') && <StageBar counts={unit.stages} />,
    end: columns.map(({ label, width, render }) => (
      <Box key={label} style={{ width }}>
        {render(unit)}
      </Box>
    )),
  });
}

/** The columns that fit, and a row's cells for them. A phone has none: its rows say the same in their facts. */
export function useColumns(): { columns: Column[]; partsOf: (unit: OwnedUnit) => RowParts } {
  const { screenWidth } = useLayout();
  const scale = useTextScale();
  const columns = COLUMNS.filter(({ from }) => screenWidth >= from * scale).map((column) => ({
    ...column,
    width: column.width * scale,
  }));
  return { columns, partsOf: partsFor(columns) };
}

import type { ReactNode } from 'react';

import CardList, { type CardGroup } from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import FigureRow from '@/components/ui/figure-row';
import FigureStack from '@/components/ui/figure-stack';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import type { Chore, Gap, Shortfall } from '@/lib/armies/gap';
import { describeShortfall, describeStages } from '@/lib/armies/labels';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';
import { roleGlyph } from '@/theme/glyphs';

import GapTiles from './gap-tiles';

/** The gap's cards hold rows of several kinds, so each row draws itself. */
export interface GapRow {
  key: string;
  draw(position: CardPosition | undefined): ReactNode;
}

function ShortfallFigures({ shortfall: { models, units } }: { shortfall: Shortfall }): ReactNode {
  return (
    <FigureStack>
      {models.short > 0 && <Text variant="label">{counted(models.short, 'model')}</Text>}
      {units.short > 0 && (
        <Text variant="caption" tone="muted">
          {counted(units.short, 'unit')}
        </Text>
      )}
    </FigureStack>
  );
}

/** A gap's three parts, as a list that scrolls itself. It reads no store. */
export default function GapList({
  gap,
  advice = [],
  header,
  noteOf,
  onChore,
}: {
  gap: Gap;
  /** Cards on how to close the gap, which follow what there is to buy. */
  advice?: readonly CardGroup<GapRow>[];
  header?: ReactNode;
  /** Goes under a missing unit, such as the friends who own it. */
  noteOf?: (shortfall: Shortfall) => ReactNode;
  onChore?: (unitId: string) => void;
}): ReactNode {
  const shortfallRow = (shortfall: Shortfall): GapRow => ({
    key: shortfall.key,
    draw: (position) => (
      <FigureRow
        title={shortfall.name}
        facts={describeShortfall(shortfall)}
        badge={
          shortfall.wishlisted > 0 && <Pill label={`${formatCount(shortfall.wishlisted)} on wishlist`} />
        }
        footer={noteOf?.(shortfall)}
        end={<ShortfallFigures shortfall={shortfall} />}
        position={position}
        testID={`row-short-${shortfall.key}`}
      />
    ),
  });

  const choreRow = ({ unit, models, stages }: Chore): GapRow => ({
    key: unit.id,
    draw: (position) => (
      <FigureRow
        title={unit.name}
        facts={joinFacts(unit.customName, describeStages(stages))}
        icon={roleGlyph(unit.role)}
        end={<Text variant="label">{counted(models, 'model')}</Text>}
        chevron={Boolean(onChore)}
        onPress={onChore && (() => onChore(unit.id))}
        position={position}
        testID={`row-chore-${unit.id}`}
      />
    ),
  });

  const { buy, build, paint } = gap.models;
  const groups: CardGroup<GapRow>[] = [
    {
      key: 'buy',
      title: 'To buy',
      icon: 'spending',
      count: counted(buy, 'model'),
      items: gap.toBuy.map(shortfallRow),
    },
    ...advice,
    {
      key: 'build',
      title: 'To build',
      icon: 'wrench-outline',
      count: counted(build, 'model'),
      items: gap.toBuild.map(choreRow),
    },
    {
      key: 'paint',
      title: 'To paint',
      icon: 'workbench',
      count: counted(paint, 'model'),
      items: gap.toPaint.map(choreRow),
    },
    {
      key: 'split',
      title: 'Covered by splitting a squad',
      icon: 'check-circle-outline',
      items: gap.toSplit.map(shortfallRow),
    },
  ];

  return (
    <CardList
      groups={groups.filter(({ items }) => items.length > 0)}
      keyOf={(row) => row.key}
      renderRow={(row, position) => row.draw(position)}
      header={
        <>
          <GapTiles gap={gap} />
          {header}
        </>
      }
      testID="list-gap"
    />
  );
}

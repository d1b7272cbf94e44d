import type { ReactNode } from 'react';

import Row from '@/components/ui/row';
import StageBar from '@/components/ui/stage-bar';
import Text from '@/components/ui/text';
import { useFeature } from '@/hooks/use-workspace';
import { sizeFacts } from '@/lib/collection/shown-unit';
import { percentFinished } from '@/lib/collection/tally';
import type { Group, Grouping } from '@/lib/stats/breakdowns';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import { openUnits } from './open-units';

/** A row for each group, whose stage bar is as long as its share of the largest. */
export default function GroupRows<G extends Grouping>({
  groups,
  titleOf,
  leadingOf,
}: {
  groups: readonly Group<G>[];
  titleOf: (key: Group<G>['key']) => string;
  leadingOf?: (key: Group<G>['key']) => ReactNode;
}): ReactNode {
  const opens = useFeature('advancedStats');
  const most = Math.max(...groups.map(({ tally }) => tally.models));
  return groups.map(({ key, tally, filter }) => (
    <Row
      key={key}
      title={titleOf(key)}
      facts={sizeFacts(tally)}
      leading={leadingOf?.(key)}
      badge={
        <Text variant="label" tone="success">
          {percentFinished(tally)}% finished
        </Text>
      }
      footer={
        <Box style={{ width: `${(100 * tally.models) / most}%`, minWidth: SPACE.xxl }}>
          <StageBar thick counts={tally.stages} />
        </Box>
      }
      chevron={opens}
      onPress={opens ? () => openUnits(filter) : undefined}
      testID={`row-group-${key}`}
    />
  ));
}

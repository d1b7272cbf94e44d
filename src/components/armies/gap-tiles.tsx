import type { ReactNode } from 'react';

import Card from '@/components/ui/card';
import Cluster from '@/components/ui/cluster';
import StatTile from '@/components/ui/stat-tile';
import Text from '@/components/ui/text';
import type { Gap } from '@/lib/armies/gap';
import { describeReadiness } from '@/lib/armies/labels';

const STEPS = ['buy', 'build', 'paint'] as const;

/** A gap at a glance. */
export default function GapTiles({ gap }: { gap: Gap }): ReactNode {
  return (
    <Card testID="card-gap">
      <Cluster stretch>
        {STEPS.map((step) => (
          <StatTile
            key={step}
            label={`To ${step}`}
            value={gap.models[step]}
            note={gap.models[step] === 1 ? 'model' : 'models'}
            tone={gap.models[step] > 0 ? 'accent' : 'success'}
            testID={`tile-${step}`}
          />
        ))}
      </Cluster>
      <Text tone="muted" centred>
        {describeReadiness(gap)}
      </Text>
    </Card>
  );
}

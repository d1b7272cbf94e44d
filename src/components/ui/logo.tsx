import type { ReactNode } from 'react';

import { useColours } from '@/hooks/use-colours';
import { Path, Svg } from '@/platform/elements/shapes';
import { EMBLEM, type EmblemColours, emblemOn } from '@/theme/emblem';

export default function Logo({ size, inks }: { size: number; inks?: EmblemColours }): ReactNode {
  const colours = useColours();
  const { sprue, bare, painted } = inks ?? emblemOn(colours);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${EMBLEM.grid} ${EMBLEM.grid}`}>
      <Path
        d={EMBLEM.runner}
        fill="none"
        stroke={sprue}
        strokeWidth={EMBLEM.runnerWidth}
        strokeLinecap="round"
      />
      <Path d={EMBLEM.gates} fill={sprue} />
      <Path d={EMBLEM.bareHalf} fill={bare} />
      <Path d={EMBLEM.paintedHalf} fill={painted} />
    </Svg>
  );
}

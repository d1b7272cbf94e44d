import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Status } from '@contract/vocabulary';

import { useColours } from '@/hooks/use-colours';
import { Circle, Path, Svg } from '@/platform/elements/shapes';
import { ICON } from '@/theme/tokens';

const QUARTERS: Partial<Record<Status, string>> = {
  built: 'M8 8V1.5A6.5 6.5 0 0 1 14.5 8z',
  primed: 'M8 1.5a6.5 6.5 0 0 1 0 13z',
  painting: 'M8 8V1.5A6.5 6.5 0 1 1 1.5 8z',
};

/** A circle that fills by quarters: dashed for Wishlist and ticked for Finished. */
export default function StageMark({ status, size }: { status: Status; size?: number }): ReactNode {
  const { stages, card } = useColours();
  const side = size ?? ICON.sm;
  const finished = status === 'finished';
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 16 16" style={styles.mark}>
      <Circle
        cx={8}
        cy={8}
        r={6.5}
        fill={finished ? stages[status] : 'none'}
        stroke={stages[status]}
        strokeWidth={1.5}
        strokeDasharray={status === 'wishlist' ? '3 2.1' : undefined}
      />
      {QUARTERS[status] ? <Path d={QUARTERS[status]} fill={stages[status]} /> : null}
      {finished && (
        <Path
          d="m4.8 8.2 2.2 2.2 4.2-4.6"
          fill="none"
          stroke={card}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ mark: { flexShrink: 0 } });

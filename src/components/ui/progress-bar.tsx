import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { type Tone, withAlpha } from '@/theme/skins';
import { RADIUS, SIZE } from '@/theme/tokens';

import { shareOf } from './share-of';

export default function ProgressBar({
  label,
  value,
  max,
  tone = 'accent',
  testID,
}: {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  const colour = useColours()[tone];
  const percent = shareOf(value, max) * 100;
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: withAlpha(colour, 0.18) }]}
      testID={testID}
    >
      <Box style={[styles.bar, { width: `${percent}%`, backgroundColor: colour }]} />
    </Box>
  );
}

const styles = StyleSheet.create({ bar: { height: SIZE.bar, borderRadius: RADIUS.round } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { Circle, Svg } from '@/platform/elements/shapes';
import { type Tone, withAlpha } from '@/theme/skins';
import { SIZE, SPACE } from '@/theme/tokens';

import { shareOf } from './share-of';
import Text from './text';

const DIAMETER = 80;
const CENTRE = DIAMETER / 2;
const RING_RADIUS = CENTRE - SIZE.bar / 2;
const ROUND = 2 * Math.PI * RING_RADIUS;

export default function RingGauge({
  label,
  value,
  max,
  figure,
  note,
  tone = 'accent',
  inLine,
  testID,
}: {
  label: string;
  value: number;
  max: number;
  /** What the ring holds: the percentage, unless given. */
  figure?: string;
  note?: string;
  tone?: Tone;
  /** Puts the label beside the ring, where it cannot be read as the label of what follows. */
  inLine?: boolean;
  testID?: string;
}): ReactNode {
  const colour = useColours()[tone];
  const share = shareOf(value, max);
  const shown = figure ?? `${Math.round(share * 100)}%`;
  const ring = { cx: CENTRE, cy: CENTRE, r: RING_RADIUS, fill: 'none', strokeWidth: SIZE.bar };
  return (
    <Box
      accessible
      role="img"
      aria-label={`${label}: ${shown}${note ? `, ${note}` : ''}`}
      style={[styles.gauge, inLine && styles.line]}
      testID={testID}
    >
      <Box style={styles.dial}>
        <Box style={styles.ring}>
          <Svg width={DIAMETER} height={DIAMETER}>
            <Circle {...ring} stroke={withAlpha(colour, 0.18)} />
            {share > 0 && (
              <Circle
                {...ring}
                stroke={colour}
                strokeLinecap="round"
                strokeDasharray={`${share * ROUND} ${ROUND}`}
              />
            )}
          </Svg>
        </Box>
        <Text variant={shown.length > 5 ? 'heading' : 'title'} allowFontScaling={false}>
          {shown}
        </Text>
      </Box>
      <Text variant="label" centred>
        {label}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted" centred>
          {note}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  line: { flexDirection: 'row', gap: SPACE.md },
  dial: {
    position: 'relative',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

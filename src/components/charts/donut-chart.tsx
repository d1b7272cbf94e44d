import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Circle, Path, type PathProps, Svg } from 'react-native-svg';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { useColours } from '@/hooks/use-colours';
import { ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

const OUTER = 68;
const INNER = 48;
const TURN = 2 * Math.PI;

export interface Slice {
  key: string;
  label: string;
  value: number;
  figure: string;
  colour: string;
  /** A dashed outline, as the wishlist has in a stage bar. */
  hollow?: boolean;
  /** Takes the place of its dot in the key. */
  mark?: ReactNode;
  onPress?: () => void;
}

const anglesOf = pie<Slice>()
  .sort(null)
  .value(({ value }) => value)
  .padAngle(0.03);
const pathOf = arc<PieArcDatum<Slice>>().innerRadius(INNER).outerRadius(OUTER).cornerRadius(SPACE.hair);

function paintOf({ colour, hollow }: Slice): PathProps {
  return hollow ? { fill: 'none', stroke: colour, strokeDasharray: '3 2' } : { fill: colour };
}

function KeyLine({ slice }: { slice: Slice }): ReactNode {
  const { key, label, value, figure, colour, mark, onPress } = slice;
  const content = (
    <>
      {mark ?? <View style={[styles.dot, { backgroundColor: colour }]} />}
      <Text tone={value > 0 ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" tone={value > 0 ? 'text' : 'muted'}>
        {figure}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${label}: ${figure}`}
      disabled={value === 0}
      onPress={onPress}
      style={[styles.line, styles.target]}
      testID={`slice-${key}`}
    >
      {content}
      <Icon name="chevron-right" size={ICON.sm} tone="muted" />
    </Touchable>
  ) : (
    <View accessible style={styles.line} testID={`slice-${key}`}>
      {content}
    </View>
  );
}

/** Shares of a whole. Its key says the same in words, and is what a keyboard or a screen reader uses. */
export default function DonutChart({
  slices,
  total,
  caption,
  testID,
}: {
  slices: readonly Slice[];
  total: string;
  caption: string;
  testID?: string;
}): ReactNode {
  const { rule } = useColours();
  const arcs = anglesOf(slices.filter(({ value }) => value > 0));

  // By its angle, so that a thin slice takes a tap from its whole wedge.
  function pressSlice(event: GestureResponderEvent): void {
    // A browser follows a tap with a click, which would land on the screen that the tap has opened.
    event.preventDefault();
    const { locationX, locationY } = event.nativeEvent;
    const [right, up] = [locationX - OUTER, OUTER - locationY];
    const angle = (Math.atan2(right, up) + TURN) % TURN;
    const reach = Math.hypot(right, up);
    if (reach > INNER / 2 && reach < OUTER + SPACE.sm)
      arcs.find(({ endAngle }) => angle <= endAngle)?.data.onPress?.();
  }

  return (
    <View style={styles.chart} testID={testID}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressSlice}
        style={styles.ring}
        testID="canvas-ring"
      >
        <Svg
          aria-hidden
          width={2 * OUTER}
          height={2 * OUTER}
          viewBox={`${-OUTER} ${-OUTER} ${2 * OUTER} ${2 * OUTER}`}
        >
          {arcs.length === 0 && (
            <Circle r={(OUTER + INNER) / 2} fill="none" stroke={rule} strokeWidth={OUTER - INNER} />
          )}
          {arcs.map((slice) => (
            <Path key={slice.data.key} d={pathOf(slice) ?? ''} {...paintOf(slice.data)} />
          ))}
        </Svg>
        <View accessible style={styles.centre}>
          <Text variant={total.length > 6 ? 'heading' : 'figure'} allowFontScaling={false}>
            {total}
          </Text>
          <Text variant="caption" tone="muted" allowFontScaling={false}>
            {caption}
          </Text>
        </View>
      </View>
      <View style={styles.key}>
        {slices.map((slice) => (
          <KeyLine key={slice.key} slice={slice} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: SPACE.md,
  },
  ring: { pointerEvents: 'box-only' },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  key: { flexGrow: 1, maxWidth: 4 * OUTER },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.chip,
    paddingLeft: SPACE.xs,
  },
  target: { minHeight: SIZE.target, borderRadius: RADIUS.tile },
  dot: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.round },
  label: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.xs },
});

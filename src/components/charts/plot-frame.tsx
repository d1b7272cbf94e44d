import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import Cluster from '@/components/ui/cluster';
import Text from '@/components/ui/text';
import { useColours } from '@/hooks/use-colours';
import { useTextScale } from '@/hooks/use-layout';
import { type Plot, plotHeight, plotOf } from '@/lib/charts/plot';
import { RADIUS, SPACE } from '@/theme/tokens';
import { LARGE_TEXT_SCALE, TYPE } from '@/theme/typography';

import ChartLabel from './chart-label';

/** Larger labels would leave a phone no room for the drawing. */
const LARGEST_TEXT = 2;

export interface ChartKey {
  label: string;
  colour: string;
  line?: boolean;
}

function Axes({ plot }: { plot: Plot }): ReactNode {
  const { outline, rule } = useColours();
  const { left, width, foot, y, middleOf, textScale } = plot;
  const lineHeight = TYPE.caption.lineHeight * textScale;
  return (
    <>
      {plot.ticks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line x1={left} x2={width} y1={y(value)} y2={y(value)} stroke={value === 0 ? outline : rule} />
          <ChartLabel
            x={left - SPACE.xs}
            y={y(value) + SPACE.xs * textScale}
            textAnchor="end"
            textScale={textScale}
          >
            {label}
          </ChartLabel>
        </Fragment>
      ))}
      {plot.monthTicks.map(({ month, name, year }) => (
        <Fragment key={month}>
          <ChartLabel x={middleOf(month)} y={foot + lineHeight} textScale={textScale}>
            {name}
          </ChartLabel>
          {year ? (
            <ChartLabel x={middleOf(month)} y={foot + 2 * lineHeight} variant="label" textScale={textScale}>
              {year}
            </ChartLabel>
          ) : null}
        </Fragment>
      ))}
    </>
  );
}

/** The key and the axes of a chart by month. */
export default function PlotFrame({
  description,
  axis,
  keys,
  months,
  values,
  format,
  empty,
  draw,
  overlay,
  testID,
}: {
  /** What a screen reader says in place of the drawing. */
  description: string;
  /** What the upright axis measures. */
  axis: string;
  keys: readonly ChartKey[];
  months: readonly string[];
  /** Everything that the upright axis must reach. */
  values: readonly number[];
  format: (value: number) => string;
  /** Shown over the axes while every value is zero. */
  empty: string;
  draw: (plot: Plot) => ReactNode;
  /** Controls that lie over the drawing. */
  overlay?: (plot: Plot) => ReactNode;
  testID?: string;
}): ReactNode {
  const { card } = useColours();
  const [width, setWidth] = useState(0);
  const textScale = Math.min(useTextScale(), LARGEST_TEXT);
  const height = plotHeight(textScale);
  const plot = width > 0 && plotOf(months, values, width, format, textScale);
  const isEmpty = values.every((value) => value === 0);
  return (
    <View testID={testID}>
      <Cluster style={styles.head}>
        <Text variant="label" tone="muted" style={styles.axis}>
          {axis}
        </Text>
        {keys.length > 1 &&
          keys.map(({ label, colour, line }) => (
            <View key={label} style={styles.key}>
              <View style={[styles.swatch, line && styles.line, { backgroundColor: colour }]} />
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
      </Cluster>
      {/* A hidden screen measures zero, and keeps its drawing for its return. */}
      <View
        style={[styles.canvas, { height }]}
        testID="canvas-plot"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {plot && (
          <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
            <Svg aria-hidden width={width} height={height}>
              <Axes plot={plot} />
              {!isEmpty && draw(plot)}
            </Svg>
          </View>
        )}
        {plot && overlay?.(plot)}
        {isEmpty && (
          <Text
            tone="muted"
            centred
            maxFontSizeMultiplier={LARGE_TEXT_SCALE}
            style={[styles.empty, { backgroundColor: card }]}
          >
            {empty}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { columnGap: SPACE.md },
  axis: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.mark },
  line: { height: SPACE.hair },
  canvas: { alignItems: 'center', justifyContent: 'center' },
  // A browser draws the axes over anything that is not positioned.
  empty: {
    position: 'relative',
    maxWidth: '72%',
    padding: SPACE.sm,
    marginBottom: SPACE.lg,
    marginLeft: SPACE.lg,
  },
});

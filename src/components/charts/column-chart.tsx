import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import Touchable from '@/components/ui/touchable';
import { LETTER_WIDTH, type Plot } from '@/lib/charts/plot';
import { monthLabel } from '@/lib/dates/labels';
import { sumBy } from '@/lib/lists/sum-by';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import ChartLabel from './chart-label';
import ChartTable, { describeMonth, type Series } from './chart-table';
import PlotFrame from './plot-frame';

interface Drawn {
  plot: Plot;
  series: Series;
  months: readonly string[];
}

function heightOf({ values, draw }: Series, month: string): number {
  return (values.get(month) ?? 0) * (draw === 'down' ? -1 : 1);
}

function halfWidth({ x }: Plot): number {
  return Math.min(x.bandwidth(), SIZE.target) / 2;
}

/** Square on the axis and rounded at its far end. */
function columnPath(plot: Plot, month: string, value: number): string {
  const half = halfWidth(plot);
  const [left, right] = [plot.middleOf(month) - half, plot.middleOf(month) + half];
  const base = plot.y(0);
  const length = Math.max(SPACE.hair, Math.abs(plot.y(value) - base));
  const radius = Math.min(RADIUS.mark, half, length);
  const end = base - Math.sign(value) * length;
  const shoulder = end + Math.sign(value) * radius;
  return `M${left} ${base}V${shoulder}Q${left} ${end} ${left + radius} ${end}H${right - radius}Q${right} ${end} ${right} ${shoulder}V${base}z`;
}

function Columns({
  plot,
  series,
  months,
  format,
}: Drawn & { format?: (value: number) => string }): ReactNode {
  const columns = months
    .map((month) => ({ month, value: heightOf(series, month) }))
    .filter(({ value }) => value !== 0)
    .map((column) => ({ ...column, figure: format?.(Math.abs(column.value)) }));
  const { textScale } = plot;
  const figuresFit = columns.every(
    ({ figure }) => figure && figure.length * LETTER_WIDTH * textScale <= plot.x.step(),
  );
  return (
    <>
      <Path
        d={columns.map(({ month, value }) => columnPath(plot, month, value)).join('')}
        fill={series.colour}
      />
      {figuresFit &&
        columns.map(({ month, value, figure }) => (
          <ChartLabel
            key={month}
            x={plot.middleOf(month)}
            y={plot.y(value) + (value > 0 ? -SPACE.xs : SPACE.md * textScale + SPACE.hair)}
            variant="label"
            tone="text"
            textScale={textScale}
          >
            {figure}
          </ChartLabel>
        ))}
    </>
  );
}

function Marks({ plot, series, months }: Drawn): ReactNode {
  const half = Math.min(plot.x.step() / 2, halfWidth(plot) + SPACE.hair);
  const marks = months
    .filter((month) => series.values.has(month))
    .map((month) => `M${plot.middleOf(month) - half} ${plot.y(heightOf(series, month))}h${2 * half}`);
  return <Path d={marks.join('')} stroke={series.colour} strokeWidth={SPACE.hair} strokeLinecap="round" />;
}

/** Each column's button fills its whole side of the axis, so a short one is no harder to hit. */
function Targets({
  plot,
  series,
  months,
  describe,
}: Drawn & { describe: (value: number) => string }): ReactNode {
  const { onOpen, values, draw } = series;
  if (!onOpen) return null;
  const [top, foot] = draw === 'down' ? [plot.y(0), plot.foot] : [plot.top, plot.y(0)];
  const width = plot.x.step();
  return months
    .filter((month) => values.get(month))
    .map((month) => (
      <Touchable
        key={month}
        aria-label={describeMonth(series, month, describe)}
        onPress={() => onOpen(month)}
        style={[styles.target, { top, height: foot - top, left: plot.middleOf(month) - width / 2, width }]}
      />
    ));
}

/** Amounts by month, with the same figures as a table beneath. */
export default function ColumnChart({
  months,
  series,
  format,
  describe,
  ...frame
}: {
  axis: string;
  months: readonly string[];
  series: readonly Series[];
  /** Short, for the axis. */
  format: (value: number) => string;
  /** In full, with its unit. */
  describe: (value: number) => string;
  empty: string;
  testID?: string;
}): ReactNode {
  const totals = series.map(
    ({ label, values }) => `${label}: ${describe(sumBy(months, (month) => values.get(month) ?? 0))}`,
  );
  // A mark would strike through the figure over its column.
  const figureOf = series.some(({ draw }) => draw === 'mark') ? undefined : format;
  return (
    <>
      <PlotFrame
        description={`Chart by month since ${monthLabel(months[0])}. ${totals.join('. ')}.`}
        keys={series.map((one) => ({ ...one, line: one.draw === 'mark' }))}
        months={months}
        values={series.flatMap((one) => months.map((month) => heightOf(one, month)))}
        format={format}
        draw={(plot) =>
          series.map((one) =>
            one.draw === 'mark' ? (
              <Marks key={one.label} plot={plot} series={one} months={months} />
            ) : (
              <Columns key={one.label} plot={plot} series={one} months={months} format={figureOf} />
            ),
          )
        }
        overlay={(plot) =>
          series.map((one) => (
            <Targets key={one.label} plot={plot} series={one} months={months} describe={describe} />
          ))
        }
        {...frame}
      />
      <ChartTable months={months} series={series} describe={describe} />
    </>
  );
}

const styles = StyleSheet.create({ target: { position: 'absolute', borderRadius: RADIUS.mark } });

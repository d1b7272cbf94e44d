import { type ScaleBand, scaleBand, type ScaleLinear, scaleLinear } from 'd3-scale';
import { monthsInYear } from 'date-fns/constants';

import { monthLabel } from '@/lib/dates/labels';
import { monthIndex } from '@/lib/dates/months';
import { SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

export const PLOT_HEIGHT = 220;
/** About the width of a figure in a caption. */
export const LETTER_WIDTH = 7;

const TOP = SPACE.lg + SPACE.xs;
const FOOT = PLOT_HEIGHT - 2 * TYPE.caption.lineHeight - SPACE.xs;
const TICKS = 4;
const MONTH_LABEL_WIDTH = 34;
const STRIDES = [1, 2, 3, 4, 6, 12];

export interface Plot {
  width: number;
  left: number;
  top: number;
  foot: number;
  x: ScaleBand<string>;
  y: ScaleLinear<number, number>;
  middleOf(month: string): number;
  ticks: { value: number; label: string }[];
  monthTicks: { month: string; name: string; year: string | null }[];
}

/** As many months as have room for a label, counted from January. A year is named under its first. */
function monthTicksOf(months: readonly string[], step: number): Plot['monthTicks'] {
  const needed = MONTH_LABEL_WIDTH / step;
  const stride = STRIDES.find((every) => every >= needed) ?? Math.ceil(needed / monthsInYear) * monthsInYear;
  return months
    .filter((month) => monthIndex(month) % stride === 0)
    .map((month, index, named) => ({
      month,
      name: monthLabel(month).slice(0, 3),
      year: named[index - 1]?.startsWith(month.slice(0, 4)) ? null : month.slice(0, 4),
    }));
}

/** The scales and axes of a chart by month. Values below zero hang under the axis, and are labelled by their size. */
export function plotOf(
  months: readonly string[],
  values: readonly number[],
  width: number,
  format: (value: number) => string,
): Plot {
  const lowest = Math.min(0, ...values);
  const y = scaleLinear(
    [lowest, Math.max(TICKS, ...values)],
    [lowest < 0 ? FOOT - SPACE.md : FOOT, TOP],
  ).nice(TICKS);
  const ticks = y.ticks(TICKS).map((value) => ({ value, label: format(Math.abs(value)) }));
  const left = Math.max(...ticks.map(({ label }) => label.length)) * LETTER_WIDTH + SPACE.md;
  // The margin holds half of the last month's label, however narrow its column is.
  const x = scaleBand(months, [left, width - 2 * LETTER_WIDTH])
    .paddingInner(0.3)
    .paddingOuter(0.15);
  const middleOf = (month: string): number => (x(month) ?? left) + x.bandwidth() / 2;
  const monthTicks = monthTicksOf(months, x.step());
  return { width, left, top: TOP, foot: FOOT, x, y, middleOf, ticks, monthTicks };
}

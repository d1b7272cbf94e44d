import { type ScaleBand, scaleBand, type ScaleLinear, scaleLinear } from 'd3-scale';
import { monthsInYear } from 'date-fns/constants';

import { monthLabel } from '@/lib/dates/labels';
import { monthIndex } from '@/lib/dates/months';
import { SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

/** About the width of a figure in a caption. */
export const LETTER_WIDTH = 7;

const TOP = SPACE.lg + SPACE.xs;
const AXIS_HEIGHT = 162;
const TICKS = 4;
const MONTH_LABEL_WIDTH = 34;
const STRIDES = [1, 2, 3, 4, 6, 12];

export interface Plot {
  /** How large its labels are, where 2 is 200%. */
  textScale: number;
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

/** Larger labels add to a chart's height, and take none from its drawing. */
export function plotHeight(textScale: number): number {
  return AXIS_HEIGHT + (TOP + 2 * TYPE.caption.lineHeight + SPACE.xs) * textScale;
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

/** Every second one, counted from zero, where their labels would touch. */
function ticksOf(y: Plot['y'], textScale: number): number[] {
  const ticks = y.ticks(TICKS);
  const crowded = y(ticks[0]) - y(ticks[1]) < TYPE.caption.lineHeight * textScale;
  return crowded ? ticks.filter((_, index) => (index - ticks.indexOf(0)) % 2 === 0) : ticks;
}

/** The scales and axes of a chart by month. Values below zero hang under the axis, and are labelled by their size. */
export function plotOf(
  months: readonly string[],
  values: readonly number[],
  width: number,
  format: (value: number) => string,
  textScale = 1,
): Plot {
  const letter = LETTER_WIDTH * textScale;
  const top = TOP * textScale;
  const foot = top + AXIS_HEIGHT;
  const lowest = Math.min(0, ...values);
  const y = scaleLinear(
    [lowest, Math.max(TICKS, ...values)],
    [lowest < 0 ? foot - SPACE.md * textScale : foot, top],
  ).nice(TICKS);
  const ticks = ticksOf(y, textScale).map((value) => ({ value, label: format(Math.abs(value)) }));
  const left = Math.max(...ticks.map(({ label }) => label.length)) * letter + SPACE.md;
  // The margin holds half of the last month's label, however narrow its column is.
  const x = scaleBand(months, [left, width - 2 * letter])
    .paddingInner(0.3)
    .paddingOuter(0.15);
  const middleOf = (month: string): number => (x(month) ?? left) + x.bandwidth() / 2;
  const monthTicks = monthTicksOf(months, x.step() / textScale);
  return { textScale, width, left, top, foot, x, y, middleOf, ticks, monthTicks };
}

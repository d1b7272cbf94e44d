import { arc } from 'd3-shape';
import { Fragment, type ReactNode, type Ref, useId } from 'react';
import { Circle, ClipPath, Defs, G, Line, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { STAGES } from '@contract/vocabulary';

import ChartLabel from '@/components/charts/chart-label';
import { useColours } from '@/hooks/use-colours';
import { percentFinished, type Tally } from '@/lib/collection/tally';
import { monthLabel } from '@/lib/dates/labels';
import { sumBy } from '@/lib/lists/sum-by';
import { formatHours } from '@/lib/sessions/durations';
import { HONOURS_SHOWN, type Recap } from '@/lib/stats/recap';
import { counted, formatCount } from '@/lib/text/counted';
import { excerpt } from '@/lib/text/excerpt';
import { EMBLEM } from '@/theme/emblem';

// A drawing on its own grid, in the 4:5 that social feeds show uncropped.
export const CARD = { width: 360, height: 450 } as const;
const MIDDLE = CARD.width / 2;
const MARGIN = 40;
const INSIDE = CARD.width - 2 * MARGIN;
const HALO = { y: 180, inner: 52, least: 12, most: 38 };
const NAME_LETTERS = 36;

/** The runner, and the gates that hold the halo as a sprue holds a part. */
function Sprue(): ReactNode {
  const { accent, muted, page } = useColours();
  const gate = (from: number, to: number): string =>
    `M${from} ${HALO.y - 3}L${to} ${HALO.y - 0.6}v1.2L${from} ${HALO.y + 3}z`;
  return (
    <>
      <G opacity={0.85}>
        <Rect x={16} y={24} width={328} height={408} rx={16} fill="none" stroke={accent} strokeWidth={2} />
        <Path d={gate(16, 89) + gate(344, 271)} fill={accent} />
      </G>
      <Rect x={118} y={12} width={124} height={24} rx={12} fill={page} stroke={accent} />
      <G transform="translate(123 12) scale(0.25)">
        <Path d={EMBLEM.bareHalf} fill={muted} />
        <Path d={EMBLEM.paintedHalf} fill={accent} />
      </G>
      <ChartLabel x={189} y={28} variant="heading" tone="accent" fontSize={11} letterSpacing={1.6}>
        SPRUEBORN
      </ChartLabel>
    </>
  );
}

/** A ray for each day, clockwise from the top. */
function Halo({ recap: { days, finished } }: { recap: Recap }): ReactNode {
  const { border, card, muted, stages } = useColours();
  const mostMinutes = Math.max(1, ...days.map((day) => day.minutes));
  const mostFinished = Math.max(1, ...days.map((day) => day.finished));
  const wedge = (2 * Math.PI) / days.length;
  const figure = formatCount(finished);
  const ray = (index: number, length: number): string =>
    arc().cornerRadius(2).padRadius(HALO.inner)({
      innerRadius: HALO.inner,
      outerRadius: HALO.inner + length,
      startAngle: index * wedge,
      endAngle: (index + 1) * wedge,
      padAngle: 0.05,
    }) ?? '';
  return (
    <G transform={`translate(${MIDDLE} ${HALO.y})`}>
      <Path d={days.map((_, index) => ray(index, HALO.most)).join('')} fill={muted} fillOpacity={0.14} />
      {days.map((day, index) => {
        const share = Math.max(day.minutes / mostMinutes, day.finished / mostFinished);
        const length = HALO.least + share * (HALO.most - HALO.least);
        return (
          share > 0 && (
            <Path
              key={index}
              d={ray(index, length)}
              fill={day.finished > 0 ? stages.finished : stages.painting}
            />
          )
        );
      })}
      <Circle r={HALO.inner - 4} fill={card} stroke={border} />
      <ChartLabel y={8} variant="figure" tone="text" fontSize={figure.length > 3 ? 26 : 42}>
        {figure}
      </ChartLabel>
      <ChartLabel y={24} fontSize={9}>
        {finished === 1 ? 'model finished' : 'models finished'}
      </ChartLabel>
    </G>
  );
}

function Figures({ recap }: { recap: Recap }): ReactNode {
  const { border } = useColours();
  const figures = [
    // Not everyone times their sessions.
    recap.minutes > 0
      ? ['Painting', formatHours(recap.minutes)]
      : ['Most in a day', formatCount(Math.max(...recap.days.map(({ finished }) => finished)))],
    [recap.activeDays === 1 ? 'Hobby day' : 'Hobby days', formatCount(recap.activeDays)],
    [recap.bought === 1 ? 'Model bought' : 'Models bought', formatCount(recap.bought)],
  ];
  const width = INSIDE / figures.length;
  return figures.map(([label, value], index) => {
    const left = MARGIN + index * width;
    return (
      <Fragment key={label}>
        {index > 0 && <Line x1={left} x2={left} y1={286} y2={318} stroke={border} />}
        <ChartLabel x={left + width / 2} y={302} variant="figure" tone="accent" fontSize={20}>
          {value}
        </ChartLabel>
        <ChartLabel x={left + width / 2} y={316} fontSize={10}>
          {label}
        </ChartLabel>
      </Fragment>
    );
  });
}

function Honours({ honours }: Pick<Recap, 'honours'>): ReactNode {
  const lines = honours
    .slice(0, HONOURS_SHOWN)
    .map(({ name, models }) => `${formatCount(models)} × ${excerpt(name, NAME_LETTERS)}`);
  if (lines.length === 0)
    return (
      <ChartLabel x={MIDDLE} y={360}>
        Every army starts on the sprue.
      </ChartLabel>
    );
  return lines.map((words, index) => (
    <ChartLabel
      key={index}
      x={MIDDLE}
      y={360 + 17 * (index - (lines.length - 1) / 2)}
      variant="label"
      tone="text"
    >
      {words}
    </ChartLabel>
  ));
}

function CollectionBar({ tally }: { tally: Tally }): ReactNode {
  const colours = useColours();
  const held = STAGES.filter((stage) => tally.stages[stage] > 0);
  const widths = held.map(
    (stage) => 5 + ((INSIDE + 2 - 5 * held.length) * tally.stages[stage]) / tally.models,
  );
  return (
    <>
      {held.map((stage, index) => (
        <Rect
          key={stage}
          x={MARGIN + sumBy(widths.slice(0, index), Number)}
          y={394}
          width={widths[index] - 2}
          height={6}
          rx={3}
          fill={colours.stages[stage]}
        />
      ))}
      <ChartLabel x={MIDDLE} y={416} fontSize={10}>
        {`${formatCount(tally.stages.finished)} of ${counted(tally.models, 'model')} finished so far · ${percentFinished(tally)}%`}
      </ChartLabel>
    </>
  );
}

/** One month's painting as a picture, in the user's skin. It fills its parent. */
export default function RecapCard({ recap, ref }: { recap: Recap; ref: Ref<Svg> }): ReactNode {
  const { accent, card, page, dark, stages } = useColours();
  const light = dark ? accent : stages.painting;
  const [glow, inside] = [useId(), useId()];
  return (
    <Svg ref={ref} aria-hidden width="100%" height="100%" viewBox={`0 0 ${CARD.width} ${CARD.height}`}>
      <Defs>
        <RadialGradient id={glow} cx={MIDDLE} cy={HALO.y} r={210} gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={light} stopOpacity={0.26} />
          <Stop offset="1" stopColor={light} stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={inside}>
          <Rect x={24} width={CARD.width - 48} height={CARD.height} />
        </ClipPath>
      </Defs>
      <Rect {...CARD} fill={dark ? page : card} />
      <Rect {...CARD} fill={`url(#${glow})`} />
      <Sprue />
      <ChartLabel x={MIDDLE} y={70} variant="display" tone="text" fontSize={27}>
        {monthLabel(recap.month)}
      </ChartLabel>
      <Halo recap={recap} />
      <Figures recap={recap} />
      <G clipPath={`url(#${inside})`}>
        <Honours honours={recap.honours} />
      </G>
      <CollectionBar tally={recap.collection} />
    </Svg>
  );
}

import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import PlotFrame from '@/components/charts/plot-frame';
import { useColours } from '@/hooks/use-colours';
import type { Plot } from '@/lib/charts/plot';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { monthLabel } from '@/lib/dates/labels';
import { monthsUpTo, shiftMonth } from '@/lib/dates/months';
import { backlogAtEndOf, type Prediction } from '@/lib/stats/pace';
import { counted, formatCount } from '@/lib/text/counted';
import { SPACE } from '@/theme/tokens';

const MONTHS_BACK = 12;
const MOST_MONTHS_AHEAD = 48;
const STROKE = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

type Point = [x: number, y: number];

function Trace({
  plot,
  points,
  colour,
  dashed,
}: {
  plot: Plot;
  points: Point[];
  colour: string;
  dashed?: boolean;
}): ReactNode {
  const id = useId();
  const { card } = useColours();
  const [x, y] = points[points.length - 1];
  const shade = area()
    .y0(plot.y(0))
    .y1((point) => point[1])
    .curve(curveMonotoneX);
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colour} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colour} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={shade(points) ?? ''} fill={`url(#${id})`} />
      <Path
        d={line().curve(curveMonotoneX)(points) ?? ''}
        stroke={colour}
        strokeDasharray={dashed ? '1 6' : undefined}
        {...STROKE}
      />
      <Circle cx={x} cy={y} r={SPACE.xs + 1} fill={colour} stroke={card} strokeWidth={SPACE.hair} />
    </>
  );
}

/** The backlog over the past year, and where the present pace takes it. */
export default function BacklogChart({
  units,
  prediction: { unfinished, perMonth, months: monthsLeft },
  thisMonth,
}: {
  units: readonly OwnedUnit[];
  prediction: Prediction;
  thisMonth: string;
}): ReactNode {
  const { accent, stages } = useColours();
  const past = monthsUpTo(thisMonth, MONTHS_BACK);
  const history = [...backlogAtEndOf(units, past.slice(0, -1)), unfinished];
  const ahead = Math.min(monthsLeft ?? 0, MOST_MONTHS_AHEAD);
  const keys = [
    { label: 'So far', colour: accent, line: true },
    { label: 'Forecast', colour: stages.finished, line: true },
  ];

  function draw(plot: Plot): ReactNode {
    const now = plot.middleOf(thisMonth);
    const forecast: Point[] = [
      [now, plot.y(unfinished)],
      [now + ahead * plot.x.step(), plot.y(unfinished - ahead * perMonth)],
    ];
    return (
      <>
        {ahead > 0 && <Trace dashed plot={plot} points={forecast} colour={stages.finished} />}
        <Trace
          plot={plot}
          points={past.map((month, index) => [plot.middleOf(month), plot.y(history[index])])}
          colour={accent}
        />
      </>
    );
  }

  return (
    <PlotFrame
      description={`Chart of the backlog: ${counted(history[0], 'model')} in ${monthLabel(past[0])}, ${formatCount(Math.max(...history))} at most, and ${formatCount(unfinished)} today.`}
      axis="Unfinished models"
      keys={ahead > 0 ? keys : []}
      months={monthsUpTo(shiftMonth(thisMonth, Math.ceil(ahead)), MONTHS_BACK + Math.ceil(ahead))}
      values={history}
      format={formatCount}
      empty="No backlog in the past year."
      draw={draw}
      testID="chart-backlog"
    />
  );
}

import type { ComponentProps, ReactNode } from 'react';

import ControlRow from '@/components/ui/control-row';
import Row from '@/components/ui/row';
import { useLargeText } from '@/hooks/use-layout';
import { type Paint, paintFacts } from '@/lib/paints/paint';

import Swatch from './swatch';

export default function PaintRow({
  paint,
  ...row
}: Partial<ComponentProps<typeof Row>> & { paint: Paint }): ReactNode {
  // The library is long, so only large text pays for the row that stacks.
  const Line = useLargeText() ? ControlRow : Row;
  return (
    <Line
      title={paint.name}
      facts={paintFacts(paint)}
      leading={<Swatch paint={paint} />}
      testID={`row-paint-${paint.id}`}
      {...row}
    />
  );
}

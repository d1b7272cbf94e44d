import type { ComponentProps, ReactNode } from 'react';

import Row from '@/components/ui/row';
import { type Paint, paintFacts } from '@/lib/paints/paint';

import Swatch from './swatch';

export default function PaintRow({
  paint,
  ...row
}: Partial<ComponentProps<typeof Row>> & { paint: Paint }): ReactNode {
  return (
    <Row
      title={paint.name}
      facts={paintFacts(paint)}
      leading={<Swatch paint={paint} />}
      testID={`row-paint-${paint.id}`}
      {...row}
    />
  );
}

import type { ComponentProps, ReactNode } from 'react';

import { useLargeText } from '@/hooks/use-layout';

import Cluster from './cluster';
import FigureRow from './figure-row';

/** A `FigureRow` whose `trailing` is a stepper or a worded button. With large text it goes under the row. */
export default function ControlRow(row: ComponentProps<typeof FigureRow>): ReactNode {
  if (!useLargeText() || !row.trailing) return <FigureRow {...row} />;
  return (
    <FigureRow {...row} trailing={undefined}>
      <Cluster>{row.trailing}</Cluster>
      {row.children}
    </FigureRow>
  );
}

import type { ComponentProps, ReactNode } from 'react';

import { useLargeText } from '@/hooks/use-layout';

import Cluster from './cluster';
import Row from './row';

/** A `Row` whose `end` is words or a figure. With large text they go under the facts, so that no name breaks. */
export default function FigureRow({ end, footer, ...row }: ComponentProps<typeof Row>): ReactNode {
  if (!useLargeText() || !end) return <Row {...row} end={end} footer={footer} />;
  return (
    <Row
      {...row}
      icon={undefined}
      footer={
        <>
          <Cluster>{end}</Cluster>
          {footer}
        </>
      }
    />
  );
}

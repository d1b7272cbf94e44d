import type { ComponentProps, ReactNode } from 'react';

import PaintRow from './paint-row';
import PaintTicks from './paint-ticks';
import { useOpenPaint } from './use-open-paint';

/** A library paint, which opens on a press and can be ticked as owned or wanted. */
export default function LibraryRow({ paint, ...row }: ComponentProps<typeof PaintRow>): ReactNode {
  const { openId, open } = useOpenPaint();
  return (
    <PaintRow
      paint={paint}
      selected={paint.id === openId}
      onPress={() => open(paint.id)}
      trailing={<PaintTicks paint={paint} />}
      testID={`row-library-${paint.id}`}
      {...row}
    />
  );
}

import type { ComponentProps, ReactNode } from 'react';

import Row from '@/components/ui/row';
import { formatCount } from '@/lib/text/counted';

/** A keystroke redraws only this many rows, however many match. */
export const BEST_MATCHES = 7;

/** Follows a search's best matches, when it found more. */
export default function ShowAllRow({
  found,
  ...row
}: Pick<ComponentProps<typeof Row>, 'position' | 'onPress'> & { found: number }): ReactNode {
  return (
    found > BEST_MATCHES && (
      <Row title={`Show all ${formatCount(found)} paints`} tone="accent" chevron {...row} />
    )
  );
}

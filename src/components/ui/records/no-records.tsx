import type { ComponentProps, ReactNode } from 'react';

import { useFirstSync } from '@/hooks/use-first-sync';

import EmptyPanel from '../empty-panel';

/** The empty state of the user's own records. On a new device it says that they have not arrived yet. */
export default function NoRecords(panel: ComponentProps<typeof EmptyPanel>): ReactNode {
  const unfetched = useFirstSync();
  return <EmptyPanel {...panel} {...unfetched} />;
}

import type { ReactNode } from 'react';

import { useFirstSync } from '@/hooks/use-first-sync';

import Notice from '../notice';

/** Says what `NoRecords` would, on a page that is never empty. */
export default function FirstSyncNotice(): ReactNode {
  const unfetched = useFirstSync();
  return unfetched && <Notice {...unfetched} />;
}

import type { ReactNode } from 'react';

import type { RecordType } from '@contract/records/table';

import Pill from '@/components/ui/pill';
import { useStoreQuery } from '@/hooks/use-records';

/** Marks a record that the server refused, and draws nothing for any other. */
export default function NotSyncedPill({ type, id }: { type: RecordType; id: string }): ReactNode {
  const isRefused = useStoreQuery(({ records }) => records.stored(type, id)?.mark === 'refused');
  return (
    isRefused && (
      <Pill label="Not synced" icon="cloud-off-outline" tone="warning" testID={`pill-not-synced-${id}`} />
    )
  );
}

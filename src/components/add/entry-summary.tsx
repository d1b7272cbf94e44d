import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import { useHoldings } from '@/hooks/use-holdings';
import type { CatalogueEntry } from '@/lib/catalogue/catalogue-search';

/** The line under a dialog's title, with what the user already has. */
export default function EntrySummary({ entry, facts }: { entry: CatalogueEntry; facts: string }): ReactNode {
  const holdings = useHoldings(entry);
  return (
    <Cluster>
      <Text tone="muted">{facts}</Text>
      {holdings ? <Pill label={holdings} tone="success" /> : null}
    </Cluster>
  );
}

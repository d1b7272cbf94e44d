import { type ReactNode, useState } from 'react';

import type { SharedArmy } from '@contract/api/shares.schema';

import ArmyGap from '@/components/armies/army-gap';
import ArmyLines from '@/components/armies/army-lines';
import EmptyPanel from '@/components/ui/empty-panel';
import PageTabs from '@/components/ui/page-tabs';
import PartGate from '@/components/ui/part-gate';
import { useSessionState } from '@/hooks/use-session';
import { armyRulesPart } from '@/lib/armies/rules';
import { sheetOf } from '@/lib/armies/sheet';

const PAGES = [
  { value: 'list', label: 'List' },
  { value: 'gap', label: 'Your gap' },
] as const;

/** Someone else's list. A visitor with no collection here has no gap to see. */
export default function TheirArmy({ army, units }: Pick<SharedArmy, 'army' | 'units'>): ReactNode {
  const hasEntered = useSessionState((state) => state.hasEntered);
  const [page, setPage] = useState<'list' | 'gap'>('list');
  const lines = (
    <PartGate page part={armyRulesPart}>
      {(rules) => (
        <ArmyLines
          sheet={sheetOf(army, units, rules)}
          empty={
            <EmptyPanel
              icon="armies"
              title="An empty list"
              message="Units appear here as its owner adds them."
            />
          }
        />
      )}
    </PartGate>
  );

  if (!hasEntered) return lines;
  return (
    <PageTabs
      label="Army"
      tabs={PAGES}
      value={page}
      onChange={setPage}
      renderPage={(shown) => (shown === 'list' ? lines : <ArmyGap army={army} />)}
    />
  );
}

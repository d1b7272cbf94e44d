import type { ReactNode } from 'react';

import CardPage from '@/components/ui/card-page';
import EmptyPanel from '@/components/ui/empty-panel';
import type { ArmyList } from '@/lib/armies/sheet';

import GapView from './gap-view';

/** The user's gap for one list, theirs or a friend's. */
export default function ArmyGap({ army }: { army: ArmyList }): ReactNode {
  if (army.lines.length > 0) return <GapView armies={[army]} />;
  return (
    <CardPage focusable>
      <EmptyPanel
        icon="package-variant-closed"
        title="No gap yet"
        message="Once the list has units, this shows what is left to buy, build and paint."
      />
    </CardPage>
  );
}

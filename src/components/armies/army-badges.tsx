import type { ReactNode } from 'react';

import NotSyncedPill from '@/components/account/not-synced-pill';
import Pill from '@/components/ui/pill';
import { useLoans } from '@/hooks/use-social';
import { describeLoan, loanPlace } from '@/lib/social/loans';

/** Marks an army of the user's that is out on loan, or that the server refused. */
export default function ArmyBadges({ id }: { id: string }): ReactNode {
  const out = useLoans().data?.find((loan) => loan.armyId === id && loanPlace(loan) === 'lent');
  return (
    <>
      {out && <Pill icon="swap-horizontal" label={describeLoan(out)} tone="accent" testID="pill-lent" />}
      <NotSyncedPill type="army" id={id} />
    </>
  );
}

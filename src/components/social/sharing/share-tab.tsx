import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import AccountGate from '@/components/account/account-gate';
import CardPage from '@/components/ui/card-page';

import LendSection from '../loans/lend-section';
import ShareSection from './share-section';

/** The army editor's Share tab. */
export default function ShareTab({ army }: { army: Saved<'army'> }): ReactNode {
  return (
    <CardPage focusable>
      <AccountGate
        to="share this army"
        reason="With an account you can share this army by a code or link, and lend it to friends."
      >
        <ShareSection army={army} />
        <LendSection armyId={army.id} />
      </AccountGate>
    </CardPage>
  );
}

import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import EmptyPanel from '@/components/ui/empty-panel';
import { goToTab } from '@/components/ui/go-to-tab';
import type { IconName } from '@/components/ui/icon';
import { useLoans } from '@/hooks/use-social';
import { groupBy } from '@/lib/lists/group-by';
import { LOAN_PLACES, type LoanPlace, loanPlace } from '@/lib/social/loans';

import Unfetched from '../unfetched';
import LoanRow from './loan-row';

const CARDS: Record<LoanPlace, { title: string; icon: IconName }> = {
  'to-answer': { title: 'For you to answer', icon: 'alert-circle-outline' },
  lent: { title: 'Lent out', icon: 'tray-arrow-up' },
  borrowed: { title: 'Borrowed', icon: 'tray-arrow-down' },
  waiting: { title: 'Waiting for them', icon: 'timer-outline' },
  past: { title: 'The past year', icon: 'restore' },
};

export default function LoansTab(): ReactNode {
  const loans = useLoans();
  const byPlace = groupBy(loans.data ?? [], loanPlace);
  const cards = LOAN_PLACES.map((key) => ({ key, items: byPlace.get(key) ?? [], ...CARDS[key] }));

  return (
    <CardList
      groups={cards.filter(({ items }) => items.length > 0)}
      keyOf={({ id }) => id}
      renderRow={(loan, position) => <LoanRow loan={loan} position={position} />}
      empty={
        loans.data ? (
          <EmptyPanel
            icon="swap-horizontal"
            title="Nothing lent or borrowed"
            message="Open a friend’s army to ask for it, or offer one of yours from its Share tab."
          >
            <Button kind="outlined" label="See your armies" onPress={() => goToTab('/armies')} />
          </EmptyPanel>
        ) : (
          <Unfetched query={loans} />
        )
      }
      testID="list-loans"
    />
  );
}

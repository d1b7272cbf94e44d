import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { BorrowRequest } from '@contract/api/borrow.schema';

import { armyLink } from '@/components/armies/links';
import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import CardPage from '@/components/ui/card-page';
import EmptyPanel from '@/components/ui/empty-panel';
import HeroCard from '@/components/ui/hero-card';
import Loading from '@/components/ui/loading';
import Monogram from '@/components/ui/monogram';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import { useSettings } from '@/hooks/use-records';
import { useLoans } from '@/hooks/use-social';
import { useToday } from '@/hooks/use-today';
import { describeLoan, describeLoanDates, isLending, loanPlace } from '@/lib/social/loans';
import { sendLink } from '@/services/pass-on';

import FetchedScreen from '../fetched-screen';
import { friendArmyLink, socialLink, useWebLink } from '../links';
import LoanActions from './loan-actions';

function LoanDetail({ loan }: { loan: BorrowRequest }): ReactNode {
  const today = useToday();
  const { timeZone } = useSettings();
  const { id, armyId, armyName, friend } = loan;
  const link = useWebLink(`borrow/${id}`);

  return (
    <>
      <HeroCard
        title={armyName}
        subtitle={describeLoan(loan)}
        leading={<Monogram name={friend.displayName} large />}
        pills={<Pill icon="calendar" label={describeLoanDates(loan, today, timeZone)} />}
        testID="card-loan"
      >
        <LoanActions loan={loan} />
      </HeroCard>
      <Card ruled>
        <Row
          icon="armies"
          title="See the army"
          chevron
          onPress={() =>
            router.navigate(isLending(loan) ? armyLink(armyId) : friendArmyLink(friend.id, armyId))
          }
        />
        {!loan.endedAt && loanPlace(loan) !== 'to-answer' && (
          <Row
            icon="share-variant-outline"
            title={`Remind ${friend.displayName}`}
            facts="Send them a link that opens this"
            onPress={() => sendLink(`About the loan of ${armyName}:`, link)}
            testID="row-send-loan"
          />
        )}
      </Card>
    </>
  );
}

export default function LoanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loans = useLoans();
  const loan = loans.data?.find((candidate) => candidate.id === id);
  const missing = loans.isFetching ? (
    <Loading />
  ) : (
    <EmptyPanel
      icon="swap-horizontal"
      title="No such request"
      message="It has been withdrawn, or it was sent to another account."
    >
      <Button label="See your loans" onPress={() => router.dismissTo(socialLink('loans'))} />
    </EmptyPanel>
  );

  return (
    <FetchedScreen
      query={loans}
      title="Loan"
      linkPath={`borrow/${id}`}
      back={socialLink('loans')}
      testID="screen-loan"
    >
      {() => <CardPage focusable>{loan ? <LoanDetail loan={loan} /> : missing}</CardPage>}
    </FetchedScreen>
  );
}

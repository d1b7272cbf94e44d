import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { BorrowRequest } from '@contract/api/borrow.schema';

import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import { useSettings } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { describeLoan, describeLoanDates } from '@/lib/social/loans';

import LoanActions from './loan-actions';

export default function LoanRow({
  loan,
  ...row
}: Partial<ComponentProps<typeof Row>> & { loan: BorrowRequest }): ReactNode {
  const today = useToday();
  const { timeZone } = useSettings();
  return (
    <Row
      title={loan.armyName}
      facts={`${describeLoan(loan)}\n${describeLoanDates(loan, today, timeZone)}`}
      leading={<Monogram name={loan.friend.displayName} />}
      chevron
      onPress={() => router.push(`/borrow/${loan.id}`)}
      testID={`row-loan-${loan.id}`}
      {...row}
    >
      {!loan.endedAt && <LoanActions loan={loan} />}
    </Row>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { BorrowRequest } from '@contract/api/borrow.schema';

import type { CardPosition } from '@/components/ui/card-styles';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import { useSettings } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { describeLoan, describeLoanDates } from '@/lib/social/loans';

import LoanActions from './loan-actions';

export default function LoanRow({
  loan,
  position,
  inArmy,
}: {
  loan: BorrowRequest;
  position?: CardPosition;
  /** On the army's own screen, where its name would say nothing. */
  inArmy?: boolean;
}): ReactNode {
  const today = useToday();
  const { timeZone } = useSettings();
  const [standing, dates] = [describeLoan(loan), describeLoanDates(loan, today, timeZone)];
  return (
    <Row
      title={inArmy ? standing : loan.armyName}
      facts={inArmy ? dates : `${standing}\n${dates}`}
      leading={<Monogram name={loan.friend.displayName} />}
      chevron
      onPress={() => router.push(`/borrow/${loan.id}`)}
      position={position}
      testID={`row-loan-${loan.id}`}
    >
      {!loan.endedAt && <LoanActions loan={loan} />}
    </Row>
  );
}

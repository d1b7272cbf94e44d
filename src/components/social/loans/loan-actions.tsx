import type { ReactNode } from 'react';

import type { BorrowRequest } from '@contract/api/borrow.schema';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import { useSocialAction } from '@/hooks/use-social-action';
import { loanPlace } from '@/lib/social/loans';
import { answerLoan, withdrawLoan } from '@/services/api/sharing-calls';

import AnswerButtons from '../answer-buttons';

/** The next step that the user can take with a request, if there is one. */
export default function LoanActions({ loan }: { loan: BorrowRequest }): ReactNode {
  const { act, busy } = useSocialAction();
  const { id, armyName, friend } = loan;
  const subject = `${armyName}, with ${friend.displayName}`;
  const place = loanPlace(loan);

  function markReturned(): void {
    const question = {
      title: `Mark ${armyName} returned?`,
      message: `This ends the loan for you and for ${friend.displayName}.`,
      confirmLabel: 'Mark returned',
    };
    void act((api) => answerLoan(api, id, 'returned'), { question });
  }

  if (place === 'past') return null;
  if (place === 'to-answer') {
    return (
      <AnswerButtons
        subject={subject}
        busy={busy}
        onAccept={() => act((api) => answerLoan(api, id, 'accepted'), { done: `${armyName} is now on loan` })}
        onDecline={() => act((api) => answerLoan(api, id, 'declined'), { done: 'Request declined' })}
      />
    );
  }

  const step =
    place === 'waiting'
      ? {
          label: 'Withdraw',
          onPress: () => act((api) => withdrawLoan(api, id), { done: 'Request withdrawn' }),
          testID: 'button-withdraw',
        }
      : { label: 'Mark returned', onPress: markReturned, testID: 'button-returned' };
  return (
    <Cluster justify="end">
      <Button kind="outlined" accessibleName={`${step.label}: ${subject}`} busy={busy} {...step} />
    </Cluster>
  );
}

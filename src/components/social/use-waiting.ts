import { useCircle, useLoans } from '@/hooks/use-social';
import { loanPlace } from '@/lib/social/loans';

import type { SocialTab } from './links';

/** The requests that wait for the user's answer, by the tab that shows them. */
export function useWaiting(): Partial<Record<SocialTab, number>> {
  const circle = useCircle().data;
  const loans = useLoans().data;
  return {
    friends: circle?.incoming.length,
    loans: loans?.filter((loan) => loanPlace(loan) === 'to-answer').length,
  };
}

import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/hooks/use-api';
import { useOnReturn } from '@/hooks/use-on-return';
import { useSession } from '@/hooks/use-session';
import { backoffMs } from '@/lib/async/backoff';
import { settleClosedAccounts } from '@/services/session/account-actions';

/** Tells the server of sign-outs, and hears of deleted accounts, as soon as it can be reached. It draws nothing. */
export default function ClosedAccountsWatch(): ReactNode {
  const session = useSession();
  const { refetch } = useApiQuery(
    ['closed-accounts'],
    (api) => settleClosedAccounts(session, api).then(() => null),
    {
      refetchInterval: ({ state }) => (state.error ? backoffMs(state.errorUpdateCount) : millisecondsInHour),
    },
  );
  useOnReturn(refetch);
  return null;
}

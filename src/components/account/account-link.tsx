import { getCalendars } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';

import type { Refusal } from '@contract/tiers';

import { useApiCache } from '@/hooks/use-api';
import { useOnReturn } from '@/hooks/use-on-return';
import { useLinkState, useSession, useSessionState } from '@/hooks/use-session';
import { counted } from '@/lib/text/counted';
import { promptUpgrade } from '@/services/feedback';
import { linkAccount } from '@/services/session/link-account';

import ClosedAccountsWatch from './closed-accounts-watch';

function deviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function explainRefusal(refusal: Refusal, count: number): void {
  promptUpgrade(
    refusal,
    `${counted(count, 'record is', 'records are')} safe on this device, but cannot sync on this plan. Settings has the list.`,
  );
}

/** Runs sync and the live socket for as long as someone is signed in. It draws nothing. */
export default function AccountLink(): ReactNode {
  const session = useSession();
  const token = useSessionState((state) => state.token);
  const store = useSessionState((state) => state.store);
  const link = useLinkState((state) => state.link);
  const cache = useApiCache();
  useOnReturn(() => Promise.all([link?.wake(), cache.invalidateQueries()]));
  useEffect(() => {
    if (token)
      return linkAccount(session, token, { store, timeZone: deviceTimeZone, onRefusal: explainRefusal });
  }, [session, token, store]);
  return <ClosedAccountsWatch />;
}

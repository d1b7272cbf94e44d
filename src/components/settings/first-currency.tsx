import { getLocales } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';

import { useLinkState, useUser } from '@/hooks/use-session';
import { useWorkspace } from '@/hooks/use-workspace';
import { currencyOfLocale } from '@/lib/money/locale-currency';
import { startInCurrency } from '@/repositories/settings';
import { reportFailure } from '@/services/feedback';

/** Starts a new user in their device's currency. Whether an account is new shows only once it has synced. */
export default function FirstCurrency(): ReactNode {
  const { store } = useWorkspace();
  const hasSynced = useLinkState((state) => state.syncedAt !== null);
  const isKnown = useUser() === null || hasSynced;
  useEffect(() => {
    const currency = isKnown && currencyOfLocale(getLocales()[0]);
    if (currency) startInCurrency(store, currency).catch(reportFailure);
  }, [store, isKnown]);
  return null;
}

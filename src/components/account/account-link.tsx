import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { useApiCache } from '@/hooks/use-api';
import { useLinkState, useSession, useSessionState } from '@/hooks/use-session';
import { promptUpgrade } from '@/services/feedback';
import { linkAccount } from '@/services/session/link-account';

function deviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Catches up at once when the network returns or the app comes to the front. */
function useWakeOnReturn(): void {
  const link = useLinkState((state) => state.link);
  const cache = useApiCache();
  useEffect(() => {
    function wake(): void {
      void link?.wake();
      void cache.invalidateQueries();
    }
    const watches = [
      addNetworkStateListener(({ isConnected }) => isConnected && wake()),
      AppState.addEventListener('change', (state) => state === 'active' && wake()),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, [link, cache]);
}

/** Runs sync and the live socket for as long as someone is signed in. It draws nothing. */
export default function AccountLink(): ReactNode {
  const session = useSession();
  const token = useSessionState((state) => state.token);
  const store = useSessionState((state) => state.store);
  useWakeOnReturn();
  useEffect(() => {
    if (token)
      return linkAccount(session, token, { store, timeZone: deviceTimeZone, onRefusal: promptUpgrade });
  }, [session, token, store]);
  return null;
}

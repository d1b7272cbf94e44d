import { getNetworkStateAsync } from 'expo-network';

import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';

import { loadCapabilities } from '@/hooks/use-api';
import { promptIdentity } from '@/platform/identity-prompt';
import { signInAs } from '@/services/session/account-actions';
import type { Session } from '@/services/session/session';

/** A browser blocks a window that opens long after the tap, so a recent answer stands while there is a network. */
const RECENT_MS = 30_000;

export async function signInWith(session: Session, provider: Vendor): Promise<void> {
  const { isConnected } = await getNetworkStateAsync();
  const { providers } = await loadCapabilities(session, isConnected ? RECENT_MS : 0);
  if (!providers.includes(provider)) throw new Error(`${PROVIDER_NAMES[provider]} sign-in is not available.`);
  const proof = await promptIdentity(session.apiUrl, provider);
  // A window that was closed may have been showing that the server is down.
  await (proof ? signInAs(session, proof) : loadCapabilities(session, 0));
}

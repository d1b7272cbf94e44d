import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';

import { loadCapabilities } from '@/hooks/use-api';
import { promptIdentity } from '@/platform/identity-prompt';
import { signInAs } from '@/services/session/account-actions';
import type { Session } from '@/services/session/session';

/** A browser blocks a window that opens long after the tap, so a recent answer is not asked for again. */
const RECENT_MS = 30_000;

export async function signInWith(session: Session, provider: Vendor): Promise<void> {
  const { providers } = await loadCapabilities(session, RECENT_MS);
  if (!providers.includes(provider)) throw new Error(`${PROVIDER_NAMES[provider]} sign-in is not available.`);
  const proof = await promptIdentity(session.apiUrl, provider);
  // A window that was closed may have been showing that the server is down.
  await (proof ? signInAs(session, proof) : loadCapabilities(session, 0));
}

import { fromBase64url } from '@exodus/bytes/base64.js';

import type { SignedIn, SignIn } from '@contract/api/auth.schema';

import { pause } from '@/lib/async/pause';

import { deleteAccount, reportPastSessions, startSession } from '../api/account-calls';
import { hasCode } from '../api/api-error';
import type { Api } from '../api/client';
import { countRefused, countWaiting } from '../sync/backlog';
import { sessionApi } from './link-account';
import type { Session } from './session';

const LAST_SYNC_MS = 3_000;

/** Who the provider says that this is. The API has verified the token by the time it is read here. */
function identityOf({ provider, identityToken }: SignIn): string {
  const claims = new TextDecoder().decode(fromBase64url(identityToken.split('.')[1]));
  return `${provider}/${JSON.parse(claims).sub}`;
}

/** Ends on the server the sessions that this device has left, and erases the accounts that were deleted since. */
export async function settleClosedAccounts(session: Session, api: Api): Promise<void> {
  const closed = await session.closedAccounts();
  if (closed.length === 0) return;
  const { deleted } = await reportPastSessions(
    api,
    closed.map(({ tokenHash, signedOut }) => ({ tokenHash, signedOut })),
  );
  for (const { space, tokenHash } of closed)
    if (deleted.includes(tokenHash)) await session.eraseClosed(space);
}

/** Settling comes first, or a deleted account's records would move into its owner's new one. */
export async function enterAccount(
  session: Session,
  api: Api,
  signedIn: SignedIn,
  identity: string,
): Promise<void> {
  // Another tab may have signed in while the provider's window was open.
  const { token } = session.state.getState();
  if (token) await session.end(token);
  await settleClosedAccounts(session, api);
  await session.signIn(signedIn, identity);
}

export async function signInAs(session: Session, proof: SignIn): Promise<void> {
  const api = sessionApi(session, null);
  await enterAccount(session, api, await startSession(api, proof), identityOf(proof));
}

/** Gives the queue a few seconds to empty before a sign-out. Resolves to the number of changes left unsynced. */
export async function syncBeforeLeaving(session: Session): Promise<number> {
  const { store } = session.state.getState();
  if (countWaiting(store) > 0) {
    await Promise.race([session.linkState.getState().link?.wake(), pause(LAST_SYNC_MS)]);
  }
  return countWaiting(store) + countRefused(store);
}

export async function deleteAccountEverywhere(session: Session, token: string): Promise<void> {
  await deleteAccount(sessionApi(session, token)).catch((error: unknown) => {
    if (!hasCode(error, 'account-deleted')) throw error;
  });
  await session.end(token, 'account-deleted');
}

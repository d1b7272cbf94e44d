import type { SignIn } from '@contract/api/auth.schema';

import { deleteAccount, endSession, startSession } from '../api/account-calls';
import { hasCode } from '../api/api-error';
import { createApi } from '../api/client';
import { countRefused, countWaiting } from '../sync/backlog';
import { sessionApi } from './link-account';
import type { Session } from './session';

const LAST_SYNC_MS = 3_000;

/** Who the provider says that this is. The API has verified the token by the time it is read here. */
function identityOf({ provider, identityToken }: SignIn): string {
  const claims = identityToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
  const padded = claims.padEnd(Math.ceil(claims.length / 4) * 4, '=');
  return `${provider}/${JSON.parse(atob(padded)).sub}`;
}

export async function signInAs(session: Session, proof: SignIn): Promise<void> {
  await session.signIn(await startSession(sessionApi(session, null), proof), identityOf(proof));
}

/** Gives the queue a few seconds to empty before a sign-out. Resolves to the number of changes left unsynced. */
export async function syncBeforeLeaving(session: Session): Promise<number> {
  const { store } = session.state.getState();
  if (countWaiting(store) > 0) {
    const patience = new Promise((resolve) => setTimeout(resolve, LAST_SYNC_MS));
    await Promise.race([session.linkState.getState().link?.wake(), patience]);
  }
  return countWaiting(store) + countRefused(store);
}

export async function signOut(session: Session, token: string): Promise<void> {
  await session.end(token);
  // Offline the server is not told, but the only copy of the token is gone, and it expires.
  await endSession(createApi({ url: session.apiUrl, token })).catch(() => undefined);
}

export async function deleteAccountEverywhere(session: Session, token: string): Promise<void> {
  await deleteAccount(sessionApi(session, token)).catch((error: unknown) => {
    if (!hasCode(error, 'account-deleted')) throw error;
  });
  await session.end(token, 'account-deleted');
}

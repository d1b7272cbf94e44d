import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';

import type { SignedIn, SignIn, SignInCallback, SignInStart } from '@contract/api/auth.schema';
import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';

import { users } from '../account/tables';
import { findOrCreateUser, readUser } from '../account/users';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { randomToken, sha256 } from '../secrets';
import { type IdentityProvider, identityRefused, SIGN_IN_MINUTES } from './identity-provider';
import { startSession } from './sessions';
import { signInAttempts, usedNonces, waitingRefreshTokens } from './tables';

const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

function providerOf({ providers }: Context, vendor: Vendor): IdentityProvider {
  const provider = providers[vendor];
  if (!provider)
    throw new ApiError('not-set-up', `${PROVIDER_NAMES[vendor]} sign-in is not set up on this server.`);
  return provider;
}

function callbackUrl({ settings }: Context, vendor: Vendor): string {
  return `${settings.publicUrl}/auth/${vendor}/callback`;
}

/** Returns the provider's page to send the browser to. */
export async function beginSignIn(context: Context, vendor: Vendor, start: SignInStart): Promise<string> {
  const provider = providerOf(context, vendor);
  const appUrl = new URL(start.redirect_uri);
  if (!context.settings.isAppUrl(appUrl)) {
    throw new ApiError('bad-request', 'This server does not return a sign-in to that address.');
  }
  const state = randomToken();
  await context.db.insert(signInAttempts).values({
    state,
    provider: vendor,
    appUrl: appUrl.href,
    appState: start.state,
    expiresAt: addMinutes(Date.now(), SIGN_IN_MINUTES),
  });
  return provider.authorizeUrl({ redirect_uri: callbackUrl(context, vendor), state, nonce: start.nonce });
}

async function redeemCode(
  context: Context,
  vendor: Vendor,
  { code, error = '' }: SignInCallback,
): Promise<Record<string, string>> {
  if (!code) return { error: CANCELLED.includes(error) ? 'access_denied' : 'server_error' };
  try {
    const grant = await providerOf(context, vendor).exchange(code, callbackUrl(context, vendor));
    if (grant.refresh_token) {
      await context.db.insert(waitingRefreshTokens).values({
        identityTokenHash: sha256(grant.id_token),
        refreshToken: grant.refresh_token,
        expiresAt: addMinutes(Date.now(), SIGN_IN_MINUTES),
      });
    }
    return { id_token: grant.id_token };
  } catch (err) {
    context.log.error({ err, vendor }, 'A sign-in code could not be exchanged');
    return { error: 'server_error' };
  }
}

/** Returns the app's address, with the outcome in the fragment, which browsers send to no server. */
export async function returnToApp(
  context: Context,
  vendor: Vendor,
  callback: SignInCallback,
): Promise<string> {
  const [attempt] = await context.db
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.state, callback.state),
        eq(signInAttempts.provider, vendor),
        gt(signInAttempts.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!attempt)
    throw new ApiError('bad-request', 'This sign-in has expired. Close this window and try again.');
  const appUrl = new URL(attempt.appUrl);
  const outcome = await redeemCode(context, vendor, callback);
  appUrl.hash = new URLSearchParams({ ...outcome, state: attempt.appState }).toString();
  return appUrl.href;
}

export async function finishSignIn(
  context: Context,
  { provider, identityToken, secret }: SignIn,
): Promise<SignedIn> {
  const nonce = sha256(secret);
  const subject = await providerOf(context, provider).verify(identityToken, nonce);
  return context.db.transaction(async (tx) => {
    const { rowCount: isFirstUse } = await tx
      .insert(usedNonces)
      .values({ nonce, expiresAt: addMinutes(Date.now(), 2 * SIGN_IN_MINUTES) })
      .onConflictDoNothing();
    if (!isFirstUse) throw identityRefused();

    const userId = await findOrCreateUser(tx, provider, subject);
    const [waiting] = await tx
      .delete(waitingRefreshTokens)
      .where(eq(waitingRefreshTokens.identityTokenHash, sha256(identityToken)))
      .returning({ refreshToken: waitingRefreshTokens.refreshToken });
    if (waiting) await tx.update(users).set(waiting).where(eq(users.id, userId));
    return { token: await startSession(tx, userId), user: await readUser(tx, userId) };
  });
}

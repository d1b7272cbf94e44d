import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import type { SignIn } from '@contract/api/auth.schema';
import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';

import { sha256 } from './sha256';

/** Sends the user to the provider, by way of the API. Resolves to null if they back out. */
export async function promptIdentity(apiUrl: string, provider: Vendor): Promise<SignIn | null> {
  // Only its hash goes through the browser, so an app that intercepts the identity token cannot use it.
  const secret = randomUUID() + randomUUID();
  const request = new AuthRequest({
    clientId: 'sprueborn',
    redirectUri: makeRedirectUri({ path: 'signed-in' }),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    state: randomUUID(),
    extraParams: { nonce: await sha256(secret) },
  });
  const result = await request
    .promptAsync({ authorizationEndpoint: `${apiUrl}/auth/${provider}/start` })
    .catch((cause: unknown) => {
      throw new Error(
        'The sign-in window could not open. If your browser blocked it, allow it and try again.',
        { cause },
      );
    });
  if (result.type === 'success') return { provider, identityToken: result.params.id_token, secret };
  if (result.type !== 'error' || result.params.error === 'access_denied') return null;
  throw new Error(`${PROVIDER_NAMES[provider]} did not finish signing you in. Please try again.`);
}

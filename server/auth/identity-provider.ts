import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../http/api-error';
import type { Credentials } from '../settings';
import type { ProviderAddresses, VendorAddresses } from '../vendors/addresses';
import { postForm, vendorUnavailable } from '../vendors/call-vendor';
import { signForVendor } from '../vendors/sign-for-vendor';

/** How long each step of a sign-in may take, and so how old an identity token may be. */
export const SIGN_IN_MINUTES = 15;
const CLOCK_TOLERANCE_SECONDS = 60;

const grantSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

export interface IdentityProvider {
  authorizeUrl(request: { redirect_uri: string; state: string; nonce: string }): string;
  exchange(code: string, callbackUrl: string): Promise<z.infer<typeof grantSchema>>;
  /** Checks signature, issuer, audience, age and nonce, and returns the provider's id for the person. */
  verify(identityToken: string, nonce: string): Promise<string>;
  revoke?(refreshToken: string): Promise<void>;
}

interface Client {
  id: string;
  secret(): Promise<string>;
  authorizeParams: Record<string, string>;
}

export function identityRefused(cause?: unknown): ApiError {
  return new ApiError('identity-refused', 'This sign-in could not be verified. Try again.', { cause });
}

/** Keys that cannot be fetched say nothing about the token, so that is told apart from a refusal. */
function signingKeys(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : vendorUnavailable(error);
    });
}

async function postAsClient(
  client: Client,
  url: string,
  form: Record<string, string>,
): Promise<object | null> {
  return postForm(url, { ...form, client_id: client.id, client_secret: await client.secret() });
}

function openIdProvider(client: Client, addresses: ProviderAddresses): IdentityProvider {
  const keys = signingKeys(addresses.keys);
  return {
    authorizeUrl(request) {
      const query = { ...request, ...client.authorizeParams, client_id: client.id, response_type: 'code' };
      return `${addresses.authorize}?${new URLSearchParams(query)}`;
    },
    async exchange(code, callbackUrl) {
      const form = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const grant = await postAsClient(client, addresses.token, form);
      if (!grant) throw identityRefused();
      return grantSchema.parse(grant);
    },
    async verify(identityToken, nonce) {
      const { payload } = await jwtVerify(identityToken, keys, {
        algorithms: ['RS256'],
        issuer: addresses.issuers,
        audience: client.id,
        requiredClaims: ['exp'],
        maxTokenAge: `${SIGN_IN_MINUTES} minutes`,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch((error: unknown) => {
        throw error instanceof ApiError ? error : identityRefused(error);
      });
      if (!payload.sub || payload.nonce !== nonce) throw identityRefused();
      return payload.sub;
    },
  };
}

export function googleSignIn(
  credentials: Credentials['googleSignIn'],
  addresses: ProviderAddresses,
): IdentityProvider {
  const client: Client = {
    id: credentials.GOOGLE_CLIENT_ID,
    secret: async () => credentials.GOOGLE_CLIENT_SECRET,
    // Google documents `openid` only together with one of `profile` and `email`. Neither is kept.
    authorizeParams: { scope: 'openid email', prompt: 'select_account' },
  };
  return openIdProvider(client, addresses);
}

export function appleSignIn(
  credentials: Credentials['appleSignIn'],
  addresses: VendorAddresses['appleSignIn'],
): IdentityProvider {
  const client: Client = {
    id: credentials.APPLE_SERVICES_ID,
    secret: () =>
      signForVendor(
        { iss: credentials.APPLE_TEAM_ID, sub: credentials.APPLE_SERVICES_ID, aud: addresses.issuers[0] },
        { alg: 'ES256', kid: credentials.APPLE_KEY_ID },
        credentials.APPLE_PRIVATE_KEY,
      ),
    authorizeParams: { response_mode: 'form_post' },
  };
  return {
    ...openIdProvider(client, addresses),
    async revoke(token) {
      const answer = await postAsClient(client, addresses.revoke, {
        token,
        token_type_hint: 'refresh_token',
      });
      if (!answer) throw new Error('Apple refused to revoke a token');
    },
  };
}

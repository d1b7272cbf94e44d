import { z } from 'zod';

import { momentSchema } from '@contract/records/field-schemas';

import { userSchema } from './account.schema';
import { VENDORS } from './vendors';

/** `GET /capabilities`: what this server has credentials for. */
export const capabilitiesSchema = z.object({
  providers: z.array(z.enum(VENDORS)),
  stores: z.array(z.enum(VENDORS)),
  lifetimeOfferEndsAt: momentSchema.nullable().describe('Null when the offer is not on.'),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

/**
 * `GET /auth/:provider/start`, which the app opens as an OpenID authorization endpoint.
 * The browser ends at `redirect_uri`, with `state` and either `id_token` or `error` in the fragment.
 */
export const signInStartSchema = z.object({
  redirect_uri: z.url().max(500),
  state: z.string().regex(/^[\w.~-]{1,200}$/),
  nonce: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .describe('The SHA-256 of a random secret, in hex.'),
});
export type SignInStart = z.infer<typeof signInStartSchema>;

/** What a provider sends to `/auth/:provider/callback`, in the query or as a form. */
export const signInCallbackSchema = z.object({
  state: z.string().regex(/^[\w-]{1,200}$/),
  code: z.string().max(2000).optional(),
  error: z.string().optional(),
});
export type SignInCallback = z.infer<typeof signInCallbackSchema>;

/** `POST /auth/session`. `DELETE /auth/session` signs out. */
export const signInSchema = z.object({
  provider: z.enum(VENDORS),
  identityToken: z.string().max(8192),
  secret: z.string().min(32).max(200).describe('The secret whose hash was the nonce.'),
});
export type SignIn = z.infer<typeof signInSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

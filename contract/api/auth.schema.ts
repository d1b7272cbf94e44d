import { z } from 'zod';

import { momentSchema } from '@contract/records/field-schemas';

import { userSchema } from './account.schema';
import { VENDORS } from './vendors';

const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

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
  nonce: hashSchema.describe('The SHA-256 of a random secret, in hex.'),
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

/** `POST /auth/past-sessions`. A hash can end its session and ask after it, and opens nothing. */
export const pastSessionsSchema = z.object({
  sessions: z.array(
    z.object({
      tokenHash: hashSchema.describe("The SHA-256 of the session's token, in hex."),
      signedOut: z.boolean().describe('The device has signed out, so the session is to end.'),
    }),
  ),
});
export type PastSession = z.infer<typeof pastSessionsSchema>['sessions'][number];

export const deletedSessionsSchema = z.object({
  deleted: z.array(hashSchema).describe('The sessions whose account was deleted.'),
});
export type DeletedSessions = z.infer<typeof deletedSessionsSchema>;

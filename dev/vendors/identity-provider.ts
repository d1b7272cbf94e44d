import { exportJWK, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { SignIn } from '@contract/api/auth.schema';
import type { Vendor } from '@contract/api/vendors';

import type { Api } from '../../server/context';
import { randomToken, sha256 } from '../../server/secrets';
import type { VendorAddresses } from '../../server/vendors/addresses';
import { EC_KEYS, LOCAL_CREDENTIALS, RSA_KEYS } from './credentials';
import { accountPicker, formPost } from './pages';

const KEY = { alg: 'RS256', kid: 'local' };
const CLIENT_IDS = { apple: LOCAL_CREDENTIALS.APPLE_SERVICES_ID, google: LOCAL_CREDENTIALS.GOOGLE_CLIENT_ID };
const CANCEL_ERRORS = { apple: 'user_cancelled_authorize', google: 'access_denied' };

const clientSchema = z.object({ client_id: z.string(), client_secret: z.string() });

/** Stands in for Apple's or Google's OpenID provider, with a picker in place of a password. */
export class LocalIdentityProvider {
  readonly addresses: VendorAddresses['appleSignIn'];
  /** The accounts whose refresh token the API has revoked. */
  readonly revoked = new Set<string>();
  private readonly vendor: Vendor;
  private readonly apiUrl: string;
  private readonly issuer: string;
  private readonly codes = new Map<string, { sub: string; nonce: string }>();
  private readonly refreshTokens = new Map<string, string>();

  constructor(vendor: Vendor, apiUrl: string) {
    this.vendor = vendor;
    this.apiUrl = apiUrl;
    this.issuer = `${apiUrl}/local/${vendor}`;
    this.addresses = {
      issuers: [this.issuer],
      authorize: `${this.issuer}/authorize`,
      token: `${this.issuer}/token`,
      keys: `${this.issuer}/keys`,
      revoke: `${this.issuer}/revoke`,
    };
  }

  /** What the app would post to `/auth/session` after this account was picked. */
  async identify(account: string, claims: JWTPayload = {}): Promise<SignIn> {
    const secret = randomToken();
    const identityToken = await this.sign({ sub: account, nonce: sha256(secret), ...claims });
    return { provider: this.vendor, identityToken, secret };
  }

  addRoutes(app: Api): void {
    app.get(`/${this.vendor}/keys`, async () => ({
      keys: [{ ...(await exportJWK(RSA_KEYS.publicKey)), ...KEY }],
    }));
    this.addPicker(app);
    this.addTokenRoutes(app);
  }

  private sign(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ iss: this.issuer, aud: CLIENT_IDS[this.vendor], iat, exp: iat + 600, ...claims })
      .setProtectedHeader(KEY)
      .sign(RSA_KEYS.privateKey);
  }

  private addPicker(app: Api): void {
    const querystring = z.object({
      client_id: z.literal(CLIENT_IDS[this.vendor]),
      redirect_uri: z.literal(`${this.apiUrl}/auth/${this.vendor}/callback`),
      response_type: z.literal('code'),
      response_mode: z.enum(['query', 'form_post']).default('query'),
      state: z.string(),
      nonce: z.string(),
      account: z.string().optional(),
      cancel: z.string().optional(),
    });
    app.get(`/${this.vendor}/authorize`, { schema: { querystring }, helmet: false }, ({ query }, reply) => {
      const { account, cancel, ...request } = query;
      if (!account && !cancel) return reply.type('text/html').send(accountPicker(this.vendor, request));
      const code = randomToken();
      if (account) this.codes.set(code, { sub: account, nonce: request.nonce });
      const outcome: Record<string, string> = account ? { code } : { error: CANCEL_ERRORS[this.vendor] };
      const fields = { ...outcome, state: request.state };
      return request.response_mode === 'form_post'
        ? reply.type('text/html').send(formPost(request.redirect_uri, fields))
        : reply.redirect(`${request.redirect_uri}?${new URLSearchParams(fields)}`);
    });
  }

  private addTokenRoutes(app: Api): void {
    const grant = clientSchema.extend({ grant_type: z.literal('authorization_code'), code: z.string() });
    app.post(`/${this.vendor}/token`, { schema: { body: grant } }, async ({ body }, reply) => {
      const claims = this.codes.get(body.code);
      this.codes.delete(body.code);
      if (!claims || !(await this.isClient(body))) return reply.status(400).send({ error: 'invalid_grant' });
      const refreshToken = this.vendor === 'apple' ? randomToken() : undefined;
      if (refreshToken) this.refreshTokens.set(refreshToken, claims.sub);
      return { id_token: await this.sign(claims), refresh_token: refreshToken };
    });

    const revocation = clientSchema.extend({ token: z.string() });
    app.post(`/${this.vendor}/revoke`, { schema: { body: revocation } }, async ({ body }, reply) => {
      if (!(await this.isClient(body))) return reply.status(400).send({ error: 'invalid_client' });
      const account = this.refreshTokens.get(body.token);
      if (account) this.revoked.add(account);
      return reply.send();
    });
  }

  private async isClient({
    client_id: id,
    client_secret: secret,
  }: z.infer<typeof clientSchema>): Promise<boolean> {
    if (id !== CLIENT_IDS[this.vendor]) return false;
    if (this.vendor === 'google') return secret === LOCAL_CREDENTIALS.GOOGLE_CLIENT_SECRET;
    const expected = { issuer: LOCAL_CREDENTIALS.APPLE_TEAM_ID, subject: id, audience: this.issuer };
    return jwtVerify(secret, EC_KEYS.publicKey, expected).then(Boolean, () => false);
  }
}

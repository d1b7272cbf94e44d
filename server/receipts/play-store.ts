import { isFuture } from 'date-fns/isFuture';
import { z } from 'zod';

import { OFFER_IDS, OFFERS } from '@contract/api/offers';

import type { Credentials } from '../settings';
import type { VendorAddresses } from '../vendors/addresses';
import { callVendor, postForm, vendorUnavailable } from '../vendors/call-vendor';
import { signForVendor } from '../vendors/sign-for-vendor';
import type { Purchase, PurchaseRef, Store } from './store';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A cancelled subscription runs to the end of the time that was paid for. */
const GRANTING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
const PRODUCT_BOUGHT = 0;
const PRODUCT_UNACKNOWLEDGED = 0;
const PRODUCT_TEST_PURCHASE = 0;

const accessSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z
    .array(z.object({ productId: z.enum(OFFER_IDS), expiryTime: z.coerce.date().optional() }))
    .min(1),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
});
const productSchema = z.object({
  purchaseState: z.number(),
  acknowledgementState: z.number(),
  purchaseTimeMillis: z.coerce.number(),
  purchaseType: z.number().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

/** A service account's bearer token, kept for half its life. */
function serviceAccount(credentials: Credentials['playStore'], tokenUrl: string): () => Promise<string> {
  let held = { token: '', until: 0 };
  return async () => {
    if (Date.now() < held.until) return held.token;
    const assertion = await signForVendor(
      { iss: credentials.PLAY_CLIENT_EMAIL, aud: tokenUrl, scope: SCOPE },
      { alg: 'RS256', typ: 'JWT' },
      credentials.PLAY_PRIVATE_KEY,
    );
    const answer = await postForm(tokenUrl, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    if (!answer) throw vendorUnavailable(new Error('Google refused the service account'));
    const access = accessSchema.parse(answer);
    held = { token: access.access_token, until: Date.now() + (access.expires_in * 1000) / 2 };
    return held.token;
  };
}

/** The Google Play Developer API. */
export function playStore(
  credentials: Credentials['playStore'],
  addresses: VendorAddresses['playStore'],
): Store {
  const bearer = serviceAccount(credentials, addresses.token);

  async function ask(kind: string, token: string, action?: 'acknowledge'): Promise<object | null> {
    const url = `${addresses.applications}/${credentials.PLAY_PACKAGE_NAME}/purchases/${kind}/tokens/${encodeURIComponent(token)}`;
    const authorization = `Bearer ${await bearer()}`;
    if (!action) return callVendor(url, { headers: { authorization } });
    return callVendor(`${url}:${action}`, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json' },
      body: '{}',
    });
  }

  async function lookUpLifetime({ id, offerId }: PurchaseRef): Promise<Purchase | null> {
    const answer = await ask(`products/${offerId}`, id);
    if (!answer) return null;
    const product = productSchema.parse(answer);
    const isWaiting = product.acknowledgementState === PRODUCT_UNACKNOWLEDGED;
    return {
      id,
      offerId,
      isTest: product.purchaseType === PRODUCT_TEST_PURCHASE,
      accountId: product.obfuscatedExternalAccountId,
      boughtAt: new Date(product.purchaseTimeMillis),
      inForce: product.purchaseState === PRODUCT_BOUGHT,
      expiresAt: null,
      acknowledge: isWaiting ? () => ask(`products/${offerId}`, id, 'acknowledge') : undefined,
    };
  }

  async function lookUpSubscription({ id }: PurchaseRef): Promise<Purchase | null> {
    const answer = await ask('subscriptionsv2', id);
    if (!answer) return null;
    const subscription = subscriptionSchema.parse(answer);
    // Around a change of plan there is a line for each, of which one is running.
    const running = subscription.lineItems.find(({ expiryTime }) => expiryTime && isFuture(expiryTime));
    const { productId, expiryTime = new Date() } = running ?? subscription.lineItems[0];
    const isWaiting = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      id,
      offerId: productId,
      isTest: subscription.testPurchase !== undefined,
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      inForce: running !== undefined && GRANTING_STATES.includes(subscription.subscriptionState),
      expiresAt: expiryTime,
      replaces: subscription.linkedPurchaseToken,
      acknowledge: isWaiting ? () => ask(`subscriptions/${productId}`, id, 'acknowledge') : undefined,
    };
  }

  return {
    identify: async ({ proof, offerId }) => ({ id: proof, offerId, isTest: false }),
    lookUp: (ref) =>
      OFFERS[ref.offerId].source === 'lifetime' ? lookUpLifetime(ref) : lookUpSubscription(ref),
  };
}

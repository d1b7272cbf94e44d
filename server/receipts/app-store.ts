import { z } from 'zod';

import { OFFER_IDS, OFFERS } from '@contract/api/offers';

import type { Credentials } from '../settings';
import type { VendorAddresses } from '../vendors/addresses';
import { callVendor } from '../vendors/call-vendor';
import { signForVendor } from '../vendors/sign-for-vendor';
import { readSignedByApple } from './apple-signature';
import { type Purchase, type PurchaseRef, receiptRefused, type Store } from './store';

const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  productId: z.enum(OFFER_IDS),
  appAccountToken: z.string().toLowerCase().optional(),
  originalPurchaseDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
const renewalSchema = z.object({ gracePeriodExpiresDate: z.number() });
const transactionInfoSchema = z.object({ signedTransactionInfo: z.string() });
const statusSchema = transactionInfoSchema.extend({
  originalTransactionId: z.string(),
  status: z.number(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

/** The App Store Server API. */
export function appStore(
  credentials: Credentials['appStore'],
  addresses: VendorAddresses['appStore'],
): Store {
  const bundleId = credentials.APP_STORE_BUNDLE_ID;

  async function readTransaction(jws: string): Promise<Purchase> {
    const transaction = transactionSchema.parse(await readSignedByApple(jws, addresses.rootFingerprint));
    if (transaction.bundleId !== bundleId) throw new Error('The transaction is for another app');
    return {
      id: transaction.originalTransactionId,
      offerId: transaction.productId,
      isTest: transaction.environment === 'Sandbox',
      accountId: transaction.appAccountToken,
      boughtAt: new Date(transaction.originalPurchaseDate),
      inForce: transaction.revocationDate === undefined,
      expiresAt: transaction.expiresDate === undefined ? null : new Date(transaction.expiresDate),
    };
  }

  async function ask(
    kind: 'transactions' | 'subscriptions',
    { id, isTest }: PurchaseRef,
  ): Promise<object | null> {
    const bearer = await signForVendor(
      { iss: credentials.APP_STORE_ISSUER_ID, aud: 'appstoreconnect-v1', bid: bundleId },
      { alg: 'ES256', kid: credentials.APP_STORE_KEY_ID, typ: 'JWT' },
      credentials.APP_STORE_PRIVATE_KEY,
    );
    const url = `${isTest ? addresses.sandbox : addresses.production}/inApps/v1/${kind}/${encodeURIComponent(id)}`;
    return callVendor(url, { headers: { authorization: `Bearer ${bearer}` } });
  }

  async function lookUpLifetime(ref: PurchaseRef): Promise<Purchase | null> {
    const answer = await ask('transactions', ref);
    return answer && readTransaction(transactionInfoSchema.parse(answer).signedTransactionInfo);
  }

  async function lookUpSubscription(ref: PurchaseRef): Promise<Purchase | null> {
    const answer = await ask('subscriptions', ref);
    const statuses = answer
      ? statusesSchema.parse(answer).data.flatMap((group) => group.lastTransactions)
      : [];
    const latest = statuses.find(({ originalTransactionId }) => originalTransactionId === ref.id);
    if (!latest) return null;
    const purchase = await readTransaction(latest.signedTransactionInfo);
    if (latest.status !== IN_GRACE_PERIOD)
      return { ...purchase, inForce: purchase.inForce && latest.status === ACTIVE };
    const renewal = renewalSchema.parse(
      await readSignedByApple(latest.signedRenewalInfo, addresses.rootFingerprint),
    );
    return { ...purchase, expiresAt: new Date(renewal.gracePeriodExpiresDate) };
  }

  return {
    identify: ({ proof }) =>
      readTransaction(proof).catch((error: unknown) => Promise.reject(receiptRefused(error))),
    lookUp: (ref) =>
      OFFERS[ref.offerId].source === 'lifetime' ? lookUpLifetime(ref) : lookUpSubscription(ref),
  };
}

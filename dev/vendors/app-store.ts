import { jwtVerify } from 'jose';
import { z } from 'zod';

import type { Api } from '../../server/context';
import type { SigningChain } from './certificates';
import { EC_KEYS, LOCAL_CREDENTIALS } from './credentials';
import { isRunning, type Ledger, type Sale } from './ledger';

const STATUS = { active: 1, expired: 2, gracePeriod: 4, revoked: 5 };

export function transactionOf(sale: Sale): object {
  return {
    bundleId: LOCAL_CREDENTIALS.APP_STORE_BUNDLE_ID,
    environment: sale.isTest ? 'Sandbox' : 'Production',
    originalTransactionId: sale.id,
    productId: sale.offerId,
    appAccountToken: sale.accountId,
    originalPurchaseDate: sale.boughtAt,
    expiresDate: sale.expiresAt,
    revocationDate: sale.refundedAt,
  };
}

function statusOf(sale: Sale): number {
  if (sale.refundedAt) return STATUS.revoked;
  if (!isRunning(sale)) return STATUS.expired;
  return sale.graceEndsAt ? STATUS.gracePeriod : STATUS.active;
}

/** Stands in for the two calls of the App Store Server API that the server makes. */
export function addAppStoreRoutes(app: Api, ledger: Ledger, chain: SigningChain): void {
  const params = z.object({
    host: z.enum(['production', 'sandbox']),
    kind: z.enum(['transactions', 'subscriptions']),
    id: z.string(),
  });
  app.get('/app-store/:host/inApps/v1/:kind/:id', { schema: { params } }, async (request, reply) => {
    await jwtVerify(request.headers.authorization?.replace('Bearer ', '') ?? '', EC_KEYS.publicKey, {
      issuer: LOCAL_CREDENTIALS.APP_STORE_ISSUER_ID,
      audience: 'appstoreconnect-v1',
    });
    const { host, kind, id } = request.params;
    const sale = ledger.find('apple', id);
    if (!sale || Boolean(sale.isTest) !== (host === 'sandbox'))
      return reply.status(404).send({ errorCode: 4040010 });

    const signedTransactionInfo = await chain.sign(transactionOf(sale));
    if (kind === 'transactions') return { signedTransactionInfo };
    const signedRenewalInfo = await chain.sign({ gracePeriodExpiresDate: sale.graceEndsAt });
    const latest = {
      originalTransactionId: id,
      status: statusOf(sale),
      signedTransactionInfo,
      signedRenewalInfo,
    };
    return { data: [{ lastTransactions: [latest] }] };
  });
}

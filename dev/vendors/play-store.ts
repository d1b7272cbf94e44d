import { jwtVerify } from 'jose';
import { z } from 'zod';

import type { Api } from '../../server/context';
import { randomToken } from '../../server/secrets';
import { LOCAL_CREDENTIALS, RSA_KEYS } from './credentials';
import { isRunning, type Ledger, type Sale } from './ledger';

const ACCESS_TOKEN = randomToken();
const PURCHASE_PATH = /^(?<kind>\w+)(\/(?<product>[^/]+))?\/tokens\/(?<token>[^/:]+)(:acknowledge)?$/;

function subscriptionOf(sale: Sale): object {
  const running = sale.graceEndsAt ? 'IN_GRACE_PERIOD' : 'ACTIVE';
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${isRunning(sale) ? running : 'EXPIRED'}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId: sale.offerId,
        expiryTime: new Date(sale.refundedAt ?? sale.graceEndsAt ?? sale.expiresAt ?? 0),
      },
    ],
    linkedPurchaseToken: sale.replaces,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: sale.accountId },
    testPurchase: sale.isTest ? {} : undefined,
  };
}

function productOf(sale: Sale): object {
  return {
    purchaseState: sale.refundedAt ? 1 : 0,
    acknowledgementState: sale.acknowledged ? 1 : 0,
    purchaseTimeMillis: String(sale.boughtAt),
    purchaseType: sale.isTest ? 0 : undefined,
    obfuscatedExternalAccountId: sale.accountId,
  };
}

/** Stands in for Google's token endpoint and the purchases part of the Play Developer API. */
export function addPlayStoreRoutes(app: Api, ledger: Ledger): void {
  app.post('/play/token', { schema: { body: z.object({ assertion: z.string() }) } }, async ({ body }) => {
    await jwtVerify(body.assertion, RSA_KEYS.publicKey, { issuer: LOCAL_CREDENTIALS.PLAY_CLIENT_EMAIL });
    return { access_token: ACCESS_TOKEN, expires_in: 3600 };
  });

  app.route({
    method: ['GET', 'POST'],
    url: `/play/applications/${LOCAL_CREDENTIALS.PLAY_PACKAGE_NAME}/purchases/*`,
    schema: { params: z.object({ '*': z.string() }) },
    handler(request, reply) {
      if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.status(401).send();
      const { kind, product, token } = PURCHASE_PATH.exec(request.params['*'])?.groups ?? {};
      const sale = ledger.find('google', token);
      const isProduct = kind === 'products';
      if (!sale || (product && product !== sale.offerId) || isProduct === Boolean(sale.expiresAt)) {
        return reply.status(400).send({ error: { message: 'Invalid Value' } });
      }
      if (request.method === 'GET') return isProduct ? productOf(sale) : subscriptionOf(sale);
      sale.acknowledged = true;
      return reply.status(204).send();
    },
  });
}

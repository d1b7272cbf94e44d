import formBody from '@fastify/formbody';
import { z } from 'zod';

import { OFFERS } from '@contract/api/offers';
import { type Receipt, receiptSchema } from '@contract/api/receipts.schema';
import type { Vendor } from '@contract/api/vendors';

import type { Api } from '../../server/context';
import type { VendorAddresses } from '../../server/vendors/addresses';
import { addAppStoreRoutes, transactionOf } from './app-store';
import { createSigningChain, type SigningChain } from './certificates';
import { LocalIdentityProvider } from './identity-provider';
import { Ledger, type Sale } from './ledger';
import { FRONT_PAGE } from './pages';
import { addPlayStoreRoutes } from './play-store';

/** Stand-ins for Apple and Google. The dev API serves them under `/local` and reaches them over HTTP. */
export interface LocalVendors {
  addresses: VendorAddresses;
  providers: Record<Vendor, LocalIdentityProvider>;
  ledger: Ledger;
  chain: SigningChain;
  receiptOf(sale: Sale): Promise<Receipt>;
}

export async function createLocalVendors(apiUrl: string, ledgerFile?: string): Promise<LocalVendors> {
  const providers = {
    apple: new LocalIdentityProvider('apple', apiUrl),
    google: new LocalIdentityProvider('google', apiUrl),
  };
  const chain = await createSigningChain();
  return {
    providers,
    chain,
    ledger: new Ledger(ledgerFile),
    addresses: {
      appleSignIn: providers.apple.addresses,
      googleSignIn: providers.google.addresses,
      appStore: {
        production: `${apiUrl}/local/app-store/production`,
        sandbox: `${apiUrl}/local/app-store/sandbox`,
        rootFingerprint: chain.rootFingerprint,
      },
      playStore: { token: `${apiUrl}/local/play/token`, applications: `${apiUrl}/local/play/applications` },
    },
    receiptOf: async (sale) => ({
      store: sale.store,
      offerId: sale.offerId,
      proof: sale.store === 'apple' ? await chain.sign(transactionOf(sale)) : sale.id,
    }),
  };
}

/** What the local billing adapter calls in place of a phone's store. */
function addTillRoutes(app: Api, { ledger, receiptOf }: LocalVendors): void {
  const params = z.object({ accountId: z.uuid() });
  app.get('/till/:accountId', { schema: { params } }, (request) =>
    Promise.all(ledger.runningFor(request.params.accountId).map(receiptOf)),
  );
  app.post(
    '/till/:accountId',
    { schema: { params, body: receiptSchema.omit({ proof: true }) } },
    (request) => {
      const { accountId } = request.params;
      // As in one subscription group, a new subscription ends the last.
      const isSubscription = OFFERS[request.body.offerId].source !== 'lifetime';
      const replaced = ledger.runningFor(accountId).find((sale) => isSubscription && sale.expiresAt);
      if (replaced) replaced.expiresAt = Date.now();
      return receiptOf(ledger.sell({ ...request.body, accountId, replaces: replaced?.id }));
    },
  );
}

export async function addLocalVendorRoutes(app: Api, vendors: LocalVendors): Promise<void> {
  await app.register(formBody);
  app.get('/', (_request, reply) => reply.type('text/html').send(FRONT_PAGE));
  for (const provider of Object.values(vendors.providers)) provider.addRoutes(app);
  addTillRoutes(app, vendors);
  await app.register(async (stores: Api) => {
    stores.addHook('onRequest', async (_request, reply) =>
      vendors.ledger.isDown ? reply.status(503).send() : undefined,
    );
    addAppStoreRoutes(stores, vendors.ledger, vendors.chain);
    addPlayStoreRoutes(stores, vendors.ledger);
  });
}

import { addDays } from 'date-fns/addDays';

import { buildApi } from '../server/api';
import type { Api, Context } from '../server/context';
import { readSettings } from '../server/settings';
import { LOCAL_CREDENTIALS } from './vendors/credentials';
import { addLocalVendorRoutes, type LocalVendors } from './vendors/local-vendors';

const LIFETIME_OFFER_DAYS = 30;

export interface LocalApiOptions {
  /** The address that devices reach it by. */
  url: string;
  vendors: LocalVendors;
  /** The API's settings, by their names in the environment. `DATABASE_URL` is needed. */
  settings: Record<string, string | undefined>;
}

/** The API's dev entry: the real server, handed the local vendors' credentials and addresses. */
export async function startLocalApi({
  url,
  vendors,
  settings: given,
}: LocalApiOptions): Promise<{ app: Api; context: Context }> {
  const { hostname, port } = new URL(url);
  const settings = readSettings({
    ...LOCAL_CREDENTIALS,
    PUBLIC_URL: url,
    PORT: port,
    LIFETIME_OFFER_ENDS: addDays(Date.now(), LIFETIME_OFFER_DAYS).toISOString(),
    ...given,
  });
  // Expo picks its own port, for the web page and for Expo Go's exp:// address.
  const isAppUrl = (app: URL): boolean =>
    settings.isAppUrl(app) || ['localhost', '127.0.0.1', hostname].includes(app.hostname);

  const api = await buildApi({ ...settings, isAppUrl }, vendors.addresses);
  await api.app.register((scope: Api) => addLocalVendorRoutes(scope, vendors), { prefix: '/local' });
  await api.app.listen({ host: settings.host, port: settings.port });
  return api;
}

import type { User } from '@contract/api/account.schema';
import type { SignedIn, SignIn } from '@contract/api/auth.schema';
import type { Vendor } from '@contract/api/vendors';
import type { Tier } from '@contract/tiers';

import type { LocalVendors } from './vendors/local-vendors';

/** Accounts and tiers that come through the API's real checks, with no browser. */
export interface TestAccounts {
  /** The body for `POST /auth/session`. */
  identify(account: string, provider?: Vendor): Promise<SignIn>;
  /** A new session. With no `account` it is a new user's; with no `tier`, the tier stays as it is. */
  signIn(options?: { account?: string; tier?: Tier; provider?: Vendor }): Promise<SignedIn>;
  /** Refunds what the account has bought, then buys this tier. */
  setTier(signedIn: SignedIn, tier: Tier): Promise<User>;
}

export function testAccounts(apiUrl: string, { providers, ledger, receiptOf }: LocalVendors): TestAccounts {
  async function call<R>(path: string, token: string, body?: object, expected: number = 200): Promise<R> {
    const response = await fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.status !== expected)
      throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  const identify: TestAccounts['identify'] = (account, provider = 'google') =>
    providers[provider].identify(account);

  const setTier: TestAccounts['setTier'] = async ({ token, user }, tier) => {
    // Earlier refunds are presented again, in case the database has been put back to before them.
    for (const sale of ledger.sales.filter(({ accountId }) => accountId === user.id)) {
      sale.refundedAt ??= Date.now();
      await call('/receipts', token, await receiptOf(sale), 422);
    }
    if (tier === 'free') return call('/account', token);
    const sale = ledger.sell({ store: 'google', offerId: `sprueborn.${tier}.yearly`, accountId: user.id });
    return call('/receipts', token, await receiptOf(sale));
  };

  const signIn: TestAccounts['signIn'] = async ({ account = crypto.randomUUID(), tier, provider } = {}) => {
    const signedIn = await call<SignedIn>('/auth/session', '', await identify(account, provider));
    return tier && tier !== signedIn.user.tier
      ? { ...signedIn, user: await setTier(signedIn, tier) }
      : signedIn;
  };

  return { identify, signIn, setTier };
}

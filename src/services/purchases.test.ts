import { expect, it } from 'vitest';

import { isOnSale } from '@/lib/plans/offers';

import { testBackend } from '../../test/support/backend';
import { createApi } from './api/client';
import { buyOffer, deliverEntitlement, restorePurchases } from './purchases';

const HERO = 'sprueborn.hero.monthly';

const { url, signIn, call, vendors } = await testBackend({ settings: { LOG_LEVEL: 'silent' } });
const receiptFor = ({ user }, order = {}) =>
  vendors.receiptOf(vendors.ledger.sell({ store: 'apple', offerId: HERO, accountId: user.id, ...order }));

it.each(['cancelled', 'refused', 'pending'])(
  'a purchase that is %s leaves the tier alone',
  async (status) => {
    const who = await signIn();
    const billing = { purchase: async () => ({ status }) };
    expect(await buyOffer(createApi({ url, ...who }), billing, HERO)).toEqual({ status });
    expect((await call(who, 'GET /account')).body.tier).toBe('free');
  },
);

it('a purchase that could not be confirmed is delivered later, once', async () => {
  const who = await signIn();
  const [api, receipt] = [createApi({ url, ...who }), await receiptFor(who)];
  const billing = {
    purchase: async () => ({ status: 'purchased', receipt }),
    entitlement: async () => receipt,
  };

  vendors.ledger.isDown = true;
  const result = await buyOffer(api, billing, HERO).finally(() => (vendors.ledger.isDown = false));
  expect(result).toEqual({ status: 'unconfirmed' });

  const user = await deliverEntitlement(api, billing, who.user);
  expect(user.tier).toBe('hero');
  expect(await deliverEntitlement(api, billing, user)).toBeNull();
});

it("restoring passes over ended purchases, and says when the only one is another account's", async () => {
  const [who, other] = await Promise.all([signIn(), signIn()]);
  const [ended, taken, own] = await Promise.all([
    receiptFor(who, { refundedAt: 1 }),
    receiptFor(other),
    receiptFor(who),
  ]);
  const restore = (...receipts) =>
    restorePurchases(createApi({ url, ...who }), { restore: async () => receipts });

  expect(await restore(ended)).toBeNull();
  await expect(restore(ended, taken)).rejects.toThrow('another Sprueborn account');
  expect((await restore(taken, own, ended)).tier).toBe('hero');
});

it('sells only through a store that the server checks, and the lifetime plan only until its end', () => {
  const server = { providers: [], stores: ['apple'], lifetimeOfferEndsAt: new Date(1000).toISOString() };
  const lifetime = { id: 'sprueborn.hero.lifetime', store: 'apple' };
  expect([999, 1000].map((now) => isOnSale(lifetime, server, now))).toEqual([true, false]);
  expect(isOnSale(lifetime, { ...server, lifetimeOfferEndsAt: null }, 0)).toBe(false);
  expect(['apple', 'google'].map((store) => isOnSale({ id: HERO, store }, server, 5000))).toEqual([
    true,
    false,
  ]);
});

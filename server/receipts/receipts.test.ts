import { millisecondsInDay as DAY } from 'date-fns/constants';
import { afterEach, describe, expect, it } from 'vitest';

import { transactionOf } from '../../dev/vendors/app-store';
import { createSigningChain } from '../../dev/vendors/certificates';
import { testBackend } from '../../test/support/backend';
import { readSignedByApple } from './apple-signature';

const { call, signIn, query, vendors } = await testBackend({ settings: { LOG_LEVEL: 'silent' } });
const { ledger, chain, receiptOf } = vendors;

const MONTHLY = 'sprueborn.premium.monthly';
const LIFETIME = 'sprueborn.hero.lifetime';

const redeem = async (who, receipt) => (await call(who, 'POST /receipts', receipt)).body;

async function buy(order, buyer?) {
  const who = buyer ?? (await signIn());
  const sale = ledger.sell({ offerId: MONTHLY, accountId: who.user.id, ...order });
  const receipt = await receiptOf(sale);
  return { who, sale, receipt, answer: await redeem(who, receipt) };
}

/** The user, at their first request after the next check falls due. */
async function afterNextCheck(who) {
  await query(
    "update users set tier_check_at = now() - interval '1 second' where id = $1 and tier_check_at is not null",
    [who.user.id],
  );
  return (await call(who, 'GET /account')).body;
}

afterEach(() => {
  ledger.isDown = false;
});

describe.each(['apple', 'google'])('a purchase from %s', (store) => {
  it('follows renewal, a grace period, a lapse and a late payment', async () => {
    const { who, sale, answer } = await buy({ store });
    expect(answer).toMatchObject({ tier: 'premium', tierSource: 'monthly' });

    sale.expiresAt += 30 * DAY;
    expect((await afterNextCheck(who)).tierExpiresAt).toBe(new Date(sale.expiresAt).toISOString());
    Object.assign(sale, { expiresAt: Date.now() - 5 * DAY, graceEndsAt: Date.now() + DAY });
    expect((await afterNextCheck(who)).tier).toBe('premium');
    sale.graceEndsAt = undefined;
    expect(await afterNextCheck(who)).toMatchObject({ tier: 'free', tierSource: null, tierExpiresAt: null });
    sale.expiresAt = Date.now() + DAY;
    expect((await afterNextCheck(who)).tier).toBe('premium');
  });

  it('falls back to the next best after a refund, which the old receipt cannot undo', async () => {
    const { who, sale, receipt } = await buy({ store, offerId: LIFETIME });
    expect((await buy({ store }, who)).answer).toMatchObject({
      tier: 'hero',
      tierSource: 'lifetime',
      tierExpiresAt: null,
    });
    sale.refundedAt = Date.now();
    expect((await afterNextCheck(who)).tier).toBe('premium');
    expect((await redeem(who, receipt)).code).toBe('receipt-refused');
  });

  it('belongs to one account, until that is deleted', async () => {
    const { who, receipt } = await buy({ store, accountId: undefined });
    const named = await receiptOf(ledger.sell({ store, offerId: LIFETIME, accountId: who.user.id }));
    const other = await signIn();
    expect((await redeem(other, receipt)).code).toBe('receipt-taken');
    expect((await redeem(other, named)).code).toBe('receipt-taken');
    expect((await redeem(who, receipt)).tier).toBe('premium');
    expect((await afterNextCheck(other)).tier).toBe('free');

    await call(who, 'DELETE /account');
    expect((await redeem(other, named)).tier).toBe('hero');
  });

  it('earns what the store sold, whatever the app says', async () => {
    const { who, receipt } = await buy({ store });
    await redeem(who, { ...receipt, offerId: 'sprueborn.hero.yearly' });
    await redeem(who, { ...receipt, offerId: LIFETIME });
    expect((await afterNextCheck(who)).tier).toBe('premium');
  });

  it('is refused when unknown, a test, or a lifetime plan bought after the offer', async () => {
    expect((await redeem(await signIn(), { store, offerId: MONTHLY, proof: 'made.up.proof' })).code).toBe(
      'receipt-refused',
    );
    expect((await buy({ store, isTest: true })).answer.message).toMatch('test purchases');
    expect((await buy({ store, offerId: LIFETIME, boughtAt: Date.now() + 31 * DAY })).answer.message).toMatch(
      'had ended',
    );
  });

  it('outlasts its expiry by three days while the store is down, and no more', async () => {
    const { who, receipt } = await buy({ store });
    const expired = (days) =>
      query('update purchases set expires_at = $2 where user_id = $1', [
        who.user.id,
        new Date(Date.now() - days * DAY),
      ]);
    ledger.isDown = true;
    expect((await redeem(who, receipt)).code).toBe('unavailable');
    await expired(2);
    expect((await afterNextCheck(who)).tier).toBe('premium');
    await expired(4);
    expect((await afterNextCheck(who)).tier).toBe('free');
    ledger.isDown = false;
    expect((await afterNextCheck(who)).tier).toBe('premium');
  });
});

describe("Apple's signature", () => {
  it('is refused from another root, a borrowed chain, another app or outside the dates of its certificates', async () => {
    const who = await signIn();
    const transaction = transactionOf(ledger.sell({ store: 'apple', offerId: MONTHLY }));
    const other = await createSigningChain();
    const proofs = await Promise.all([
      other.sign(transaction),
      other.sign(transaction, chain.x5c),
      other.sign(transaction, [other.x5c[0], chain.x5c[1], chain.x5c[2]]),
      other.sign(transaction, [other.x5c[0], other.x5c[1], chain.x5c[2]]),
      chain.sign(transaction, chain.x5c.slice(0, 2)),
      chain.sign({ ...transaction, bundleId: 'another.app' }),
      chain.sign({ ...transaction, signedDate: Date.now() + 400 * DAY }),
    ]);
    const present = (proof) => redeem(who, { store: 'apple', offerId: MONTHLY, proof });
    for (const proof of proofs) expect((await present(proof)).code).toBe('receipt-refused');
    expect((await present(await chain.sign(transaction))).tier).toBe('premium');
  });

  it("is refused from a leaf under the right root that is not the App Store's", async () => {
    const unmarked = await createSigningChain('1.2.3.4');
    await expect(readSignedByApple(await unmarked.sign({}), unmarked.rootFingerprint)).rejects.toThrow(
      'certificates',
    );
  });
});

describe('Google Play', () => {
  it.each([MONTHLY, LIFETIME])(
    'hears that %s was delivered, but not when it was refused',
    async (offerId) => {
      const { who, sale } = await buy({ store: 'google', offerId });
      expect(sale.acknowledged).toBe(true);
      expect(
        (await buy({ store: 'google', offerId, accountId: who.user.id })).sale.acknowledged,
      ).toBeUndefined();
    },
  );

  it('ends a purchase that another replaced', async () => {
    const { who, sale, receipt } = await buy({ store: 'google', offerId: 'sprueborn.hero.yearly' });
    expect((await buy({ store: 'google', replaces: sale.id }, who)).answer.tier).toBe('premium');
    expect((await redeem(who, receipt)).code).toBe('receipt-refused');
  });
});

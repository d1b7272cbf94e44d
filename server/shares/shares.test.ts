import { expect, it } from 'vitest';

import { deleted, edited, newRecord, testBackend } from '../../test/support/backend';
import { socialSteps } from '../../test/support/social';

const backend = await testBackend();
const { call, signIn } = backend;
const { must, store, friendOf } = socialSteps(backend);

const army = newRecord('army', 'army', { name: 'Vanguard' });
const opens = async (who, { shareCode }) =>
  (await call(who, `GET /shares/${shareCode.toLowerCase()}`)).status === 200;

it('keeps one code until it is revoked, and makes it public only on Premium', async () => {
  const owner = await signIn();
  const friend = await friendOf(owner);
  await store(owner, army);
  const share = await must(owner, 'PUT /armies/army/share', {});
  expect((await call(owner, 'PUT /armies/army/share', { public: true })).body.refusal).toEqual({
    feature: 'publicArmies',
  });

  await backend.setTier(owner, 'premium');
  expect(await must(owner, 'PUT /armies/army/share', { public: true })).toEqual({ ...share, public: true });
  expect(await opens(null, share)).toBe(true);

  await must(owner, 'DELETE /armies/army/share');
  const next = await must(owner, 'PUT /armies/army/share', {});
  expect([await opens(friend, share), await opens(friend, next), await opens(null, next)]).toEqual([
    false,
    true,
    false,
  ]);
});

it('grants nothing by a push: not through fields, nor by bringing a shared army back', async () => {
  const owner = await signIn({ tier: 'premium' });
  await store(owner, { ...army, cells: { ...army.cells, shareCode: [1, 'ACDEFHJKMN'], public: [1, true] } });
  expect(await opens(null, { shareCode: 'ACDEFHJKMN' })).toBe(false);

  const share = await must(owner, 'PUT /armies/army/share', { public: true });
  const binned = deleted(army);
  await store(owner, binned);
  await store(owner, edited(binned, { name: 'Back again' }));
  expect(await opens(null, share)).toBe(false);
  expect((await must(owner, 'POST /export', { types: ['army'] })).armies).toMatchObject([
    { shareCode: null, public: false },
  ]);
});

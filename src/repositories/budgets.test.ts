import { expect, it } from 'vitest';

import { TierError } from '@contract/tiers';

import { openWorkspace } from '../../test/support/workspace';
import { setBudget } from './budgets';

it('sets a run of months, of which only those already set can be changed after a downgrade', async () => {
  const hero = await openWorkspace({ tier: 'hero' });
  const free = { ...hero, tier: 'free' } as const;
  const plan = { month: '2027-01', months: 1, amount: 20, currency: 'GBP' } as const;
  await setBudget(hero, { ...plan, month: '2026-11', months: 3, amount: 50 });
  await setBudget(free, plan);
  await expect(setBudget(free, { ...plan, months: 2, amount: 5 })).rejects.toThrow(TierError);
  expect(hero.store.records.all('budgetGoal').map(({ id, limit }) => `${id} ${limit}`)).toEqual([
    '2026-11 50',
    '2026-12 50',
    '2027-01 20',
  ]);
});

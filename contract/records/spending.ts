import type { RecordEntry } from './entry';
import type { BudgetGoalFields, SpendEntryFields } from './spending.schema';

export const spendEntry: RecordEntry<SpendEntryFields> = {
  plural: 'spendEntries',
  label: 'Spending',
  defaults: {
    date: '',
    amount: 0,
    currency: 'USD',
    title: '',
    source: null,
    unitId: null,
    boxId: null,
    factionShares: [],
  },
  groups: { price: ['amount', 'currency'] },
  usage: () => ({ limit: 'spendEntries', amount: 1 }),
  needs: (after, before) => (after.source && !before?.source ? 'purchaseSources' : null),
};

export const budgetGoal: RecordEntry<BudgetGoalFields> = {
  plural: 'budgetGoals',
  label: 'Budget goals',
  defaults: { month: '', limit: 0, currency: 'USD' },
  groups: { budget: ['limit', 'currency'] },
  needs: (_after, before) => (before ? null : 'budgetGoals'),
};

import { shiftMonth } from '@/lib/dates/months';
import type { BudgetPlan } from '@/lib/spending/forms';

import { commit, type Committed, type Workspace } from './commit';

/** Gives one limit to so many months in a row, in place of any that they had. */
export function setBudget(workspace: Workspace, plan: BudgetPlan): Promise<Committed> {
  return commit(workspace, (draft) => {
    for (let ahead = 0; ahead < plan.months; ahead++) {
      const month = shiftMonth(plan.month, ahead);
      draft.put('budgetGoal', month, { month, limit: plan.amount, currency: plan.currency });
    }
  });
}

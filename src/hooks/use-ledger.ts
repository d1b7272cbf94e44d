import type { Currency } from '@contract/vocabulary';

import { type Budget, budgetsOf } from '@/lib/spending/budget';
import { type LedgerLine, ledgerOf } from '@/lib/spending/ledger';

import { useRecords, useSettings } from './use-records';

export interface Ledger {
  currency: Currency;
  lines: LedgerLine[];
  budgets: Map<string, Budget>;
}

/** The spending log and each month's budget, in the user's currency. */
export function useLedger(): Ledger {
  const { currency } = useSettings();
  const entries = useRecords('spendEntry');
  const goals = useRecords('budgetGoal');
  const lines = ledgerOf(entries, currency);
  return { currency, lines, budgets: budgetsOf(goals, lines, currency) };
}

import type { ReactNode } from 'react';

import type { Fields } from '@contract/records/table';

import FormAmount from '@/components/ui/form/form-amount';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import DeleteButton from '@/components/ui/records/delete-button';
import { useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { monthOf } from '@/lib/dates/days';
import { monthLabel } from '@/lib/dates/labels';
import { monthsUpTo, shiftMonth } from '@/lib/dates/months';
import { amountText } from '@/lib/money/format-money';
import { budgetFormSchema } from '@/lib/spending/forms';
import { counted } from '@/lib/text/counted';
import { setBudget } from '@/repositories/budgets';

const MONTHS_OFFERED = 13;
const SPANS = [1, 3, 6, 12].map((value) => ({ value, label: counted(value, 'month') }));

export default function BudgetDialog({
  goal,
  onClose,
}: {
  goal?: Fields<'budgetGoal'>;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const settings = useSettings();
  const thisMonth = monthOf(useToday());
  const currency = goal?.currency ?? settings.currency;
  const form = useZodForm(budgetFormSchema, {
    month: goal?.month ?? thisMonth,
    months: 1,
    amount: amountText(goal?.limit ?? null, currency),
    currency,
  });
  const { control } = form;
  const months = monthsUpTo(shiftMonth(thisMonth, MONTHS_OFFERED - 1), MONTHS_OFFERED);
  return (
    <FormDialog
      title={goal ? `Budget for ${monthLabel(goal.month)}` : 'New budget'}
      form={form}
      onSubmit={(plan) =>
        save((workspace) => setBudget(workspace, plan), {
          done: `Budget set for ${counted(plan.months, 'month')}`,
          undo: true,
        })
      }
      onClose={onClose}
      secondary={goal && <DeleteButton type="budgetGoal" id={goal.month} noun="budget" onDeleted={onClose} />}
      testID="dialog-budget"
    >
      <FormAmount
        control={control}
        name="amount"
        currencyName="currency"
        label="Monthly limit"
        autoFocus={!goal}
      />
      {!goal && (
        <FormChoice
          control={control}
          name="month"
          label="From"
          options={months.map((value) => ({ value, label: monthLabel(value) }))}
        />
      )}
      <FormChoice
        chips
        control={control}
        name="months"
        label="For"
        options={SPANS}
        hint="It replaces any budget that those months have."
        testID="chips-months"
      />
    </FormDialog>
  );
}

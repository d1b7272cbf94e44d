import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import LockedFeature from '@/components/ui/locked-feature';
import ProgressBar from '@/components/ui/progress-bar';
import { cardsBy } from '@/components/ui/records/cards-by';
import NoRecords from '@/components/ui/records/no-records';
import RecordList, { type ListedRow } from '@/components/ui/records/record-list';
import Row from '@/components/ui/row';
import StatTile from '@/components/ui/stat-tile';
import Text from '@/components/ui/text';
import { useEditor } from '@/hooks/use-editor';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useFeature } from '@/hooks/use-workspace';
import { monthOf } from '@/lib/dates/days';
import { monthLabel } from '@/lib/dates/labels';
import { countMonths } from '@/lib/dates/months';
import { sortBy } from '@/lib/lists/sort-by';
import { formatMinor, formatMinorRounded } from '@/lib/money/format-money';
import { type Budget, daysLeftInMonth, describeLeft, describeSpent } from '@/lib/spending/budget';

import BudgetDialog from './budget-dialog';
import BudgetGauge, { gaugeOf } from './budget-gauge';

const CARDS = {
  coming: { title: 'Now and ahead', icon: 'calendar' },
  past: { title: 'Past months', icon: 'restore' },
} as const;

function BudgetHero({ budget, today }: { budget: Budget; today: string }): ReactNode {
  const { id, spent, limit, currency } = budget;
  return (
    <HeroCard
      title={describeLeft(budget)}
      subtitle={monthLabel(id)}
      leading={<BudgetGauge budget={budget} />}
      testID="hero-budget"
    >
      <Cluster stretch>
        <StatTile label="Spent" value={formatMinor(spent, currency)} />
        <StatTile label="Limit" value={formatMinorRounded(limit, currency)} />
        <StatTile label="Days left" value={daysLeftInMonth(today)} />
      </Cluster>
    </HeroCard>
  );
}

function BudgetRow({ budget, ...row }: ListedRow & { budget: Budget }): ReactNode {
  const gauge = gaugeOf(budget);
  return (
    <Row
      title={monthLabel(budget.id)}
      footer={
        <>
          <ProgressBar label="Budget spent" {...gauge} />
          <Cluster justify="between">
            <Text variant="caption" tone="muted">
              {describeSpent(budget)}
            </Text>
            <Text variant="label" tone={gauge.tone}>
              {describeLeft(budget)}
            </Text>
          </Cluster>
        </>
      }
      {...row}
    />
  );
}

/** Goals that were set before a downgrade stay listed, and can be changed or deleted. */
export default function BudgetTab(): ReactNode {
  const { budgets } = useLedger();
  const today = useToday();
  const unlocked = useFeature('budgetGoals');
  const editor = useEditor<Budget>();
  const thisMonth = monthOf(today);
  const current = budgets.get(thisMonth);
  const add = { label: 'Set a budget', onPress: (): void => editor.open() };
  const nearestFirst = sortBy(budgets.values(), ({ id }) => Math.abs(countMonths(thisMonth, id) - 1));

  return (
    <>
      <RecordList
        type="budgetGoal"
        noun="budget"
        main={unlocked ? { ...add, testID: 'button-add-budget' } : undefined}
        groups={cardsBy(nearestFirst, ({ id }) => (id < thisMonth ? 'past' : 'coming'), CARDS)}
        header={
          <LockedFeature feature="budgetGoals" compact={budgets.size > 0}>
            {current ? (
              <BudgetHero budget={current} today={today} />
            ) : (
              <NoRecords
                icon="spending"
                title={`No budget for ${monthLabel(thisMonth)}`}
                message="Set a monthly limit, and see what is left of it before you reach the till."
              >
                <Button icon="plus" {...add} />
              </NoRecords>
            )}
          </LockedFeature>
        }
        onOpen={editor.open}
        renderRow={(budget, row) => <BudgetRow budget={budget} {...row} />}
      />
      {editor.isOpen && <BudgetDialog goal={editor.record?.goal} onClose={editor.close} />}
    </>
  );
}

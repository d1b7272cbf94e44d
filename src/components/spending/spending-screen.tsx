import type { ReactNode } from 'react';

import LockedFeature from '@/components/ui/locked-feature';
import TabbedScreen from '@/components/ui/records/tabbed-screen';
import ScrollPage from '@/components/ui/scroll-page';

import BudgetTab from './budget-tab';
import LogTab from './log-tab';
import SpendingCharts from './spending-charts';

const TABS = [
  { value: 'log', label: 'Log' },
  { value: 'charts', label: 'Charts' },
  { value: 'budget', label: 'Budget' },
] as const;

const PAGES: Record<(typeof TABS)[number]['value'], () => ReactNode> = {
  log: () => <LogTab />,
  charts: () => (
    <ScrollPage testID="page-charts">
      <LockedFeature feature="spendingCharts">
        <SpendingCharts />
      </LockedFeature>
    </ScrollPage>
  ),
  budget: () => <BudgetTab />,
};

export default function SpendingScreen(): ReactNode {
  return (
    <TabbedScreen
      title="Spending"
      back="/more"
      tabs={TABS}
      renderPage={(tab) => PAGES[tab]()}
      testID="screen-spending"
    />
  );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type GameSystem, SYSTEMS } from '@contract/vocabulary';

import Button from '@/components/ui/button';
import ChoiceChips from '@/components/ui/choice-chips';
import LockedFeature from '@/components/ui/locked-feature';
import Notice from '@/components/ui/notice';
import { optionsOf } from '@/components/ui/option';
import PageTabs from '@/components/ui/page-tabs';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import ScrollPage from '@/components/ui/scroll-page';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRecords, useSettings } from '@/hooks/use-records';
import { countCopies } from '@/lib/collection/tally';
import { type Scope, scopeOf } from '@/lib/stats/scope';
import { counted } from '@/lib/text/counted';

import FactionsPage from './factions-page';
import OverviewPage from './overview-page';
import PacePage from './pace-page';
import RecapPage from './recap-page';

const TABS = [
  { value: 'status', label: 'Status' },
  { value: 'pace', label: 'Pace' },
  { value: 'factions', label: 'Factions' },
  { value: 'recap', label: 'Recap' },
] as const;
const HERO_PAGES = {
  pace: {
    Page: PacePage,
    label: 'Your pace',
    does: 'See when your backlog will be gone, with the models and hours of each month.',
  },
  factions: {
    Page: FactionsPage,
    label: 'Faction breakdowns',
    does: 'Compare your progress by faction, by role and by effort.',
  },
  recap: {
    Page: RecapPage,
    label: 'Monthly recap',
    does: 'Turn a month’s painting into a card to share with your club.',
  },
};
const SYSTEM_OPTIONS = optionsOf(['all', ...SYSTEMS], { all: 'All', ...SYSTEM_LABELS });

function Figures({ tab, scope }: { tab: (typeof TABS)[number]['value']; scope: Scope }): ReactNode {
  if (tab === 'status') return <OverviewPage scope={scope} />;
  const { Page, ...part } = HERO_PAGES[tab];
  return (
    <LockedFeature feature="advancedStats" part={part}>
      <Page scope={scope} />
    </LockedFeature>
  );
}

export default function StatsScreen(): ReactNode {
  const [open, setOpen] = useOpenTab(TABS);
  const [chosen, choose] = useState<GameSystem | 'all'>('all');
  const units = useRecords('ownedUnit');
  const { includeLegacyInStats } = useSettings();
  const holdsBoth = SYSTEMS.every((system) => units.some((unit) => unit.system === system));
  const scope = scopeOf(units, includeLegacyInStats, holdsBoth && chosen !== 'all' ? chosen : undefined);
  const leftOut = includeLegacyInStats ? 0 : countCopies(units.filter(({ legacy }) => legacy));

  return (
    <Screen title="Stats" scroll={units.length === 0} testID="screen-stats">
      {units.length === 0 ? (
        <NoRecords
          icon="stats"
          title="Nothing to count yet"
          message="Add your first unit, and follow its way from sprue to finished here."
          testID="empty-stats"
        >
          <Button icon="plus" label="Add units" onPress={() => router.push('/add')} />
        </NoRecords>
      ) : (
        <PageTabs
          label="Stats"
          tabs={TABS}
          value={open}
          onChange={setOpen}
          renderPage={(tab) => (
            <ScrollPage testID={`page-${tab}`}>
              {holdsBoth && (
                <ChoiceChips
                  hideLabel
                  label="Game system"
                  options={SYSTEM_OPTIONS}
                  value={chosen}
                  onChange={choose}
                  testID="chips-system"
                />
              )}
              <Figures tab={tab} scope={scope} />
              {leftOut > 0 && (
                <Notice
                  message={`These figures leave out ${counted(leftOut, 'legacy unit')}.`}
                  action={{ label: 'Settings', onPress: () => router.navigate('/settings') }}
                  testID="notice-legacy"
                />
              )}
            </ScrollPage>
          )}
        />
      )}
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';

import SegmentedSwitch from '@/components/ui/segmented-switch';
import SplitView from '@/components/ui/split-view';
import { useLayout } from '@/hooks/use-layout';

import AchievementList from './achievement-list';
import ChallengeList from './challenge-list';

const VIEWS = [
  { value: 'challenges', label: 'Seasonal' },
  { value: 'achievements', label: 'Achievements' },
] as const;

export default function ChallengesTab(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('challenges');
  const { wide } = useLayout();
  if (wide) return <SplitView list={<ChallengeList />} detail={<AchievementList />} hint="Achievements" />;

  const header = (
    <SegmentedSwitch
      label="Show"
      options={VIEWS}
      value={view}
      onChange={setView}
      testID="switch-challenges"
    />
  );
  return view === 'challenges' ? <ChallengeList header={header} /> : <AchievementList header={header} />;
}

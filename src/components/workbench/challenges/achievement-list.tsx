import type { ReactNode } from 'react';

import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import FigureRow from '@/components/ui/figure-row';
import IconTile from '@/components/ui/icon-tile';
import Pill from '@/components/ui/pill';
import { cardsBy } from '@/components/ui/records/cards-by';
import FirstSyncNotice from '@/components/ui/records/first-sync-notice';
import { useMinutesByDay } from '@/hooks/use-minutes-by-day';
import { useRecords } from '@/hooks/use-records';
import { type AchievementStanding, achievementStandings } from '@/lib/challenges/achievements';
import { type Feats, featsOf } from '@/lib/challenges/feats';
import { sortBy } from '@/lib/lists/sort-by';
import { formatCount } from '@/lib/text/counted';
import type { GlyphName } from '@/theme/glyphs';

import ProgressLine from './progress-line';

const CARDS = {
  ahead: { title: 'Achievements ahead', icon: 'star-outline' },
  earned: { title: 'Earned', icon: 'trophy-outline' },
} as const;

const ICONS: Record<keyof Feats, GlyphName> = {
  modelsBuilt: 'sprue',
  modelsFinished: 'workbench',
  unitsCompleted: 'armies',
  bestDay: 'role-infantry',
  leadersFinished: 'role-epic-hero',
  giantsFinished: 'role-monster',
  masterworks: 'plans',
  factionsPainted: 'role-battleline',
  systemsPainted: 'role-terrain',
  kitbashed: 'role-hero',
  magnetized: 'magnet',
  sessions: 'timer-outline',
  hours: 'timer-outline',
  streak: 'role-manifestation',
  repairsFixed: 'wrench-outline',
  paintsOwned: 'water-outline',
  challengesWon: 'trophy-outline',
};

function AchievementRow({
  standing,
  position,
}: {
  standing: AchievementStanding;
  position?: CardPosition;
}): ReactNode {
  const { title, goal, feat, target, progress, earned } = standing;
  return (
    <FigureRow
      position={position}
      leading={<IconTile icon={ICONS[feat]} tone={earned ? 'success' : 'muted'} />}
      title={title}
      facts={goal}
      end={earned && <Pill label="Earned" icon="check" tone="success" />}
      footer={
        !earned && (
          <ProgressLine
            label={title}
            value={progress}
            max={target}
            reached={`${formatCount(progress)} of ${formatCount(target)}`}
            rest={`${formatCount(target - progress)} to go`}
          />
        )
      }
      testID={`row-achievement-${feat}-${target}`}
    />
  );
}

export default function AchievementList({ header }: { header?: ReactNode }): ReactNode {
  const feats = featsOf({
    units: useRecords('ownedUnit'),
    sessions: useRecords('session'),
    minutesByDay: useMinutesByDay(),
    repairs: useRecords('repairItem'),
    paints: useRecords('paint'),
    challenges: useRecords('challenge'),
  });
  const easiestFirst = sortBy(achievementStandings(feats), ({ target }) => target);
  const nearestFirst = sortBy(easiestFirst, ({ progress, target }) => -progress / target);
  return (
    <CardList
      groups={cardsBy(nearestFirst, ({ earned }) => (earned ? 'earned' : 'ahead'), CARDS)}
      keyOf={({ title }) => title}
      renderRow={(standing, position) => <AchievementRow standing={standing} position={position} />}
      header={
        <>
          {header}
          <FirstSyncNotice />
        </>
      }
    />
  );
}

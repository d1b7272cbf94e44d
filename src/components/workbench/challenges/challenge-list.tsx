import type { ReactNode } from 'react';

import CardList from '@/components/ui/card-list';
import LockedFeature from '@/components/ui/locked-feature';
import { cardsBy } from '@/components/ui/records/cards-by';
import FirstSyncNotice from '@/components/ui/records/first-sync-notice';
import Text from '@/components/ui/text';
import { useMinutesByDay } from '@/hooks/use-minutes-by-day';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { challengeBoard } from '@/lib/challenges/board';

import ChallengeRow from './challenge-row';

const CARDS = {
  joined: { title: 'Under way', icon: 'trophy-outline' },
  open: { title: 'Open now', icon: 'star-outline' },
  past: { title: 'Past', icon: 'restore' },
  coming: { title: 'Coming up', icon: 'calendar' },
} as const;

export default function ChallengeList({ header }: { header?: ReactNode }): ReactNode {
  const today = useToday();
  const activity = { units: useRecords('ownedUnit'), minutesByDay: useMinutesByDay() };
  const board = challengeBoard(useRecords('challenge'), activity, today);
  return (
    <CardList
      groups={cardsBy(board, ({ place }) => place, CARDS)}
      keyOf={({ run }) => run.id}
      renderRow={(entry, position) => <ChallengeRow entry={entry} today={today} position={position} />}
      header={
        <>
          {header}
          <FirstSyncNotice />
        </>
      }
      footer={
        <>
          <Text variant="caption" tone="muted" centred>
            Progress comes from the models that you finish and the sessions that you log between a challenge’s
            first and last day.
          </Text>
          <LockedFeature feature="challengeLibrary" compact />
        </>
      }
    />
  );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Leaderboard } from '@contract/api/feed.schema';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import ChoiceChips from '@/components/ui/choice-chips';
import EmptyPanel from '@/components/ui/empty-panel';
import LockedFeature from '@/components/ui/locked-feature';
import Monogram from '@/components/ui/monogram';
import Pill from '@/components/ui/pill';
import ProgressBar from '@/components/ui/progress-bar';
import Row from '@/components/ui/row';
import ScrollPage from '@/components/ui/scroll-page';
import Text from '@/components/ui/text';
import { workbenchLink } from '@/components/workbench/links';
import { useUser } from '@/hooks/use-session';
import { useLeaderboard } from '@/hooks/use-social';
import { useToday } from '@/hooks/use-today';
import { useFeature } from '@/hooks/use-workspace';
import type { Measure } from '@/lib/challenges/library';
import { describeAmount } from '@/lib/challenges/progress';
import { runsOn } from '@/lib/challenges/runs';
import { monthOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { SPACE } from '@/theme/tokens';

import Unfetched from '../unfetched';
import MonthStepper from './month-stepper';

const WHOLE_MONTH = { value: 'month', label: 'Models finished' };

function LeaderRow({
  leader: { id, displayName, rank, score },
  measure,
  most,
  hasWon,
  position,
}: {
  leader: Leaderboard[number];
  measure: Measure;
  /** The score that fills the bar. */
  most: number;
  hasWon: boolean;
  position?: CardPosition;
}): ReactNode {
  const isOwn = useUser()?.id === id;
  const amount = describeAmount(measure, score);
  return (
    <Row
      title={displayName}
      badge={
        <>
          {isOwn && <Pill label="You" tone="accent" />}
          {hasWon && <Pill label="Won" icon="trophy-outline" tone="success" />}
          <Text variant="label" style={styles.amount}>
            {amount}
          </Text>
        </>
      }
      leading={
        <>
          <Text
            variant="title"
            tone={rank === 1 && score > 0 ? 'accent' : 'muted'}
            centred
            style={styles.rank}
          >
            {score > 0 ? rank : '–'}
          </Text>
          <Monogram name={displayName} />
        </>
      }
      footer={
        <ProgressBar
          label={`${displayName}: ${amount}`}
          value={score}
          max={most}
          tone={hasWon ? 'success' : 'accent'}
        />
      }
      position={position}
      testID={`row-leader-${id}`}
    />
  );
}

function Boards(): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [chosenId, setChosenId] = useState<string>();
  const runs = runsOn(`${month}-01`);
  const run = runs.find(({ id }) => id === chosenId);
  const board = useLeaderboard(month, run?.id);
  const leaders = board.data ?? [];
  const {
    measure = 'models',
    target,
    goal = 'Every model finished in the month counts',
  } = run?.challenge ?? {};

  return (
    <CardList
      items={leaders}
      keyOf={({ id }) => id}
      renderRow={(leader, position) => (
        <LeaderRow
          leader={leader}
          measure={measure}
          most={Math.max(leaders[0].score, target ?? 1)}
          hasWon={leader.score >= (target ?? Infinity)}
          position={position}
        />
      )}
      header={
        <Card>
          <MonthStepper month={month} onChange={setMonth} />
          <ChoiceChips
            label="Leaderboard"
            hideLabel
            options={[
              WHOLE_MONTH,
              ...runs.map(({ id, challenge }) => ({ value: id, label: challenge.title })),
            ]}
            value={run?.id ?? WHOLE_MONTH.value}
            onChange={setChosenId}
            hint={run ? `${goal} by ${dayLabel(run.lastDay)}.` : `${goal}.`}
          />
        </Card>
      }
      empty={
        board.data ? (
          <EmptyPanel
            icon="trophy-outline"
            title="Nobody has joined"
            message="You and your friends are ranked in the challenges that you join."
          >
            <Button label="See challenges" onPress={() => router.dismissTo(workbenchLink('challenges'))} />
          </EmptyPanel>
        ) : (
          <Unfetched query={board} />
        )
      }
      footer={
        leaders.length === 1 && !run ? (
          <Text tone="muted" centred>
            Add a friend, and see who finishes more.
          </Text>
        ) : null
      }
      testID="list-leaders"
    />
  );
}

export default function LeadersTab(): ReactNode {
  if (useFeature('leaderboards')) return <Boards />;
  return (
    <ScrollPage>
      <LockedFeature feature="leaderboards" />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: SPACE.xl }, amount: { marginLeft: 'auto' } });

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { FeedEvent, FeedType } from '@contract/api/feed.schema';

import Card from '@/components/ui/card';
import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import Cluster from '@/components/ui/cluster';
import EmptyPanel from '@/components/ui/empty-panel';
import Icon, { type IconName } from '@/components/ui/icon';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import StatTile from '@/components/ui/stat-tile';
import { useUser } from '@/hooks/use-session';
import { useFeed } from '@/hooks/use-social';
import { useToday } from '@/hooks/use-today';
import { monthOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { groupBy } from '@/lib/lists/group-by';
import { detailOf, headlineOf } from '@/lib/social/feed-words';
import type { Tone } from '@/theme/skins';

import { friendArmyLink, friendLink } from '../links';
import MoreButton, { fetchMore } from '../more-button';
import Unfetched from '../unfetched';
import MonthStepper from './month-stepper';

const LOOKS: Record<FeedType, { icon: IconName; tone: Tone }> = {
  finish: { icon: 'check-circle-outline', tone: 'success' },
  army: { icon: 'armies', tone: 'accent' },
  challenge: { icon: 'trophy-outline', tone: 'warning' },
};

function EventRow({ event, position }: { event: FeedEvent; position?: CardPosition }): ReactNode {
  const ownId = useUser()?.id;
  const { id, type, userId, refId, displayName } = event;
  const link = type === 'army' ? friendArmyLink(userId, refId) : friendLink(userId);
  return (
    <Row
      title={headlineOf(event, ownId)}
      facts={detailOf(event)}
      leading={<Monogram name={displayName} />}
      end={<Icon name={LOOKS[type].icon} tone={LOOKS[type].tone} />}
      onPress={userId === ownId ? undefined : () => router.push(link)}
      position={position}
      testID={`row-event-${id}`}
    />
  );
}

export default function FeedTab(): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const feed = useFeed(month);
  const totals = feed.data?.pages[0].totals;
  const byDay = groupBy(feed.data?.pages.flatMap(({ events }) => events) ?? [], ({ day }) => day);

  return (
    <CardList
      groups={[...byDay].map(([day, items]) => ({
        key: day,
        title: day === today ? 'Today' : dayLabel(day),
        items,
      }))}
      keyOf={({ id }) => id}
      renderRow={(event, position) => <EventRow event={event} position={position} />}
      header={
        <Card testID="card-feed-month">
          <MonthStepper month={month} onChange={setMonth} />
          <Cluster stretch>
            <StatTile label="Models" note="finished" value={totals?.finish ?? '–'} />
            <StatTile label="Armies" note="completed" value={totals?.army ?? '–'} />
            <StatTile label="Challenges" note="won" value={totals?.challenge ?? '–'} />
          </Cluster>
        </Card>
      }
      empty={
        feed.data ? (
          <EmptyPanel
            icon="workbench"
            title="A quiet month"
            message="When you or a friend finish models, complete an army or win a challenge, it shows here."
          />
        ) : (
          <Unfetched query={feed} />
        )
      }
      footer={<MoreButton pages={feed} />}
      foldable={false}
      resetKey={month}
      onEndReached={() => fetchMore(feed)}
      testID="list-feed"
    />
  );
}

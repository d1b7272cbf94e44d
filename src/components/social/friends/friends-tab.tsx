import type { ComponentProps, ReactNode } from 'react';

import type { Circle, Friend } from '@contract/api/friends.schema';
import type { Person } from '@contract/api/shown.schema';
import { countModels } from '@contract/records/unit-progress';

import CardList from '@/components/ui/card-list';
import type { CardGroup } from '@/components/ui/card-list-cells';
import type { CardPosition } from '@/components/ui/card-styles';
import EmptyPanel from '@/components/ui/empty-panel';
import LimitMeter from '@/components/ui/limit-meter';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import StageBar from '@/components/ui/stage-bar';
import { useUser } from '@/hooks/use-session';
import { useCircle } from '@/hooks/use-social';
import { percentFinished } from '@/lib/collection/tally';
import { sortByName } from '@/lib/lists/sort-by-name';
import { counted, joinFacts } from '@/lib/text/counted';

import OpenSharedRow from '../sharing/open-shared-row';
import Unfetched from '../unfetched';
import MyCodeCard from './my-code-card';
import PersonRow from './person-row';

type Item =
  { standing: 'friends'; person: Friend } | Pick<ComponentProps<typeof PersonRow>, 'standing' | 'person'>;

function inOrder<P extends Person>(people: readonly P[]): P[] {
  return sortByName(people, ({ displayName }) => displayName);
}

function cardsOf(circle: Circle): CardGroup<Item>[] {
  const others = (standing: Exclude<keyof Circle, 'friends'>): Item[] =>
    inOrder(circle[standing]).map((person) => ({ standing, person }));
  const cards: CardGroup<Item>[] = [
    { key: 'incoming', title: 'Requests', icon: 'account-outline', items: others('incoming') },
    {
      key: 'friends',
      title: 'Friends',
      icon: 'social',
      items: inOrder(circle.friends).map((person) => ({ standing: 'friends', person })),
    },
    { key: 'outgoing', title: 'Waiting for them', icon: 'timer-outline', items: others('outgoing') },
    { key: 'blocked', title: 'Blocked', icon: 'cancel', items: others('blocked') },
  ];
  return cards.filter(({ items }) => items.length > 0);
}

function FriendRow({ friend, ...row }: Partial<ComponentProps<typeof Row>> & { friend: Friend }): ReactNode {
  const { id, displayName, stages } = friend;
  const models = countModels(stages);
  return (
    <Row
      title={displayName}
      facts={
        models > 0
          ? joinFacts(counted(models, 'model'), `${percentFinished({ models, stages })}% finished`)
          : 'No models yet'
      }
      leading={<Monogram name={displayName} />}
      footer={models > 0 && <StageBar counts={stages} />}
      chevron
      testID={`row-friend-${id}`}
      {...row}
    />
  );
}

export default function FriendsTab({
  selectedId,
  onOpen,
}: {
  selectedId?: string;
  onOpen: (id: string) => void;
}): ReactNode {
  const user = useUser();
  const circle = useCircle();

  function renderRow({ standing, person }: Item, position?: CardPosition): ReactNode {
    if (standing !== 'friends') return <PersonRow person={person} standing={standing} position={position} />;
    return (
      <FriendRow
        friend={person}
        position={position}
        selected={person.id === selectedId}
        onPress={() => onOpen(person.id)}
      />
    );
  }

  return (
    <CardList
      groups={circle.data ? cardsOf(circle.data) : []}
      keyOf={({ person }) => person.id}
      renderRow={renderRow}
      header={user && <MyCodeCard user={user} />}
      empty={
        circle.data ? (
          <EmptyPanel
            icon="social"
            title="No friends yet"
            message="Send someone your code, or add theirs. You see each other’s collections once the request is accepted."
          />
        ) : (
          <Unfetched query={circle} />
        )
      }
      footer={
        <>
          {circle.data && <LimitMeter limit="friends" held={circle.data.friends.length} />}
          <OpenSharedRow />
        </>
      }
      testID="list-friends"
    />
  );
}

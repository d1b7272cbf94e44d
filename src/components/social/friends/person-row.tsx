import type { ReactNode } from 'react';

import type { Circle } from '@contract/api/friends.schema';
import type { Person } from '@contract/api/shown.schema';

import ActionMenu from '@/components/ui/action-menu';
import Button from '@/components/ui/button';
import type { CardPosition } from '@/components/ui/card-styles';
import ControlRow from '@/components/ui/control-row';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import { useSocialAction } from '@/hooks/use-social-action';
import { acceptFriend, removeFriend, unblockPerson } from '@/services/api/friend-calls';

import AnswerButtons from '../answer-buttons';
import { usePartings } from './use-partings';

const WAYS_BACK = {
  outgoing: { label: 'Withdraw', call: removeFriend, done: 'Request withdrawn' },
  blocked: { label: 'Unblock', call: unblockPerson, done: 'Unblocked' },
};

/** Someone who is not a friend: they have asked, been asked or been blocked. */
export default function PersonRow({
  person,
  standing,
  position,
}: {
  person: Person;
  standing: Exclude<keyof Circle, 'friends'>;
  position?: CardPosition;
}): ReactNode {
  const { id, displayName: name } = person;
  const { act, busy } = useSocialAction();
  const { block } = usePartings(person);
  const row = { title: name, leading: <Monogram name={name} />, position, testID: `row-${standing}-${id}` };

  if (standing === 'incoming') {
    return (
      <Row
        {...row}
        facts="Wants to be friends. You would see each other’s collections."
        trailing={<ActionMenu title={name} actions={[block]} />}
      >
        <AnswerButtons
          subject={name}
          busy={busy}
          onAccept={() => act((api) => acceptFriend(api, id), { done: `You and ${name} are now friends` })}
          onDecline={() => act((api) => removeFriend(api, id), { done: 'Request declined' })}
        />
      </Row>
    );
  }

  const { label, call, done } = WAYS_BACK[standing];
  return (
    <ControlRow
      {...row}
      trailing={
        <Button
          kind="text"
          label={label}
          accessibleName={`${label}: ${name}`}
          busy={busy}
          onPress={() => act((api) => call(api, id), { done })}
        />
      }
    />
  );
}

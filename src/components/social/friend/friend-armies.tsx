import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { FriendCollection } from '@contract/api/shown.schema';

import ArmyRow from '@/components/armies/army-row';
import CardList from '@/components/ui/card-list';
import EmptyPanel from '@/components/ui/empty-panel';
import Pill from '@/components/ui/pill';
import { useLoans } from '@/hooks/use-social';
import { sortByName } from '@/lib/lists/sort-by-name';
import { openLoansOf } from '@/lib/social/loans';

import { friendArmyLink } from '../links';

export default function FriendArmies({ owner, units, armies }: FriendCollection): ReactNode {
  const loans = useLoans().data ?? [];
  return (
    <CardList
      items={sortByName(armies, ({ name }) => name)}
      keyOf={({ id }) => id}
      renderRow={(army, position) => (
        <ArmyRow
          army={army}
          units={units}
          badge={openLoansOf(loans, owner.id, army.id).map(({ id, status }) => (
            <Pill key={id} tone="accent" label={status === 'accepted' ? 'With you' : 'Loan pending'} />
          ))}
          position={position}
          onPress={() => router.push(friendArmyLink(owner.id, army.id))}
          testID={`row-army-${army.id}`}
        />
      )}
      empty={
        <EmptyPanel
          icon="armies"
          title="No armies yet"
          message={`Lists appear here as ${owner.displayName} writes them.`}
        />
      }
      testID="list-friend-armies"
    />
  );
}

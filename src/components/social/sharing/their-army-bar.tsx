import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SharedArmy } from '@contract/api/shares.schema';

import { armyLink } from '@/components/armies/links';
import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import { useSave } from '@/hooks/use-save';
import { useLoans } from '@/hooks/use-social';
import { useSocialAction } from '@/hooks/use-social-action';
import { openLoansOf } from '@/lib/social/loans';
import { copyArmy } from '@/repositories/armies';
import { proposeLoan } from '@/services/api/sharing-calls';

function BorrowButton({ armyId, toId }: { armyId: string; toId: string }): ReactNode {
  const { act, busy } = useSocialAction();
  const loan = openLoansOf(useLoans().data ?? [], toId, armyId).at(0);
  const shared = { icon: 'swap-horizontal', style: styles.half } as const;

  if (loan) {
    const label = loan.status === 'accepted' ? 'See loan' : 'See request';
    return (
      <Button
        {...shared}
        label={label}
        onPress={() => router.navigate(`/borrow/${loan.id}`)}
        testID="button-see-loan"
      />
    );
  }
  return (
    <Button
      {...shared}
      label="Ask to borrow"
      busy={busy}
      onPress={() => act((api) => proposeLoan(api, { armyId, toId, offer: false }), { done: 'Request sent' })}
      testID="button-borrow"
    />
  );
}

/** What can be done with someone else's list. Only a friend's can be borrowed. */
export default function TheirArmyBar({ army, friendId }: Pick<SharedArmy, 'army' | 'friendId'>): ReactNode {
  const save = useSave();

  function copy(): void {
    void save((workspace) => copyArmy(workspace, army), {
      done: 'Copied to your armies',
      action: (id) => ({ label: 'Open', onPress: () => router.push(armyLink(id)) }),
    });
  }

  return (
    <Cluster>
      <Button
        kind={friendId ? 'outlined' : 'filled'}
        icon="content-copy"
        label={friendId ? 'Copy list' : 'Copy to my armies'}
        onPress={copy}
        style={styles.half}
        testID="button-copy-army"
      />
      {friendId ? <BorrowButton armyId={army.id} toId={friendId} /> : null}
    </Cluster>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Person } from '@contract/api/shown.schema';

import Button from '@/components/ui/button';
import LockedFeature from '@/components/ui/locked-feature';
import OptionDialog from '@/components/ui/option-dialog';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useUser } from '@/hooks/use-session';
import { useCircle, useLoans } from '@/hooks/use-social';
import { useSocialAction } from '@/hooks/use-social-action';
import { sortByName } from '@/lib/lists/sort-by-name';
import { openLoansOf } from '@/lib/social/loans';
import { proposeLoan } from '@/services/api/sharing-calls';

import { socialLink } from '../links';
import Unfetched from '../unfetched';
import LoanRow from './loan-row';

const OFFERING = { label: 'Offer it to a friend', does: 'You both see that it is out, and since when.' };

function OfferButton({ armyId, friends }: { armyId: string; friends: readonly Person[] }): ReactNode {
  const { act, busy } = useSocialAction();
  const [choosing, setChoosing] = useState(false);
  const options = sortByName(friends, ({ displayName }) => displayName).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));

  function offer(toId: string): void {
    setChoosing(false);
    void act((api) => proposeLoan(api, { armyId, toId, offer: true }), { done: 'Offer sent' });
  }

  return (
    <>
      <Button
        kind="outlined"
        icon="swap-horizontal"
        label="Offer it to a friend"
        busy={busy}
        onPress={() => setChoosing(true)}
        testID="button-offer"
      />
      {choosing && (
        <OptionDialog
          title="Lend it to"
          options={options}
          value={null}
          onChoose={offer}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** What is out stays in view after a downgrade. */
export default function LendSection({ armyId }: { armyId: string }): ReactNode {
  const loans = useLoans();
  const friends = useCircle().data?.friends ?? [];
  const open = openLoansOf(loans.data ?? [], useUser()?.id, armyId);
  const isAtHome = loans.data && open.every(({ status }) => status !== 'accepted');

  return (
    <Section title="Lending" icon="swap-horizontal" foldable={false} testID="section-lending">
      {!loans.data && <Unfetched query={loans} />}
      {open.length > 0 && (
        <RowGroup bleed>
          {open.map((loan) => (
            <LoanRow key={loan.id} loan={loan} inArmy />
          ))}
        </RowGroup>
      )}
      {isAtHome && (
        <LockedFeature feature="lending" part={OFFERING} compact>
          <Text tone="muted">
            This army is at home. While a friend has it, you both see that it is out, and since when.
          </Text>
          {friends.length > 0 ? (
            <OfferButton armyId={armyId} friends={friends} />
          ) : (
            <Button
              kind="outlined"
              icon="social"
              label="Add a friend first"
              onPress={() => router.navigate(socialLink('friends'))}
            />
          )}
        </LockedFeature>
      )}
    </Section>
  );
}

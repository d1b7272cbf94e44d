import type { ReactNode } from 'react';

import { describeRefusal, LIMITS } from '@contract/tiers';

import Card from '@/components/ui/card';
import ChoiceChips from '@/components/ui/choice-chips';
import Notice from '@/components/ui/notice';
import type { Option } from '@/components/ui/option';
import TextField from '@/components/ui/text-field';
import { useRecords } from '@/hooks/use-records';
import { useTier } from '@/hooks/use-workspace';
import type { JoinAs, RosterPlan } from '@/lib/imports/plan-roster';
import type { ArmyAction } from '@/repositories/imports';

const JOIN_OPTIONS: Option<JoinAs>[] = [
  { value: 'wishlist', label: 'Wishlist' },
  { value: 'owned', label: 'Owned' },
  { value: 'none', label: 'Not at all' },
];

export default function RosterOptions({
  plan: { namesake, freeName },
  armyName,
  nameError,
  onArmyName,
  action,
  onAction,
  joinAs,
  onJoinAs,
}: {
  plan: RosterPlan;
  armyName: string;
  nameError: string | undefined;
  onArmyName: (name: string) => void;
  action: ArmyAction;
  onAction: (action: ArmyAction) => void;
  joinAs: JoinAs;
  onJoinAs: (joinAs: JoinAs) => void;
}): ReactNode {
  const tier = useTier();
  const isFull = useRecords('army').length >= LIMITS.armies[tier];
  const actions: (Option<ArmyAction> & { offered: boolean; hint?: string })[] = [
    {
      value: 'new',
      label: namesake ? 'Keep both' : 'New army',
      offered: true,
      hint: `The new army is called “${freeName}”.`,
    },
    {
      value: 'update',
      label: 'Update it',
      offered: Boolean(namesake),
      hint: 'This list replaces the one that it has now.',
    },
    { value: 'none', label: 'Units only', offered: isFull || action === 'none', hint: 'No army is made.' },
  ];
  const offered = actions.filter((option) => option.offered);

  return (
    <Card>
      <TextField
        label="Army name"
        value={armyName}
        error={nameError}
        onChangeText={onArmyName}
        testID="field-army-name"
      />
      {offered.length > 1 && (
        <ChoiceChips
          label={namesake ? 'You already have an army of this name' : 'Army'}
          options={offered}
          value={action}
          onChange={onAction}
          hint={offered.find(({ value }) => value === action)?.hint}
          testID="chips-army"
        />
      )}
      {isFull && action === 'new' && (
        <Notice
          tone="warning"
          message={`${describeRefusal({ limit: 'armies' }, tier)} Import the units only, give it an army’s name to update that one, or upgrade.`}
        />
      )}
      <ChoiceChips
        label="Add the units that you lack as"
        options={JOIN_OPTIONS}
        value={joinAs}
        onChange={onJoinAs}
        hint="Duplicates join the army, and never change what you own."
        testID="chips-join"
      />
    </Card>
  );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { nameSchema } from '@contract/records/field-schemas';

import { armyLink } from '@/components/armies/links';
import { goToTab } from '@/components/ui/go-to-tab';
import { useRecords, useStoreQuery } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { type UnitPick, usesOf, withTicks } from '@/lib/imports/plan';
import { type JoinAs, type PastMatches, planRoster, suggestedName } from '@/lib/imports/plan-roster';
import type { UnitMatcher } from '@/lib/matching/match-unit';
import type { Roster } from '@/lib/rosters/roster';
import { counted } from '@/lib/text/counted';
import { type ArmyAction, importRoster, PAST_MATCHES_NOTE } from '@/repositories/imports';

import PreviewFrame from './preview-frame';
import RosterHero from './roster-hero';
import RosterOptions from './roster-options';
import { useChoices } from './use-choices';
import { useMatching } from './use-matching';

export default function RosterPreview({
  roster,
  matcher,
}: {
  roster: Roster;
  matcher: UnitMatcher;
}): ReactNode {
  const save = useSave();
  const units = useRecords('ownedUnit');
  const armies = useRecords('army');
  const pastMatches = useStoreQuery((store) => store.note<PastMatches>(PAST_MATCHES_NOTE));
  const [armyName, setArmyName] = useState(() => suggestedName(roster));
  const [chosenAction, setAction] = useState<ArmyAction>('new');
  const [joinAs, setJoinAs] = useState<JoinAs>('wishlist');
  const [picks, pick] = useChoices<string, UnitPick>();
  const [ticks, tick] = useChoices<number, boolean>();

  const plan = planRoster(roster, matcher, { units, armies, pastMatches }, { picks, armyName, joinAs });
  const rows = withTicks(plan.rows, ticks);
  const matching = useMatching(rows, pick);
  const action = chosenAction === 'update' && !plan.namesake ? 'new' : chosenAction;
  const joining = counted(usesOf(rows), 'unit');
  const nameError = action === 'none' ? undefined : nameSchema.safeParse(armyName).error?.issues[0].message;
  const isEmpty = action === 'none' ? usesOf(rows) === 0 : rows.every(({ unit }) => !unit);
  const [confirmLabel, done] = {
    new: ['Import army', 'Army imported'],
    update: ['Update army', 'Army updated'],
    none: [`Import ${joining}`, `${joining} imported`],
  }[action];

  return (
    <PreviewFrame
      {...matching}
      title="Import a list"
      limit="units"
      onTicks={tick}
      confirmLabel={confirmLabel}
      blocker={nameError ?? (isEmpty && 'There is nothing to import yet.')}
      onConfirm={() =>
        save((workspace) => importRoster(workspace, { ...plan, rows }, action), {
          done,
          undo: true,
          action: (id) => ({
            label: 'View',
            onPress: () => (id ? router.navigate(armyLink(id)) : goToTab('/')),
          }),
        })
      }
    >
      <RosterHero plan={plan} units={units} />
      <RosterOptions
        plan={plan}
        armyName={armyName}
        nameError={nameError}
        onArmyName={setArmyName}
        action={action}
        onAction={setAction}
        joinAs={joinAs}
        onJoinAs={setJoinAs}
      />
    </PreviewFrame>
  );
}

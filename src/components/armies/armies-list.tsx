import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import OpenSharedDialog from '@/components/social/sharing/open-shared-dialog';
import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import Fab from '@/components/ui/fab';
import IconButton from '@/components/ui/icon-button';
import LimitMeter from '@/components/ui/limit-meter';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import SelectionHeader from '@/components/ui/selection-header';
import { useDelete } from '@/hooks/use-delete';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useRecords } from '@/hooks/use-records';
import { useRoom } from '@/hooks/use-room';
import { selectableRow, useSelection } from '@/hooks/use-selection';

import AllArmiesRow from './all-armies-row';
import ArmyBadges from './army-badges';
import ArmyDialog from './army-dialog';
import ArmyRow from './army-row';

function importRoster(): void {
  router.push('/transfer');
}

function NoArmies({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <NoRecords
      icon="armies"
      title="No armies yet"
      message="Build a list or import one, and see what is left to buy, build and paint."
    >
      <Button label="New army" icon="plus" onPress={onCreate} testID="button-new-army" />
      <Button kind="outlined" label="Import a roster" icon="tray-arrow-down" onPress={importRoster} />
    </NoRecords>
  );
}

/** The user's armies, with the ways to make, import and delete them. */
export default function ArmiesList({
  armies,
  openId,
  isGapOpen,
  onOpen,
  onOpenGap,
  onCreated,
}: {
  armies: readonly Saved<'army'>[];
  /** The army that shows beside the list. */
  openId: string | undefined;
  isGapOpen: boolean;
  onOpen: (id: string) => void;
  onOpenGap: () => void;
  onCreated: (id: string) => void;
}): ReactNode {
  const remove = useDelete('army', 'army', 'armies');
  const units = useRecords('ownedUnit');
  const colours = useFactionColours();
  const selection = useSelection();
  const whileRoom = useRoom('armies', armies.length);
  const [creating, setCreating] = useState(false);
  const [enteringCode, setEnteringCode] = useState(false);
  const allIds = armies.map(({ id }) => id);
  const create = (): void => whileRoom(() => setCreating(true));

  async function deleteSelected(): Promise<void> {
    if (await remove([...selection.ids])) selection.end();
  }

  return (
    <Screen
      title="Armies"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="qrcode"
            label="Open a shared army"
            onPress={() => setEnteringCode(true)}
            testID="button-open-shared"
          />
          <IconButton
            icon="tray-arrow-down"
            label="Import a roster"
            onPress={importRoster}
            testID="button-import-roster"
          />
        </>
      }
      header={
        selection.active && (
          <SelectionHeader
            selection={selection}
            allIds={allIds}
            actions={<IconButton icon="delete-outline" label="Delete armies" onPress={deleteSelected} />}
          />
        )
      }
      fab={
        !selection.active &&
        armies.length > 0 && <Fab label="New army" onPress={create} testID="button-new-army" />
      }
      testID="screen-armies"
    >
      <CardList
        items={armies}
        keyOf={(army) => army.id}
        renderRow={(army, position) => (
          <ArmyRow
            army={army}
            units={units}
            colour={colours.get(army.factionId ?? '')}
            badge={<ArmyBadges id={army.id} />}
            position={position}
            selected={!selection.active && army.id === openId}
            {...selectableRow(selection, army.id, () => onOpen(army.id))}
            testID={`row-army-${army.id}`}
          />
        )}
        header={armies.length > 1 && <AllArmiesRow selected={isGapOpen} onPress={onOpenGap} />}
        footer={armies.length > 0 && <LimitMeter limit="armies" held={armies.length} />}
        empty={<NoArmies onCreate={create} />}
        testID="list-armies"
      />
      {creating && <ArmyDialog onCreated={onCreated} onClose={() => setCreating(false)} />}
      {enteringCode && <OpenSharedDialog onClose={() => setEnteringCode(false)} />}
    </Screen>
  );
}

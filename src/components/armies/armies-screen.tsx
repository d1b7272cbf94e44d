import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import OpenSharedDialog from '@/components/social/sharing/open-shared-dialog';
import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import EmptyPanel from '@/components/ui/empty-panel';
import Fab from '@/components/ui/fab';
import IconButton from '@/components/ui/icon-button';
import LimitMeter from '@/components/ui/limit-meter';
import Screen from '@/components/ui/screen';
import SelectionHeader from '@/components/ui/selection-header';
import SplitView from '@/components/ui/split-view';
import { useDelete } from '@/hooks/use-delete';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useLayout } from '@/hooks/use-layout';
import { useRecords } from '@/hooks/use-records';
import { useRoom } from '@/hooks/use-room';
import { useSelection } from '@/hooks/use-selection';
import { sortByName } from '@/lib/lists/sort-by-name';

import AllArmiesGapScreen from './all-armies-gap-screen';
import AllArmiesRow from './all-armies-row';
import ArmyBadges from './army-badges';
import ArmyDialog from './army-dialog';
import ArmyPane from './army-pane';
import ArmyRow from './army-row';
import { armyLink } from './links';

const ALL_ARMIES = Symbol('all armies');

function importRoster(): void {
  router.push('/transfer');
}

function NoArmies({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <EmptyPanel
      icon="armies"
      title="No armies yet"
      message="Build a list or import one, and see what is left to buy, build and paint."
    >
      <Button label="New army" icon="plus" onPress={onCreate} testID="button-new-army" />
      <Button kind="outlined" label="Import a roster" icon="tray-arrow-down" onPress={importRoster} />
    </EmptyPanel>
  );
}

export default function ArmiesScreen(): ReactNode {
  const remove = useDelete('army', 'army', 'armies');
  const { wide } = useLayout();
  const armies = sortByName(useRecords('army'), ({ name }) => name);
  const units = useRecords('ownedUnit');
  const colours = useFactionColours();
  const selection = useSelection();
  const whileRoom = useRoom('armies', armies.length);
  const [chosen, setChosen] = useState<string | typeof ALL_ARMIES>();
  const [creating, setCreating] = useState(false);
  const [enteringCode, setEnteringCode] = useState(false);
  const shown = chosen === ALL_ARMIES ? undefined : (armies.find(({ id }) => id === chosen) ?? armies.at(0));

  const open = (id: string): void => (wide ? setChosen(id) : router.push(armyLink(id)));
  const openGap = (): void => (wide ? setChosen(ALL_ARMIES) : router.push('/army/gap'));
  const create = (): void => whileRoom(() => setCreating(true));

  function openNew(id: string): void {
    // Beside the list, the open tab carries over from one army to the next.
    if (wide) router.setParams({ tab: 'list' });
    open(id);
  }

  async function deleteSelected(): Promise<void> {
    if (await remove([...selection.ids])) selection.end();
  }

  const list = (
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
            allIds={armies.map(({ id }) => id)}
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
            selected={wide && !selection.active && army === shown}
            checked={selection.active ? selection.ids.has(army.id) : undefined}
            onPress={() => (selection.active ? selection.toggle(army.id) : open(army.id))}
            onLongPress={() => selection.toggle(army.id)}
            testID={`row-army-${army.id}`}
          />
        )}
        header={
          armies.length > 1 && <AllArmiesRow selected={wide && chosen === ALL_ARMIES} onPress={openGap} />
        }
        footer={armies.length > 0 && <LimitMeter limit="armies" held={armies.length} />}
        empty={<NoArmies onCreate={create} />}
        testID="list-armies"
      />
      {creating && <ArmyDialog onCreated={openNew} onClose={() => setCreating(false)} />}
      {enteringCode && <OpenSharedDialog onClose={() => setEnteringCode(false)} />}
    </Screen>
  );

  return (
    <SplitView
      list={list}
      detail={
        chosen === ALL_ARMIES ? (
          <AllArmiesGapScreen />
        ) : (
          shown && <ArmyPane key={shown.id} id={shown.id} onOpen={setChosen} />
        )
      }
      hint="An army’s list and its gap show here."
    />
  );
}

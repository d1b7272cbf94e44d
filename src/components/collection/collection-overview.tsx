import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { SYSTEMS } from '@contract/vocabulary';

import { lazyPart } from '@/components/shell/lazy-screens';
import SetAsideNotice from '@/components/shell/set-aside-notice';
import Fab from '@/components/ui/fab';
import IconButton from '@/components/ui/icon-button';
import LimitMeter from '@/components/ui/limit-meter';
import Loading from '@/components/ui/loading';
import { optionsOf } from '@/components/ui/option';
import Screen from '@/components/ui/screen';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import SplitView from '@/components/ui/split-view';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useLayout } from '@/hooks/use-layout';
import { useBrowsedSystem } from '@/hooks/use-preference';
import { useRecords, useRecordsWhere } from '@/hooks/use-records';
import { byFaction } from '@/lib/collection/grouping';
import { countCopies } from '@/lib/collection/tally';

import CollectionHero from './collection-hero';
import EmptyCollection from './empty-collection';
import FactionList from './faction-list';
import { factionLink } from './links';

const BackupReminder = lazyPart((screens) => screens.BackupReminder);
const FactionDetail = lazyPart((screens) => screens.FactionDetail, <Loading />);
const SYSTEM_OPTIONS = optionsOf(SYSTEMS, SYSTEM_LABELS);

export default function CollectionOverview(): ReactNode {
  const { wide } = useLayout();
  const [system, setSystem] = useBrowsedSystem();
  const units = useRecordsWhere('ownedUnit', 'system', system);
  const held = countCopies(useRecords('ownedUnit'));
  const targets = useRecords('roleTarget');
  const colours = useFactionColours();
  const [chosenId, setChosenId] = useState<string>();
  const factions = byFaction(units);
  const shownId = (factions.find(({ factionId }) => factionId === chosenId) ?? factions.at(0))?.factionId;

  const list = (
    <Screen
      title="Collection"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="barcode-scan"
            label="Scan a barcode"
            onPress={() => router.navigate('/scan')}
            testID="button-open-scan"
          />
          <IconButton
            icon="inventory"
            label="Open Inventory"
            onPress={() => router.navigate('/inventory')}
            testID="button-open-inventory"
          />
        </>
      }
      fab={<Fab label="Add" onPress={() => router.navigate('/add')} testID="fab-add" />}
      testID="screen-collection"
    >
      <FactionList
        factions={factions}
        targets={targets}
        colours={colours}
        selectedId={wide ? shownId : undefined}
        onOpen={wide ? setChosenId : (id) => router.navigate(factionLink(id))}
        header={
          <>
            <SetAsideNotice />
            <SegmentedSwitch
              label="Game system"
              options={SYSTEM_OPTIONS}
              value={system}
              onChange={setSystem}
              testID="switch-system"
            />
            {units.length > 0 && <CollectionHero units={units} />}
            {held > 0 && <LimitMeter limit="units" held={held} />}
          </>
        }
        footer={<BackupReminder />}
        empty={<EmptyCollection title={held > 0 ? `No ${SYSTEM_LABELS[system]} units yet` : undefined} />}
      />
    </Screen>
  );

  if (wide && !shownId) return list;
  return (
    <SplitView
      list={list}
      detail={shownId && <FactionDetail key={shownId} factionId={shownId} />}
      link={shownId && shownId === chosenId ? factionLink(shownId) : undefined}
      onTouchDetail={() => setChosenId(shownId)}
      hint="Choose a faction to see its units."
    />
  );
}

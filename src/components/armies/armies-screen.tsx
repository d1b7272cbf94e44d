import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import SplitView from '@/components/ui/split-view';
import { useLayout } from '@/hooks/use-layout';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRecords } from '@/hooks/use-records';
import { sortByName } from '@/lib/lists/sort-by-name';

import AllArmiesGapScreen from './all-armies-gap-screen';
import ArmiesList from './armies-list';
import ArmyPane from './army-pane';
import { ARMY_TABS, armyLink } from './links';

const ALL_ARMIES = Symbol('all armies');
const GAP_LINK = '/army/gap';

export default function ArmiesScreen(): ReactNode {
  const { wide } = useLayout();
  const armies = sortByName(useRecords('army'), ({ name }) => name);
  const [chosen, setChosen] = useState<string | typeof ALL_ARMIES>();
  const shown = chosen === ALL_ARMIES ? undefined : (armies.find(({ id }) => id === chosen) ?? armies.at(0));
  const [tab] = useOpenTab(ARMY_TABS);
  const link = shown && shown.id === chosen ? armyLink(shown.id, tab) : undefined;

  const open = (id: string): void => (wide ? setChosen(id) : router.push(armyLink(id)));
  const openGap = (): void => (wide ? setChosen(ALL_ARMIES) : router.push(GAP_LINK));

  function openNew(id: string): void {
    // Beside the list, the open tab carries over from one army to the next.
    if (wide) router.setParams({ tab: 'list' });
    open(id);
  }

  return (
    <SplitView
      list={
        <ArmiesList
          armies={armies}
          openId={wide ? shown?.id : undefined}
          isGapOpen={wide && chosen === ALL_ARMIES}
          onOpen={open}
          onOpenGap={openGap}
          onCreated={openNew}
        />
      }
      detail={
        chosen === ALL_ARMIES ? (
          <AllArmiesGapScreen />
        ) : (
          shown && <ArmyPane key={shown.id} id={shown.id} onOpen={setChosen} />
        )
      }
      link={chosen === ALL_ARMIES ? GAP_LINK : link}
      onTouchDetail={() => shown && setChosen(shown.id)}
      isEmpty={armies.length === 0}
      hint="An army’s list and its gap show here."
    />
  );
}

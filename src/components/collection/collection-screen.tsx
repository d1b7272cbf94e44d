import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SYSTEMS } from '@contract/vocabulary';

import SetAsideNotice from '@/components/shell/set-aside-notice';
import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import Fab from '@/components/ui/fab';
import { optionsOf } from '@/components/ui/option';
import Screen from '@/components/ui/screen';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useBrowsedSystem } from '@/hooks/use-preference';

export default function CollectionScreen(): ReactNode {
  const [system, setSystem] = useBrowsedSystem();
  return (
    <Screen
      title="Collection"
      fab={<Fab label="Add" onPress={() => router.navigate('/add')} testID="fab-add" />}
      testID="screen-collection"
    >
      <SetAsideNotice />
      <SegmentedSwitch
        label="Game system"
        options={optionsOf(SYSTEMS, SYSTEM_LABELS)}
        value={system}
        onChange={setSystem}
        testID="switch-system"
      />
      <EmptyPanel
        icon="collection"
        title="Start your collection"
        message="Scan a box, search the catalogue, or import a list or spreadsheet."
      >
        <Button label="Scan a box" icon="barcode-scan" onPress={() => router.navigate('/scan')} />
        <Button kind="outlined" label="Search" icon="magnify" onPress={() => router.navigate('/add')} />
        <Button
          kind="outlined"
          label="Import"
          icon="tray-arrow-down"
          onPress={() => router.navigate('/transfer')}
        />
      </EmptyPanel>
    </Screen>
  );
}

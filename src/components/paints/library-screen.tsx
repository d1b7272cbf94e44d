import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import Card from '@/components/ui/card';
import CardPage from '@/components/ui/card-page';
import PartGate from '@/components/ui/part-gate';
import Row from '@/components/ui/row';
import Screen from '@/components/ui/screen';
import SearchField from '@/components/ui/search-field';
import { workbenchLink } from '@/components/workbench/links';
import { useAllowance } from '@/hooks/use-allowance';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useRoom } from '@/hooks/use-room';
import { paintLibraryPart } from '@/lib/paints/library';

import LibraryMatches from './library-matches';
import PaintDialog from './paint-dialog';
import PaintPanes from './paint-panes';
import RangeList from './range-list';
import { useWarmLibrary } from './use-paint-search';

export default function PaintLibraryScreen(): ReactNode {
  const { q = '' } = useLocalSearchParams();
  const [query, setQuery] = useState(String(q));
  const maker = useEditor();
  const held = useRecords('paint').length;
  const ifRoom = useRoom('paints', held);
  const allowance = useAllowance('paints', held);
  const asked = query.trim();
  useWarmLibrary();

  const otherWays = (
    <Card ruled>
      <Row
        icon="plus"
        title="Make your own paint"
        facts="A mix, or a pot that the library lacks"
        chevron
        onPress={() => ifRoom(maker.open)}
        testID="row-own-paint"
      />
      <Row
        icon="tray-arrow-down"
        title="Import a list"
        facts="From paintRack or a spreadsheet"
        chevron
        onPress={() => router.push('/transfer')}
      />
    </Card>
  );

  return (
    <PaintPanes>
      <Screen
        title="Add paints"
        subtitle={allowance}
        back={workbenchLink('paints')}
        scroll={false}
        toolbar={
          <SearchField
            label="Search by name, brand or code"
            value={query}
            onChange={setQuery}
            testID="search-library"
          />
        }
        testID="screen-paint-library"
      >
        {asked ? (
          <PartGate page part={paintLibraryPart}>
            {(library) => <LibraryMatches library={library} query={asked} footer={otherWays} />}
          </PartGate>
        ) : (
          <CardPage>
            {otherWays}
            <PartGate part={paintLibraryPart}>{({ ranges }) => <RangeList ranges={ranges} />}</PartGate>
          </CardPage>
        )}
        {maker.isOpen && <PaintDialog name={asked} onClose={maker.close} />}
      </Screen>
    </PaintPanes>
  );
}

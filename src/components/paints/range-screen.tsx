import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import Cluster from '@/components/ui/cluster';
import EmptyPanel from '@/components/ui/empty-panel';
import HeroCard from '@/components/ui/hero-card';
import PartGate from '@/components/ui/part-gate';
import ProgressBar from '@/components/ui/progress-bar';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { useAllowance } from '@/hooks/use-allowance';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { paintLibraryPart, type PaintRange } from '@/lib/paints/library';
import { counted, joinFacts } from '@/lib/text/counted';
import { keepPaints } from '@/repositories/paints';

import LibraryRow from './library-row';
import { libraryLink } from './links';
import PaintPanes from './paint-panes';
import TicksKey from './ticks-key';
import { useOwnedCount } from './use-owned-count';

function RangeHero({ brand, range, paints }: PaintRange): ReactNode {
  const save = useSave();
  const owned = useOwnedCount(paints);
  const progress = `You own ${owned} of ${paints.length}`;
  const tickAll = (): unknown =>
    save((workspace) => keepPaints(workspace, paints, true), {
      done: `${counted(paints.length - owned, 'paint')} ticked`,
      undo: true,
    });
  return (
    <>
      <HeroCard title={range} subtitle={brand} testID="hero-range">
        <ProgressBar label={progress} value={owned} max={paints.length} />
        <Cluster justify="between">
          <Text>{progress}</Text>
          <Button
            kind="outlined"
            icon="check-all"
            label="Tick all"
            disabled={owned === paints.length}
            onPress={tickAll}
            testID="button-tick-all"
          />
        </Cluster>
      </HeroCard>
      <TicksKey />
    </>
  );
}

function RangePaints({ range }: { range: PaintRange | undefined }): ReactNode {
  return (
    <CardList
      items={range?.paints}
      keyOf={({ id }) => id}
      renderRow={(paint, position) => (
        <LibraryRow
          paint={paint}
          position={position}
          facts={joinFacts(paint.code, paint.discontinued && 'Discontinued')}
        />
      )}
      header={range && <RangeHero {...range} />}
      empty={
        <EmptyPanel icon="magnify" title="No such range" message="Go back to choose one from the library." />
      }
    />
  );
}

/** One range of the library, to tick through. */
export default function PaintRangeScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const allowance = useAllowance('paints', useRecords('paint').length);
  return (
    <PaintPanes>
      <Screen
        title="Range"
        subtitle={allowance}
        back={libraryLink()}
        scroll={false}
        testID="screen-paint-range"
      >
        <PartGate page part={paintLibraryPart}>
          {({ ranges }) => <RangePaints range={ranges.find(({ id }) => id === params.id)} />}
        </PartGate>
      </Screen>
    </PaintPanes>
  );
}

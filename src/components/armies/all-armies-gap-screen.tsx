import type { ReactNode } from 'react';

import Notice from '@/components/ui/notice';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import { useRecords } from '@/hooks/use-records';

import GapView from './gap-view';

export default function AllArmiesGapScreen(): ReactNode {
  const armies = useRecords('army');
  const empty = armies.every(({ lines }) => lines.length === 0);
  return (
    <Screen title="Gap across all armies" back="/armies" scroll={empty} testID="screen-all-armies-gap">
      {empty ? (
        <NoRecords
          icon="armies"
          title="No lists to compare"
          message="Add units to an army to see what is left to buy, build and paint."
        />
      ) : (
        <GapView
          armies={armies}
          header={<Notice message="Armies share models, so a unit that several lists use is counted once." />}
        />
      )}
    </Screen>
  );
}

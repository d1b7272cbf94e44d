import type { ReactNode } from 'react';

import Row from '@/components/ui/row';
import { useRecords } from '@/hooks/use-records';
import { gapOf } from '@/lib/armies/gap';
import { describeSteps } from '@/lib/armies/labels';

export default function AllArmiesRow({
  selected,
  onPress,
}: {
  selected: boolean;
  onPress: () => void;
}): ReactNode {
  const gap = gapOf(useRecords('army'), useRecords('ownedUnit'));
  return (
    <Row
      title="Gap across all armies"
      facts={describeSteps(gap.models) || 'Nothing to buy, build or paint'}
      icon="package-variant-closed"
      position="only"
      chevron
      selected={selected}
      onPress={onPress}
      testID="row-all-armies-gap"
    />
  );
}

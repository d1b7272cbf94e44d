import { type ReactNode, useDeferredValue } from 'react';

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
  // This fills every army, not only those in view, so it waits until the list has been drawn.
  const armies = useDeferredValue(useRecords('army'), null);
  const units = useDeferredValue(useRecords('ownedUnit'));
  const steps = armies ? describeSteps(gapOf(armies, units).models) : 'What is left to do';
  return (
    <Row
      title="Gap across all armies"
      facts={steps || 'Nothing to buy, build or paint'}
      icon="package-variant-closed"
      position="only"
      chevron
      selected={selected}
      onPress={onPress}
      testID="row-all-armies-gap"
    />
  );
}

import type { ReactNode } from 'react';

import SegmentedSwitch from '@/components/ui/segmented-switch';
import { type Period, PERIODS } from '@/lib/charts/periods';

export default function PeriodSwitch({
  value,
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  return (
    <SegmentedSwitch
      label="Period"
      options={PERIODS}
      value={value}
      onChange={onChange}
      testID="switch-period"
    />
  );
}

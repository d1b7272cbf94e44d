import type { ReactNode } from 'react';

import type { SpendSource } from '@contract/vocabulary';

import LockedFeature from '@/components/ui/locked-feature';
import Select from '@/components/ui/select';
import { SOURCE_OPTIONS } from '@/constants/spend-sources';
import { useFeature } from '@/hooks/use-workspace';

/** Where a purchase came from. One that was recorded before a downgrade can still be changed. */
export default function SourceField({
  value,
  onChange,
}: {
  value: SpendSource | null;
  onChange: (source: SpendSource | null) => void;
}): ReactNode {
  const unlocked = useFeature('purchaseSources');
  if (!unlocked && !value) return <LockedFeature compact feature="purchaseSources" />;
  return (
    <Select
      label="Bought from"
      placeholder="Optional"
      options={SOURCE_OPTIONS}
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
      testID="select-source"
    />
  );
}

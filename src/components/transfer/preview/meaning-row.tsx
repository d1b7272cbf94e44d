import { type ReactNode, useState } from 'react';

import FigureRow from '@/components/ui/figure-row';
import type { Option } from '@/components/ui/option';
import OptionDialog from '@/components/ui/option-dialog';
import Pill from '@/components/ui/pill';

/** A header or a word of the sheet, with what we take it to mean. Without `onClear` it must mean something. */
export default function MeaningRow<V extends string>({
  title,
  facts,
  options,
  value,
  onChoose,
  onClear,
  testID,
}: {
  title: string;
  facts: string;
  options: readonly Option<V>[];
  value: V | null;
  onChoose: (value: V) => void;
  onClear?: () => void;
  testID: string;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label;
  const unset = onClear ? (
    <Pill label="Not imported" />
  ) : (
    <Pill label="Choose" tone="warning" icon="alert-outline" />
  );
  return (
    <>
      <FigureRow
        title={title}
        facts={facts}
        end={label ? <Pill label={label} tone="accent" /> : unset}
        chevron
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {open && (
        <OptionDialog
          title={title}
          options={options}
          value={value}
          onChoose={onChoose}
          onClear={label ? onClear : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { Box } from '@/platform/elements/box';

import Chip from './chip';
import { useChipStyles } from './chip-styles';
import Field from './field';
import type { Option } from './option';

/** Chooses any number of a few options. Each chip's test id is the group's, then its value. */
export default function ToggleChips<V extends string | number>({
  label,
  hideLabel,
  options,
  values,
  onChange,
  testID,
}: {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<V>[];
  values: readonly V[];
  onChange: (values: NoInfer<V>[]) => void;
  testID?: string;
}): ReactNode {
  const chip = useChipStyles();

  function toggle(value: V): void {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  return (
    <Field label={hideLabel ? undefined : label}>
      <Box role="group" aria-label={label} style={chip.group} testID={testID}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            checked={values.includes(option.value)}
            onPress={() => toggle(option.value)}
            testID={testID && `${testID}-${option.value}`}
          />
        ))}
      </Box>
    </Field>
  );
}

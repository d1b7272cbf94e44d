import type { ReactNode } from 'react';

import { Box } from '@/platform/elements/box';

import Chip from './chip';
import { useChipStyles } from './chip-styles';
import Field from './field';
import type { Option } from './option';

/** Chooses one of a few options. Each chip's test id is the group's, then its value. */
export default function ChoiceChips<V extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  hint,
  error,
  testID,
}: {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: NoInfer<V>) => void;
  hint?: string;
  error?: string;
  testID?: string;
}): ReactNode {
  const chip = useChipStyles();
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Box role="radiogroup" aria-label={label} style={chip.group} testID={testID}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            radio
            checked={option.value === value}
            onPress={() => onChange(option.value)}
            testID={testID && `${testID}-${option.value}`}
          />
        ))}
      </Box>
    </Field>
  );
}

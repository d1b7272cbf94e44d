import type { ReactNode } from 'react';

import { Box } from '@/platform/elements/box';
import { ICON } from '@/theme/tokens';

import { useChipStyles } from './chip-styles';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** A filter in force. A press anywhere on it removes it. */
export default function FilterChip({
  label,
  onRemove,
  testID,
}: {
  label: string;
  onRemove: () => void;
  testID?: string;
}): ReactNode {
  const chip = useChipStyles();
  return (
    <Touchable
      aria-label={`Remove filter ${label}`}
      feedback="fade"
      onPress={onRemove}
      style={chip.target}
      testID={testID}
    >
      <Box style={[chip.face, chip.chosen]}>
        <Text variant="label" tone="accent" numberOfLines={1} style={chip.label}>
          {label}
        </Text>
        <Icon name="close" size={ICON.sm} />
      </Box>
    </Touchable>
  );
}

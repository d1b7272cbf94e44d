import type { ReactNode } from 'react';

import { Box } from '@/platform/elements/box';
import { ICON } from '@/theme/tokens';

import { useChipStyles } from './chip-styles';
import Icon, { type IconName } from './icon';
import Text from './text';
import Touchable from './touchable';

/** A small button or, given `checked`, a toggle. */
export default function Chip({
  label,
  icon,
  leading,
  checked,
  radio,
  disabled,
  onPress,
  testID,
}: {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  checked?: boolean;
  radio?: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}): ReactNode {
  const chip = useChipStyles();
  const toggleRole = radio ? 'radio' : 'checkbox';
  const glyph = checked ? 'check' : icon;
  return (
    <Touchable
      role={checked === undefined ? 'button' : toggleRole}
      aria-checked={checked}
      feedback="fade"
      disabled={disabled}
      onPress={onPress}
      style={chip.target}
      testID={testID}
    >
      <Box style={[chip.face, checked && chip.chosen]}>
        {leading ?? (glyph && <Icon name={glyph} size={ICON.sm} />)}
        <Text variant="label" tone={checked ? 'accent' : 'text'} numberOfLines={1} style={chip.label}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Status } from '@contract/vocabulary';

import { STATUS_LABELS } from '@/constants/labels';
import { useColours } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { withAlpha } from '@/theme/skins';
import { SIZE, SPACE } from '@/theme/tokens';

import { useChipStyles } from './chip-styles';
import StageMark from './stage-mark';
import Text from './text';
import Touchable from './touchable';

export default function StatusChip({
  status,
  onPress,
  subject,
  testID,
}: {
  status: Status;
  onPress?: () => void;
  /** Whose status it is, for the button's accessible name. */
  subject?: string;
  testID?: string;
}): ReactNode {
  const chip = useChipStyles();
  const colour = useColours().stages[status];
  const label = STATUS_LABELS[status];
  const face = (
    <Box
      style={[
        chip.face,
        styles.face,
        { borderColor: withAlpha(colour, 0.6), backgroundColor: withAlpha(colour, 0.12) },
      ]}
      testID={onPress ? undefined : testID}
    >
      <StageMark status={status} />
      <Text variant="label">{label}</Text>
    </Box>
  );
  if (!onPress) return face;
  return (
    <Touchable
      aria-label={`${label}: change status${subject ? ` of ${subject}` : ''}`}
      feedback="fade"
      onPress={onPress}
      style={chip.target}
      testID={testID}
    >
      {face}
    </Touchable>
  );
}

// One width for every status keeps the stage bars of a list in line.
const styles = StyleSheet.create({
  face: { minWidth: SIZE.statusChip, justifyContent: 'flex-start', paddingHorizontal: SPACE.sm },
});

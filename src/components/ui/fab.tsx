import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import Icon, { type IconName } from './icon';
import Text from './text';
import Touchable from './touchable';

/** A screen's main action. Pass it as `Screen`'s `fab`, which places it. Paper's own animates as its screen opens. */
export default function Fab({
  icon = 'plus',
  label,
  showLabel,
  onPress,
  testID,
}: {
  icon?: IconName;
  label: string;
  showLabel?: boolean;
  onPress: () => void;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  // A large label would cover half of the list.
  const hasRoom = !useLargeText();
  return (
    <Touchable aria-label={label} feedback="fade" onPress={onPress} style={styles.fab} testID={testID}>
      <Icon name={icon} tone="onAccent" />
      {showLabel && hasRoom && (
        <Text variant="strong" tone="onAccent">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  fab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colours.accent,
    borderRadius: RADIUS.card,
  },
}));

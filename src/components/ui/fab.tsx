import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';

import { makeStyles, useColours } from '@/hooks/use-colours';
import { RADIUS } from '@/theme/tokens';

import type { IconName } from './icon';

/** A screen's main action. Pass it as `Screen`'s `fab`, which places it. */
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
  const colours = useColours();
  const styles = useStyles();
  return (
    <FAB
      mode="flat"
      animated={false}
      icon={icon}
      label={showLabel ? label : undefined}
      accessibilityLabel={label}
      color={colours.onAccent}
      onPress={() => onPress()}
      style={styles.fab}
      testID={testID}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  fab: { backgroundColor: colours.accent, borderRadius: RADIUS.card },
}));

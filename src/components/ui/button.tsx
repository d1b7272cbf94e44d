import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { makeStyles, useColours } from '@/hooks/use-colours';
import { RADIUS, SIZE } from '@/theme/tokens';

import type { IconName } from './icon';

const MODES = { filled: 'contained', outlined: 'outlined', text: 'text' } as const;

export default function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  destructive,
  disabled,
  busy,
  accessibleName,
  style,
  testID,
}: {
  label: string;
  onPress: () => void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const ink = destructive ? colours.danger : colours.accent;
  return (
    <PaperButton
      mode={MODES[kind]}
      icon={icon}
      buttonColor={kind === 'filled' ? ink : undefined}
      textColor={kind === 'filled' ? colours.onAccent : ink}
      loading={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      accessibilityLabel={accessibleName}
      style={[styles.button, style]}
      contentStyle={styles.content}
      testID={testID}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = makeStyles((colours) => ({
  button: { borderRadius: RADIUS.round, borderColor: colours.border, maxWidth: '100%' },
  content: { minHeight: SIZE.target },
}));

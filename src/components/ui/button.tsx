import type { ReactNode } from 'react';
import { Button as PaperButton } from 'react-native-paper';

import { makeStyles, useColours } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { RADIUS, SIZE } from '@/theme/tokens';

import WrappingButton, { type ButtonProps } from './wrapping-button';

const MODES = { filled: 'contained', outlined: 'outlined', text: 'text' } as const;

export default function Button(props: ButtonProps): ReactNode {
  const {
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
  } = props;
  const colours = useColours();
  const styles = useStyles();
  if (useLargeText()) return <WrappingButton {...props} />;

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

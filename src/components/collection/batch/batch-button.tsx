import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import type { Tone } from '@/theme/skins';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

export default function BatchButton({
  label,
  icon,
  tone = 'accent',
  disabled,
  onPress,
}: {
  label: string;
  icon: IconName;
  tone?: Tone;
  disabled: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
      testID={`button-batch-${label.toLowerCase()}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.hair,
    minHeight: SIZE.target,
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
  },
});

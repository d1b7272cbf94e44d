import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { type Tone, withAlpha } from '@/theme/skins';
import { HAIRLINE, ICON, RADIUS, SPACE } from '@/theme/tokens';

import Icon, { type IconName } from './icon';
import Text from './text';

/** A label that cannot be pressed. */
export default function Pill({
  label,
  icon,
  tone = 'muted',
  testID,
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  const colours = useColours();
  return (
    <Box style={[styles.pill, { borderColor: withAlpha(colours[tone], 0.45) }]} testID={testID}>
      {icon && <Icon name={icon} size={ICON.sm} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: HAIRLINE,
    borderRadius: RADIUS.card,
    borderWidth: HAIRLINE,
  },
  label: { flexShrink: 1 },
});

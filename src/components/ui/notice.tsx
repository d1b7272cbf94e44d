import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { useLargeText, useTextScale } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { withAlpha } from '@/theme/skins';
import { HAIRLINE, ICON, RADIUS, SPACE } from '@/theme/tokens';

import Button from './button';
import Icon, { type IconName } from './icon';
import IconButton from './icon-button';
import Text from './text';

const ICONS = {
  muted: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

/** With less room than this for the words, the action goes under them. */
const WORDS_WIDTH = { titled: 320, plain: 230 };

/** A message that sits in the page. */
export default function Notice({
  title,
  message,
  tone = 'muted',
  icon,
  action,
  onDismiss,
  testID,
}: {
  title?: string;
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void; testID?: string };
  onDismiss?: () => void;
  testID?: string;
}): ReactNode {
  const colour = useColours()[tone];
  const hasIcon = !useLargeText();
  const flexBasis = WORDS_WIDTH[title ? 'titled' : 'plain'] * useTextScale();
  return (
    <Box
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        { borderColor: withAlpha(colour, 0.35), backgroundColor: withAlpha(colour, 0.07) },
      ]}
      testID={testID}
    >
      <Box style={styles.content}>
        <Box style={[styles.statement, { flexBasis }]}>
          {hasIcon && <Icon name={icon ?? ICONS[tone]} size={ICON.md} tone={tone} />}
          <Box style={styles.words}>
            {title ? <Text variant="strong">{title}</Text> : null}
            <Text>{message}</Text>
          </Box>
        </Box>
        {action && <Button kind="text" style={[styles.action, hasIcon && styles.pastIcon]} {...action} />}
      </Box>
      {onDismiss && (
        <IconButton icon="close" label={`Dismiss ${title ?? 'notice'}`} tone="muted" onPress={onDismiss} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', borderRadius: RADIUS.field, borderWidth: HAIRLINE },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
  },
  statement: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  words: { flex: 1 },
  // These put an action that has wrapped right under the words.
  action: { marginTop: -SPACE.md },
  pastIcon: { marginLeft: ICON.md + SPACE.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLargeText } from '@/hooks/use-layout';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { ICON, SIZE, SPACE } from '@/theme/tokens';

import Icon, { type IconName } from './icon';
import Text from './text';
import Touchable from './touchable';

/** The head of a section, or of a list's group. With `onToggle` it folds what follows. */
export default function SectionHeader({
  title,
  icon,
  count,
  action,
  open,
  onToggle,
  testID,
}: {
  title: string;
  icon?: IconName;
  count?: number | string;
  action?: ReactNode;
  open?: boolean;
  onToggle?: () => void;
  testID?: string;
}): ReactNode {
  const stacked = useLargeText();
  const main = [styles.main, stacked && styles.roomy];
  const words = (
    <>
      <Text variant="heading" tone="accent" level={2} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="label" tone="muted">
          {typeof count === 'number' ? formatCount(count) : count}
        </Text>
      )}
    </>
  );
  const content = stacked ? (
    <Box style={[styles.header, typeof count === 'string' && styles.wrapping, styles.words]}>{words}</Box>
  ) : (
    <>
      {icon && <Icon name={icon} size={ICON.md} />}
      {words}
    </>
  );
  return (
    <Box style={[styles.header, stacked && styles.wrapping]} testID={testID}>
      {onToggle ? (
        <Touchable aria-expanded={open} feedback={action ? 'fade' : 'wash'} onPress={onToggle} style={main}>
          {content}
          <Icon name={open ? 'chevron-down' : 'chevron-right'} size={ICON.sm} tone="muted" />
        </Touchable>
      ) : (
        <Box style={main}>{content}</Box>
      )}
      {action ? <Box style={styles.action}>{action}</Box> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.target + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    outlineOffset: -SPACE.hair,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  // With large text an icon button stays beside the title, and a worded one goes under it.
  roomy: { flexBasis: '80%' },
  words: { flex: 1, columnGap: SPACE.sm },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
});

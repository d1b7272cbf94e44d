import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/use-layout';
import { formatCount } from '@/lib/text/counted';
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
  const main = [styles.main, stacked ? styles.wrapping : styles.fill];
  const content = (
    <>
      {icon && <Icon name={icon} size={ICON.md} />}
      <Text variant="heading" tone="accent" level={2} style={[styles.title, stacked && styles.besideIcon]}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="label" tone="muted">
          {typeof count === 'number' ? formatCount(count) : count}
        </Text>
      )}
    </>
  );
  return (
    <View style={!stacked && styles.header} testID={testID}>
      {onToggle ? (
        <Touchable aria-expanded={open} feedback={action ? 'fade' : 'wash'} onPress={onToggle} style={main}>
          {content}
          <Icon name={open ? 'chevron-down' : 'chevron-right'} size={ICON.sm} tone="muted" />
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  main: {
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
  besideIcon: { flexBasis: '60%' },
  fill: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
});

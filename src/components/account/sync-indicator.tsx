import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { SYNC_LOOK } from './sync-look';

/** The sync state: a line of the rail, a button in a tab's header, or a bare mark where a header is short of room. */
export default function SyncIndicator({ form }: { form: 'line' | 'button' | 'mark' }): ReactNode {
  const { kind, label, heldUp } = useSyncStatus();
  const { icon, tone } = SYNC_LOOK[kind];
  const words = form === 'line' ? label : heldUp && formatCount(heldUp);
  const shared = { 'aria-label': label, style: [styles.indicator, styles[form]], testID: 'status-sync' };
  const content = (
    <>
      <Icon name={icon} tone={tone} size={form === 'mark' ? ICON.md : ICON.lg} />
      {words ? (
        <Text variant="caption" tone={tone} style={styles.words}>
          {words}
        </Text>
      ) : null}
    </>
  );
  return form === 'mark' ? (
    <Box accessible role="img" {...shared}>
      {content}
    </Box>
  ) : (
    <Touchable
      accessibilityHint="Opens the sync settings"
      onPress={() => router.navigate('/settings')}
      {...shared}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: SIZE.target },
  line: { gap: SPACE.md, margin: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
  button: {
    minWidth: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  mark: { paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  words: { flexShrink: 1 },
});

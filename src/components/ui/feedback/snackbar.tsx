import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { useTextScale } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { watchShortcut } from '@/platform/keyboard/shortcuts';
import { dismissNotice, type Notice, type NoticeAction, reportFailure } from '@/services/feedback';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import IconButton from '../icon-button';
import Text from '../text';
import Touchable from '../touchable';

/** With less room than this for the message, the actions go under it. */
const MESSAGE_WIDTH = 200;
const LETTER_WIDTH = 8;

function Action({ label, onPress, testID }: NoticeAction & { testID: string }): ReactNode {
  const styles = useStyles();

  function act(): void {
    dismissNotice();
    onPress();
  }

  return (
    <Touchable feedback="fade" onPress={act} style={styles.action} testID={testID}>
      <Text variant="strong" tone="onAccent" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Paper's own has room for one action, and a save may offer both Undo and a next step. */
export default function Snackbar({ notice }: { notice: Notice }): ReactNode {
  const styles = useStyles();
  const { message, failure, undo, action } = notice;
  const flexBasis =
    (undo || action ? Math.min(MESSAGE_WIDTH, message.length * LETTER_WIDTH) : 0) * useTextScale();

  useEffect(() => AccessibilityInfo.announceForAccessibility(notice.message), [notice]);

  useEffect(() => {
    if (!undo) return;
    return watchShortcut('undo', () => {
      dismissNotice();
      undo().catch(reportFailure);
    });
  }, [undo]);

  return (
    <Box style={styles.margin}>
      <Box style={[styles.bar, failure && styles.failure]} testID="snackbar">
        <Text role={failure ? 'alert' : 'status'} tone="onAccent" style={[styles.message, { flexBasis }]}>
          {message}
        </Text>
        <Box style={styles.actions}>
          {action && <Action {...action} testID="button-notice-action" />}
          {undo && (
            <Action label="Undo" onPress={() => void undo().catch(reportFailure)} testID="button-undo" />
          )}
          <IconButton icon="close" label="Dismiss" tone="onAccent" onPress={dismissNotice} />
        </Box>
      </Box>
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  margin: {
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: SIZE.dialog,
    padding: SPACE.hair,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colours.text,
  },
  failure: { backgroundColor: colours.danger },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  actions: { flexDirection: 'row' },
  action: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

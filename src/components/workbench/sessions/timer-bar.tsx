import type { ReactNode } from 'react';

import { useDestinations } from '@/components/shell/destinations';
import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { useLargeText, useLayout } from '@/hooks/use-layout';
import { useSubjectName } from '@/hooks/use-subject';
import { useRunningSession } from '@/hooks/use-timer';
import { NO_SUBJECT } from '@/lib/sessions/session-form';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, SIZE, SPACE } from '@/theme/tokens';

import { workbenchLink } from '../links';
import Elapsed from './elapsed';
import StopButton from './stop-button';

/** The running timer, within a thumb's reach from every tab. */
export default function TimerBar(): ReactNode {
  const styles = useStyles();
  const running = useRunningSession();
  const name = useSubjectName(running ?? NO_SUBJECT);
  const { open } = useDestinations();
  const { wide } = useLayout();
  // The rail is too narrow for large digits beside a button.
  const stacked = useLargeText() && wide;
  if (!running) return null;
  return (
    <Box style={[styles.bar, stacked ? styles.stacked : styles.line]} testID="bar-timer">
      <Touchable
        onPress={() => open({ key: 'workbench', label: 'Sessions', href: workbenchLink('sessions') })}
        feedback="fade"
        style={[styles.link, !stacked && styles.words]}
      >
        <Icon name="timer-outline" />
        <Box style={styles.words}>
          <Elapsed since={running.startedAt} variant="strong" />
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {name ?? 'Painting'}
          </Text>
        </Box>
      </Touchable>
      <StopButton key={running.id} running={running} label="Stop" testID="button-stop" />
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  stacked: { padding: SPACE.sm, gap: SPACE.xs },
  bar: {
    backgroundColor: colours.tile,
    borderBottomWidth: HAIRLINE,
    borderColor: colours.rule,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.md,
    outlineOffset: -SPACE.hair,
  },
  words: { flex: 1 },
}));

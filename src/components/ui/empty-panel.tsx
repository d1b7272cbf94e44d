import { type ReactNode, use } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import type { Tone } from '@/theme/skins';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import Cluster from './cluster';
import Icon, { type IconName } from './icon';
import { InDialogContext } from './layers';
import Text from './text';

/** Says why there is nothing here. Its children are the buttons that lead on. */
export default function EmptyPanel({
  icon,
  title,
  message,
  tone,
  children,
  testID,
}: {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  children?: ReactNode;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.panel, !use(InDialogContext) && styles.card]} testID={testID}>
      <Box style={styles.sprue}>
        <Box style={styles.stud} />
        <Box style={styles.gate} />
        <Box style={styles.medal}>
          <Icon name={icon} size={ICON.xl} tone={tone} />
        </Box>
        <Box style={styles.gate} />
        <Box style={styles.stud} />
      </Box>
      <Text variant="title" level={2} centred>
        {title}
      </Text>
      <Text tone="muted" centred style={styles.message}>
        {message}
      </Text>
      {children ? (
        <Cluster justify="centre" style={styles.actions}>
          {children}
        </Cluster>
      ) : null}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  panel: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.content - 2 * SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xxl,
    paddingBottom: SPACE.xxl,
    borderRadius: RADIUS.panel,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  sprue: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.sm },
  stud: { width: SIZE.bar, height: SIZE.bar, borderRadius: RADIUS.round, backgroundColor: colours.border },
  gate: { width: SPACE.xxl, height: HAIRLINE, backgroundColor: colours.border },
  medal: {
    padding: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.tile,
  },
  message: { width: '100%', maxWidth: SIZE.listPane },
  actions: { alignSelf: 'stretch', marginTop: SPACE.md },
}));

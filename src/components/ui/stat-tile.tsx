import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import type { Tone } from '@/theme/skins';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import Text from './text';
import Touchable from './touchable';

/** A figure under its caption. Tiles in a `Cluster stretch` share its width. */
export default function StatTile({
  label,
  value,
  note,
  tone,
  onPress,
  testID,
}: {
  label: string;
  value: string | number;
  note?: string;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="caption" tone="muted" centred>
        {label}
      </Text>
      <Text variant="figure" tone={tone} centred>
        {typeof value === 'number' ? formatCount(value) : value}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted" centred>
          {note}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.tile} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <Box accessible style={styles.tile} testID={testID}>
      {content}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  tile: {
    flexGrow: 1,
    minWidth: 92,
    maxWidth: '100%',
    padding: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: HAIRLINE,
    borderColor: colours.rule,
    backgroundColor: colours.tile,
  },
}));

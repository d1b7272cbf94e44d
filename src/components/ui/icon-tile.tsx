import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import type { Tone } from '@/theme/skins';
import { HAIRLINE, RADIUS, SIZE } from '@/theme/tokens';

import Icon, { type IconName } from './icon';

export default function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.tile}>
      <Icon name={icon} tone={tone} />
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  tile: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: HAIRLINE,
    borderColor: colours.rule,
    backgroundColor: colours.tile,
  },
}));

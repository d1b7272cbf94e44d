import type { ReactNode } from 'react';

import CheckMark from '@/components/ui/check-mark';
import Icon from '@/components/ui/icon';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import type { Paint } from '@/lib/paints/paint';
import { Box } from '@/platform/elements/box';
import { ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { useStanding } from './use-standing';

/** Ends a library paint's row: a star for wanted, and a box for owned. */
export default function PaintTicks({ paint }: { paint: Paint }): ReactNode {
  const styles = useStyles();
  const [standing, setStanding] = useStanding(paint);
  const wanted = standing === 'wanted';
  const owned = standing === 'owned';
  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={`I want ${paint.name}`}
        aria-checked={wanted}
        onPress={() => setStanding(wanted ? null : 'wanted')}
        style={styles.target}
      >
        <Box style={[styles.star, wanted && styles.lit]}>
          <Icon name="star-outline" size={ICON.md} tone={wanted ? 'onAccent' : 'muted'} />
        </Box>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`I own ${paint.name}`}
        aria-checked={owned}
        onPress={() => setStanding(owned ? null : 'owned')}
        style={styles.target}
      >
        <CheckMark checked={owned} />
      </Touchable>
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  target: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  star: { padding: SPACE.xs, borderRadius: RADIUS.round },
  lit: { backgroundColor: colours.accent },
}));

import type { ReactNode } from 'react';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/labels';
import { makeStyles } from '@/hooks/use-colours';
import { counterFigure, type RoleCounter } from '@/lib/collection/role-counters';
import { Box } from '@/platform/elements/box';
import { roleGlyph } from '@/theme/glyphs';
import { withAlpha } from '@/theme/skins';
import { ICON, RADIUS, SPACE } from '@/theme/tokens';

const MOST_WHEN_BRIEF = 3;

function Counter({ role, owned, target, colour }: RoleCounter & { colour: string | undefined }): ReactNode {
  const styles = useStyles();
  const isMet = target > 0 && owned >= target;
  return (
    <Box
      style={[styles.counter, colour ? { backgroundColor: withAlpha(colour, 0.16) } : null]}
      testID={`counter-${role}`}
    >
      <Icon name={isMet ? 'check' : roleGlyph(role)} size={ICON.sm} tone={isMet ? 'success' : 'accent'} />
      <Text variant="caption" style={styles.words}>
        {ROLE_LABELS[role]} <Text variant="label">{counterFigure({ role, owned, target })}</Text>
      </Text>
    </Box>
  );
}

/** Owned against target, for each role that has either. `brief` keeps a long line to the roles with a target. */
export default function RoleCounters({
  counters,
  colour,
  brief,
}: {
  counters: readonly RoleCounter[];
  colour?: string;
  brief?: boolean;
}): ReactNode {
  const styles = useStyles();
  const inUse = counters.filter(({ owned, target }) => owned + target > 0);
  const shown = brief && inUse.length > MOST_WHEN_BRIEF ? inUse.filter(({ target }) => target > 0) : inUse;
  if (shown.length === 0) return null;
  return (
    <Box style={styles.counters}>
      {shown.map((counter) => (
        <Counter key={counter.role} {...counter} colour={colour} />
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.hair,
    maxWidth: '100%',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.round,
    backgroundColor: colours.tile,
  },
  words: { flexShrink: 1 },
}));

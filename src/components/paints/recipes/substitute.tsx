import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { useRecords } from '@/hooks/use-records';
import { canStandIn, closestOwned, describeDifference } from '@/lib/paints/closest';
import { type Paint, rangeName } from '@/lib/paints/paint';
import { joinFacts } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { RADIUS, SPACE } from '@/theme/tokens';

import Swatch from '../swatch';

/** The closest owned paint to one that a step needs. With `onUse`, it can take that paint's place. */
export default function Substitute({
  paint,
  onUse,
}: {
  paint: Paint;
  onUse?: (closest: Paint) => void;
}): ReactNode {
  const styles = useStyles();
  const stacked = useLargeText();
  const [match] = closestOwned(paint, useRecords('paint'), 1);
  if (!match || !canStandIn(match)) {
    return (
      <Text variant="caption" tone="muted">
        {match
          ? `You own nothing like it. The closest is ${match.paint.name}.`
          : 'You own no other paint of this finish.'}
      </Text>
    );
  }
  return (
    <Box style={styles.offer}>
      <Swatch paint={match.paint} beside={paint.colourHex} size="small" />
      <Box style={stacked ? styles.wordsAlone : styles.words}>
        <Text variant="label">Closest you own: {match.paint.name}</Text>
        <Text variant="caption" tone="muted">
          {joinFacts(describeDifference(match.difference), rangeName(match.paint))}
        </Text>
      </Box>
      {onUse && (
        <Button
          kind="text"
          label="Use"
          accessibleName={`Use ${match.paint.name}`}
          onPress={() => onUse(match.paint)}
        />
      )}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colours.tile,
  },
  words: { flex: 1 },
  wordsAlone: { flexGrow: 1, flexBasis: '75%' },
}));

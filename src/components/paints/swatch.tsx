import type { ReactNode } from 'react';

import type { PaintFinish } from '@contract/records/paints';

import { makeStyles } from '@/hooks/use-colours';
import { finishOf } from '@/lib/paints/finish';
import type { Paint } from '@/lib/paints/paint';
import { Box } from '@/platform/elements/box';
import { SKINS, withAlpha } from '@/theme/skins';
import { HAIRLINE, RADIUS, SIZE } from '@/theme/tokens';

const RUNNY: readonly PaintFinish[] = ['wash', 'contrast', 'ink', 'medium'];

/** A paint's colour: a drop for one that flows, with a glint for a metallic, and dashed where it is unknown. */
export default function Swatch({
  paint,
  size,
  beside,
}: {
  paint: Pick<Paint, 'name' | 'range' | 'colourHex'> & Partial<Paint>;
  size?: 'small' | 'large';
  /** A colour to hold it against, which fills the left of the swatch. */
  beside?: string | null;
}): ReactNode {
  const styles = useStyles();
  const finish = finishOf(paint);
  return (
    <Box
      style={[
        styles.swatch,
        size && styles[size],
        RUNNY.includes(finish) && styles.drop,
        paint.colourHex ? { backgroundColor: paint.colourHex } : styles.unknown,
      ]}
    >
      {beside ? <Box style={[styles.beside, { backgroundColor: beside }]} /> : null}
      {finish === 'metallic' && <Box style={styles.glint} />}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  swatch: {
    position: 'relative',
    width: SIZE.target,
    height: SIZE.target,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: HAIRLINE,
    borderColor: withAlpha(colours.text, 0.25),
  },
  small: { width: SIZE.chip, height: SIZE.chip, borderRadius: RADIUS.tile },
  large: { width: SIZE.target * 2, height: SIZE.target * 2, borderRadius: RADIUS.card },
  drop: { borderRadius: '50%', borderTopLeftRadius: RADIUS.mark },
  unknown: { borderStyle: 'dashed', borderColor: colours.outline },
  beside: { width: '40%', height: '100%' },
  glint: {
    position: 'absolute',
    top: '20%',
    left: '-45%',
    width: '150%',
    height: '20%',
    transform: [{ rotate: '-45deg' }],
    backgroundColor: withAlpha(SKINS.bone.card, 0.45),
  },
}));

import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';

import { ColoursContext, useColours } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { Defs, LinearGradient, Rect, Stop, Svg } from '@/platform/elements/shapes';
import { SKINS } from '@/theme/skins';
import { SPACE } from '@/theme/tokens';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

import { useCardStyles } from './card-styles';
import Cluster from './cluster';
import Text from './text';

/** A title of more letters than this, as some army names have, takes a smaller size. */
const LONG_TITLE = 36;

function Fade({ colour }: { colour: string }): ReactNode {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.75" stopColor={colour} stopOpacity={0} />
          <Stop offset="1" stopColor={colour} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** The card that opens a record's screen. */
export default function HeroCard({
  title,
  subtitle,
  leading,
  pills,
  backdrop,
  children,
  testID,
}: {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  pills?: ReactNode;
  /** A photo that fills its parent. The card's content then takes a dark skin. */
  backdrop?: ReactNode;
  children?: ReactNode;
  testID?: string;
}): ReactNode {
  const card = useCardStyles();
  const skin = useColours();
  const stacked = useLargeText();
  const colours = backdrop && !skin.dark ? SKINS.gunmetal : skin;
  return (
    <Box style={card.only} testID={testID}>
      {backdrop ? (
        <Box style={styles.photo}>
          <Box style={StyleSheet.absoluteFill}>{backdrop}</Box>
          <Box style={styles.fade}>
            <Fade colour={colours.page} />
          </Box>
        </Box>
      ) : null}
      <ColoursContext value={colours}>
        <Box style={[styles.content, backdrop ? { paddingTop: 0, backgroundColor: colours.page } : null]}>
          <Box style={stacked ? styles.stackedHead : styles.head}>
            {leading}
            <Box style={[styles.titles, !stacked && styles.beside]}>
              <Text
                variant={title.length > LONG_TITLE && !stacked ? 'title' : 'display'}
                level={2}
                maxFontSizeMultiplier={LARGE_TEXT_SCALE}
              >
                {title}
              </Text>
              {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
            </Box>
          </Box>
          {pills ? <Cluster>{pills}</Cluster> : null}
          {children}
        </Box>
      </ColoursContext>
    </Box>
  );
}

const styles = StyleSheet.create({
  // A model stands in the middle of its photo, so the words go below it and not over it.
  photo: { position: 'relative', width: '100%', aspectRatio: 3 / 2 },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: { padding: SPACE.lg, gap: SPACE.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stackedHead: { alignItems: 'flex-start', gap: SPACE.md },
  titles: { maxWidth: '100%', gap: SPACE.hair },
  beside: { flex: 1 },
});

import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { useLayout, useTextScale } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import type { TabsProps } from '@/platform/navigators';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import { type Destination, MORE, TABS } from './destinations';
import { lazyPart } from './lazy-screens';

const ActivitySlot = lazyPart((screens) => screens.ActivitySlot);

/** What the labels need at their usual size. They grow until they fill the bar. */
const LABELS_WIDTH = 290;
/** Enlarged, a label of more letters than this is wider than its icon, and takes more of the bar. */
const LONG_LABEL = { letters: 6, share: 1.6 };

function routeOf({ key, href }: Destination): string {
  return href === '/' ? 'index' : key;
}

function Tab({
  place,
  current,
  onOpen,
}: {
  place: Destination;
  current: boolean;
  onOpen: (place: Destination) => void;
}): ReactNode {
  const styles = useStyles();
  const tone = current ? 'accent' : 'muted';
  const largest = Math.max(1, useLayout().screenWidth / LABELS_WIDTH);
  const flex = useTextScale() > 1 && place.label.length > LONG_LABEL.letters ? LONG_LABEL.share : 1;
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      feedback="fade"
      onPress={() => onOpen(place)}
      style={[styles.tab, { flex }]}
      testID={`nav-${place.key}`}
    >
      <Box style={[styles.glyph, current && styles.current]}>
        <Icon name={place.key} tone={tone} />
      </Box>
      <Text
        variant={current ? 'label' : 'caption'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={largest}
      >
        {place.label}
      </Text>
    </Touchable>
  );
}

/** It goes by route name, which spares the router matching an address against every route. */
export default function TabBar({ current, onOpen }: ComponentProps<TabsProps['Bar']>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const open = (place: Destination): void => onOpen(routeOf(place));
  if (useLayout().wide) return null;
  return (
    <Box style={[styles.bar, { paddingBottom: bottom }]}>
      <ActivitySlot />
      <Box role="tablist" aria-label="Main" style={styles.tabs}>
        {[...TABS, MORE].map((place) => (
          <Tab key={place.key} place={place} current={routeOf(place) === current} onOpen={open} />
        ))}
      </Box>
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { backgroundColor: colours.card, borderTopWidth: HAIRLINE, borderColor: colours.border },
  tabs: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    gap: SPACE.hair,
    paddingVertical: SPACE.xs + SPACE.hair,
    outlineOffset: -SPACE.hair,
  },
  glyph: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  current: { backgroundColor: colours.wash },
}));

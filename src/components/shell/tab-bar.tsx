import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import { type Destination, MORE, TABS, useDestinations } from './destinations';
import { lazyPart } from './lazy-screens';

const ActivitySlot = lazyPart((screens) => screens.ActivitySlot);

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
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      feedback="fade"
      onPress={() => onOpen(place)}
      style={styles.tab}
      testID={`nav-${place.key}`}
    >
      <View style={[styles.glyph, current && styles.current]}>
        <Icon name={place.key} tone={tone} />
      </View>
      <Text
        variant={current ? 'label' : 'caption'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {place.label}
      </Text>
    </Touchable>
  );
}

export default function TabBar(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isCurrent, open } = useDestinations();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <ActivitySlot />
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {[...TABS, MORE].map((place) => (
          <Tab key={place.key} place={place} current={isCurrent(place)} onOpen={open} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { backgroundColor: colours.card, borderTopWidth: HAIRLINE, borderColor: colours.border },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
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

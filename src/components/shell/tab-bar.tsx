import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import { type Destination, MORE, TABS } from './destinations';
import { lazyPart } from './lazy-screens';

const ActivitySlot = lazyPart((screens) => screens.ActivitySlot);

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
        allowFontScaling={false}
      >
        {place.label}
      </Text>
    </Touchable>
  );
}

/** It goes by route name, which spares the router matching an address against every route. */
export default function TabBar({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const current = state.routes[state.index].name;
  const open = (place: Destination): void => navigation.navigate(routeOf(place));
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <ActivitySlot />
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {[...TABS, MORE].map((place) => (
          <Tab key={place.key} place={place} current={routeOf(place) === current} onOpen={open} />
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

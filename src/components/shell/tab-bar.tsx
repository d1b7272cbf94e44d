import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import { MORE, TABS, useDestinations } from './destinations';
import { lazyPart } from './lazy-screens';

const ActivitySlot = lazyPart((screens) => screens.ActivitySlot);

export default function TabBar(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isCurrent, open } = useDestinations();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <ActivitySlot />
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {[...TABS, MORE].map((place) => {
          const current = isCurrent(place);
          const tone = current ? 'accent' : 'muted';
          return (
            <Touchable
              key={place.key}
              role="tab"
              aria-selected={current}
              feedback="fade"
              onPress={() => open(place)}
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
        })}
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

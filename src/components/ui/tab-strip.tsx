import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, ICON, SIZE, SPACE } from '@/theme/tokens';

import Icon from './icon';
import type { Option } from './option';
import Text from './text';
import Touchable from './touchable';

/** The labels of `PageTabs`. Short of room, they scroll and keep the open one in the middle. */
export default function TabStrip<V extends string>({
  label,
  tabs,
  value,
  onChange,
  width,
}: {
  label: string;
  tabs: readonly Option<V>[];
  value: V;
  onChange: (value: V) => void;
  width: number;
}): ReactNode {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const centre = centres[value] ?? 0;
  const [seenLast, setSeenLast] = useState(false);
  // The screen's edge can fall between two labels, and then nothing else shows that there are more.
  const lastHiddenBy = Math.max(...Object.values(centres)) - width;

  useEffect(
    () => strip.current?.scrollTo({ x: Math.max(0, centre - width / 2), animated: false }),
    [centre, width],
  );

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setSeenLast(nativeEvent.contentOffset.x >= lastHiddenBy)}
        style={styles.strip}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentres((held) => ({ ...held, [tab.value]: layout.x + layout.width / 2 }))
            }
            style={[styles.tab, tab.value === value && styles.open]}
            testID={`tab-${tab.value}`}
          >
            <Text variant="heading" tone={tab.value === value ? 'accent' : 'muted'}>
              {tab.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {lastHiddenBy > 0 && !seenLast && (
        <View style={styles.more}>
          <Icon name="chevron-right" size={ICON.sm} tone="muted" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colours.card,
    borderBottomWidth: HAIRLINE,
    borderColor: colours.border,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: SPACE.hair,
    borderColor: 'transparent',
    outlineOffset: -SPACE.hair,
  },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: HAIRLINE,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colours.card,
  },
  open: { borderColor: colours.accent },
}));

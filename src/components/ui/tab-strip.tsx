import { type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { useOnChange } from '@/hooks/use-on-change';
import { sumBy } from '@/lib/lists/sum-by';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, SIZE, SPACE } from '@/theme/tokens';

import Icon from './icon';
import type { Option } from './option';
import Text from './text';
import Touchable from './touchable';

/** A tab's padding, as so many letters. */
const PADDING_LETTERS = 3;

/** How far along the strip a tab's middle is. Going by its letters is near enough, and needs no measuring. */
function centreShare<V extends string>(tabs: readonly Option<V>[], value: V): number {
  const lettersOf = ({ label }: Option<V>): number => label.length + PADDING_LETTERS;
  const index = tabs.findIndex((tab) => tab.value === value);
  const ends = sumBy(tabs.slice(0, index), lettersOf) + sumBy(tabs.slice(0, index + 1), lettersOf);
  return ends / 2 / sumBy(tabs, lettersOf);
}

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
  const [length, setLength] = useState(0);
  const [seenLast, setSeenLast] = useState(false);
  const centre = length * centreShare(tabs, value);
  // The screen's edge can fall between two labels, and then nothing else shows that there are more.
  const lastHiddenBy = length * centreShare(tabs, tabs[tabs.length - 1].value) - width;
  const offset = Math.max(0, centre - width / 2);

  useOnChange(offset, () => strip.current?.scrollTo({ x: offset, animated: false }));

  return (
    <Box style={styles.frame}>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setSeenLast(nativeEvent.contentOffset.x >= lastHiddenBy)}
        onContentSizeChange={setLength}
        style={styles.strip}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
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
        <Box style={styles.more}>
          <Icon name="chevron-right" size={ICON.sm} tone="muted" />
        </Box>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: { position: 'relative' },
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

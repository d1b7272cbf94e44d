import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SyncIndicator from '@/components/account/sync-indicator';
import Icon from '@/components/ui/icon';
import Logo from '@/components/ui/logo';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

import { type Destination, FURTHER, TABS, useDestinations } from './destinations';
import { lazyPart } from './lazy-screens';

const ActivitySlot = lazyPart((screens) => screens.ActivitySlot);
const WaitingCount = lazyPart((screens) => screens.WaitingCount);

export default function SideRail(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isCurrent, open } = useDestinations();

  function renderLink(place: Destination): ReactNode {
    const current = isCurrent(place);
    return (
      <Touchable
        key={place.key}
        aria-current={current ? 'page' : undefined}
        feedback={current ? 'fade' : 'wash'}
        onPress={() => open(place)}
        style={[styles.link, current && styles.current]}
        testID={`nav-${place.key}`}
      >
        <Icon name={place.key} tone={current ? 'accent' : 'muted'} />
        <Text
          variant={current ? 'strong' : 'body'}
          tone={current ? 'accent' : 'text'}
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          style={styles.label}
        >
          {place.label}
        </Text>
        {place.key === 'social' && <WaitingCount />}
      </Touchable>
    );
  }

  return (
    <Box
      role="navigation"
      aria-label="Main"
      style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Box style={styles.brand}>
        <Logo size={ICON.xl} />
        <Text variant="title" tone="accent" allowFontScaling={false}>
          Sprueborn
        </Text>
      </Box>
      <ScrollView>
        <Box style={styles.group}>{TABS.map(renderLink)}</Box>
        {FURTHER.map(({ title, places }) => (
          <Box key={title} style={[styles.group, styles.ruled]}>
            {places.map(renderLink)}
          </Box>
        ))}
      </ScrollView>
      <ActivitySlot />
      <SyncIndicator form="line" />
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  rail: {
    width: SIZE.rail,
    backgroundColor: colours.card,
    borderRightWidth: HAIRLINE,
    borderColor: colours.border,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    height: SIZE.header,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colours.border,
  },
  group: { gap: SPACE.hair, marginHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  ruled: { borderTopWidth: HAIRLINE, borderColor: colours.rule },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  current: { backgroundColor: colours.wash },
  label: { flex: 1 },
}));

import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Svg } from 'react-native-svg';

import Button from '@/components/ui/button';
import { useCardStyles } from '@/components/ui/card-styles';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { useBusy } from '@/hooks/use-busy';
import { useToday } from '@/hooks/use-today';
import { boughtByDay, finishedByDay } from '@/lib/collection/by-day';
import { monthOf } from '@/lib/dates/days';
import { monthLabel } from '@/lib/dates/labels';
import { earliestMonth, shiftMonth } from '@/lib/dates/months';
import { describeRecap, recapOf } from '@/lib/stats/recap';
import type { Scope } from '@/lib/stats/scope';
import { shareFile } from '@/platform/share';
import { pngOf } from '@/platform/svg-picture';
import { SIZE, SPACE } from '@/theme/tokens';

import RecapCard, { CARD } from './recap-card';
import { useMinutesIn } from './use-minutes-in';

/** The bars, tabs and buttons above and below the card. It shrinks so that Share stays in view. */
const ROOM_AROUND = 320;
const NARROWEST = 336;

export default function RecapPage({ scope }: { scope: Scope }): ReactNode {
  const card = useCardStyles();
  const thisMonth = monthOf(useToday());
  const minutes = useMinutesIn(scope);
  const [month, setMonth] = useState(thisMonth);
  const [busy, run] = useBusy();
  const svg = useRef<Svg>(null);
  const frame = useRef<View>(null);
  const recap = recapOf(scope.units, minutes, month, thisMonth);
  const days = [minutes, finishedByDay(scope.units), boughtByDay(scope.units)].flatMap((totals) => [
    ...totals.keys(),
  ]);
  const first = earliestMonth(days.map(monthOf), thisMonth);

  const fitting = ((useWindowDimensions().height - ROOM_AROUND) * CARD.width) / CARD.height;
  const maxWidth = Math.min(SIZE.listPane, Math.max(NARROWEST, fitting));

  async function share(): Promise<void> {
    const content = await pngOf({ svg: svg.current, frame: frame.current });
    await shareFile({ title: `Sprueborn recap ${monthLabel(month)}`, kind: 'png', content });
  }

  return (
    <View style={[styles.page, { maxWidth }]}>
      <View
        ref={frame}
        accessible
        role="img"
        aria-label={describeRecap(recap)}
        style={[card.only, styles.frame]}
        testID="card-recap"
      >
        <RecapCard recap={recap} ref={svg} />
      </View>
      <View style={styles.controls}>
        <IconButton
          outlined
          icon="chevron-left"
          label="Earlier month"
          disabled={month <= first}
          onPress={() => setMonth(shiftMonth(month, -1))}
          testID="button-earlier"
        />
        <Button
          icon="share-variant-outline"
          label="Share this month"
          busy={busy}
          onPress={() => run(share)}
          style={styles.share}
          testID="button-share-recap"
        />
        <IconButton
          outlined
          icon="chevron-right"
          label="Later month"
          disabled={month >= thisMonth}
          onPress={() => setMonth(shiftMonth(month, 1))}
          testID="button-later"
        />
      </View>
      <Text variant="caption" tone="muted" centred>
        Each ray is a day: longer for more painting, and green where you finished a model. The picture shows
        no prices.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', alignSelf: 'center', gap: SPACE.md },
  frame: { aspectRatio: CARD.width / CARD.height },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  share: { flex: 1 },
});

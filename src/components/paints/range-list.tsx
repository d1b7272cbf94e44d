import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import Row from '@/components/ui/row';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import type { PaintRange } from '@/lib/paints/library';
import { counted, joinFacts } from '@/lib/text/counted';
import { RADIUS, SIZE } from '@/theme/tokens';

import { rangeHref } from './links';
import { useOwnedCount } from './use-owned-count';

/** How far through a range the paints on its tile are. */
const STRIPES = [0.1, 0.35, 0.6, 0.85];

function RangeRow({ id, range, paints, position }: PaintRange & { position?: CardPosition }): ReactNode {
  const owned = useOwnedCount(paints);
  return (
    <Row
      position={position}
      title={range}
      facts={joinFacts(counted(paints.length, 'paint'), owned > 0 && `You own ${owned}`)}
      leading={
        <View style={styles.tile}>
          {STRIPES.map((share) => (
            <View
              key={share}
              style={[
                styles.stripe,
                { backgroundColor: paints[Math.floor(share * paints.length)].colourHex ?? undefined },
              ]}
            />
          ))}
        </View>
      }
      chevron
      onPress={() => router.push(rangeHref(id))}
      testID={`row-range-${id}`}
    />
  );
}

/** The library's ranges, folded under their brands. */
export default function RangeList({
  ranges,
  header,
}: {
  ranges: readonly PaintRange[];
  header: ReactNode;
}): ReactNode {
  const brands = groupBy(ranges, ({ brand }) => brand);
  return (
    <CardList
      startFolded
      groups={Array.from(brands, ([title, items]) => ({
        key: title,
        title,
        items,
        count: sumBy(items, ({ paints }) => paints.length),
      }))}
      keyOf={({ id }) => id}
      renderRow={(range, position) => <RangeRow {...range} position={position} />}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.target,
    height: SIZE.target,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
  },
  stripe: { flex: 1 },
});

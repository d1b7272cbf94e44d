import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import type { PaintRange } from '@/lib/paints/library';
import { counted, joinFacts } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { RADIUS, SIZE } from '@/theme/tokens';

import { rangeLink } from './links';
import { useOwnedCount } from './use-owned-count';

/** How far through a range the paints on its tile are. */
const STRIPES = [0.1, 0.35, 0.6, 0.85];

function RangeRow({ id, range, paints }: PaintRange): ReactNode {
  const owned = useOwnedCount(paints);
  return (
    <Row
      title={range}
      facts={joinFacts(counted(paints.length, 'paint'), owned > 0 && `You own ${owned}`)}
      leading={
        <Box style={styles.tile}>
          {STRIPES.map((share) => (
            <Box
              key={share}
              style={[
                styles.stripe,
                { backgroundColor: paints[Math.floor(share * paints.length)].colourHex ?? undefined },
              ]}
            />
          ))}
        </Box>
      }
      chevron
      onPress={() => router.push(rangeLink(id))}
      testID={`row-range-${id}`}
    />
  );
}

/** The library's ranges, folded under their brands. */
export default function RangeList({ ranges }: { ranges: readonly PaintRange[] }): ReactNode {
  const brands = groupBy(ranges, ({ brand }) => brand);
  return Array.from(brands, ([brand, ofBrand]) => (
    <Section
      key={brand}
      ruled
      startFolded
      title={brand}
      count={sumBy(ofBrand, ({ paints }) => paints.length)}
      testID={`section-brand-${brand}`}
    >
      {ofBrand.map((range) => (
        <RangeRow key={range.id} {...range} />
      ))}
    </Section>
  ));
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

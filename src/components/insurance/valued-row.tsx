import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Currency } from '@contract/vocabulary';

import Thumbnail from '@/components/photos/thumbnail';
import Cluster from '@/components/ui/cluster';
import FigureRow from '@/components/ui/figure-row';
import FigureStack from '@/components/ui/figure-stack';
import Text from '@/components/ui/text';
import { factionName } from '@/lib/catalogue/factions';
import { sizeFacts, unitName } from '@/lib/collection/shown-unit';
import { formatMinor } from '@/lib/money/format-money';
import { counted, joinFacts } from '@/lib/text/counted';
import type { ValuedUnit } from '@/lib/valuation/valuation';
import { roleGlyph } from '@/theme/glyphs';

export default function ValuedRow({
  line: { unit, price, minor, photos },
  currency,
  namesFaction,
  showsAlbum,
  ...row
}: Pick<ComponentProps<typeof FigureRow>, 'position' | 'selected' | 'onPress'> & {
  line: ValuedUnit;
  currency: Currency;
  namesFaction: boolean;
  /** Lays every photo out under the name, in place of the tile. */
  showsAlbum: boolean;
}): ReactNode {
  const [first] = photos;
  const pictures = showsAlbum
    ? {
        footer: (
          <Cluster>
            {photos.map((photo) => (
              <Thumbnail key={photo.id} photo={photo} />
            ))}
          </Cluster>
        ),
      }
    : { icon: roleGlyph(unit.role), leading: first && <Thumbnail photo={first} /> };
  return (
    <FigureRow
      title={unitName(unit)}
      facts={joinFacts(
        namesFaction && factionName(unit.factionId),
        sizeFacts(unit),
        unit.location,
        first && counted(photos.length, 'photo'),
      )}
      {...pictures}
      end={
        <FigureStack style={showsAlbum && styles.raised}>
          <Text variant="strong" tone={price ? undefined : 'warning'}>
            {price ? formatMinor(minor, currency) : 'Unpriced'}
          </Text>
          {price?.estimate && (
            <Text variant="caption" tone="muted">
              Estimate
            </Text>
          )}
        </FigureStack>
      }
      testID={`row-valued-${unit.id}`}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ raised: { alignSelf: 'flex-start' } });

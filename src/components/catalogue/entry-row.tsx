import type { ComponentProps, ReactNode } from 'react';

import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import { useHoldings } from '@/hooks/use-holdings';
import { useLargeText } from '@/hooks/use-layout';
import { useSettings } from '@/hooks/use-records';
import type { UnitCatalogue } from '@/lib/catalogue/catalogue';
import { type CatalogueEntry, isBox } from '@/lib/catalogue/catalogue-search';
import { boxFacts, datasheetFacts, entryTitle } from '@/lib/catalogue/entry-facts';
import { roleGlyph } from '@/theme/glyphs';

/** A catalogue unit or box, with what the user already has of it. */
export default function EntryRow({
  entry,
  catalogue,
  facts,
  ...row
}: Omit<ComponentProps<typeof Row>, 'title'> & {
  entry: CatalogueEntry;
  catalogue: UnitCatalogue;
}): ReactNode {
  const holdings = useHoldings(entry);
  const { currency } = useSettings();
  const hasRoomForGlyph = !useLargeText();
  const glyph = isBox(entry) ? 'package-variant-closed' : roleGlyph(entry.role);
  return (
    <Row
      title={entryTitle(entry)}
      facts={facts ?? (isBox(entry) ? boxFacts(entry, catalogue, currency) : datasheetFacts(entry))}
      icon={hasRoomForGlyph ? glyph : undefined}
      badge={holdings ? <Pill label={holdings} tone="success" /> : null}
      testID={`row-entry-${entry.id}`}
      {...row}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import { unitLink } from '@/components/collection/links';
import FewRows from '@/components/ui/few-rows';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useRecordsWhere } from '@/hooks/use-records';
import { useSearchIndex } from '@/hooks/use-search';
import { factionName } from '@/lib/catalogue/factions';
import { describeUnits } from '@/lib/catalogue/holdings';
import { unitName } from '@/lib/collection/shown-unit';
import type { SearchTexts } from '@/lib/search/create-search';
import { counted, joinFacts } from '@/lib/text/counted';
import { roleGlyph } from '@/theme/glyphs';

function textsOf(unit: Saved<'ownedUnit'>): SearchTexts {
  return { name: unit.name, also: [unit.customName] };
}

/** The user's units that a search finds and the catalogue lacks. */
export function useOwnMatches(query: string): Saved<'ownedUnit'>[] {
  const index = useSearchIndex(useRecordsWhere('ownedUnit', 'catalogUnitId', null), textsOf);
  return query ? index.find(query) : [];
}

export default function OwnMatches({ units }: { units: readonly Saved<'ownedUnit'>[] }): ReactNode {
  return (
    <Section ruled title="Units of your own" count={units.length} testID="section-own-matches">
      <FewRows
        items={units}
        renderRow={(unit) => (
          <Row
            key={unit.id}
            icon={roleGlyph(unit.role)}
            title={unitName(unit)}
            facts={joinFacts(factionName(unit.factionId), counted(unit.models, 'model'))}
            badge={<Pill label={describeUnits([unit])} tone="success" />}
            chevron
            onPress={() => router.push(unitLink(unit.id))}
          />
        )}
      />
    </Section>
  );
}

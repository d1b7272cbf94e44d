import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import { armyLink } from '@/components/armies/links';
import { unitLink } from '@/components/collection/links';
import UnitRow from '@/components/collection/unit-row';
import FewRows from '@/components/ui/few-rows';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useRecord } from '@/hooks/use-records';

function TargetRow({ id }: { id: string }): ReactNode {
  const unit = useRecord('ownedUnit', id);
  const army = useRecord('army', id);
  if (unit) return <UnitRow unit={unit} onPress={() => router.push(unitLink(id))} />;
  return (
    army && (
      <Row
        icon="armies"
        title={army.name}
        facts="Army recipe"
        chevron
        onPress={() => router.push(armyLink(id, 'recipe'))}
      />
    )
  );
}

/** The units and armies whose recipes call for a paint. */
export default function UsedInSection({ recipes }: { recipes: readonly Saved<'recipe'>[] }): ReactNode {
  return (
    <Section
      title="In recipes"
      icon="file-document-outline"
      count={recipes.length}
      ruled
      testID="section-used-in"
    >
      <FewRows items={recipes} renderRow={({ targetId }) => <TargetRow key={targetId} id={targetId} />} />
    </Section>
  );
}

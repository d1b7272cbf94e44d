import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import { armyLink } from '@/components/armies/links';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useRecord, useRecordsWhere } from '@/hooks/use-records';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { fieldsUnit, writtenIds } from '@/lib/paints/recipes';

import RecipeSection from './recipe-section';
import StepRow from './step-row';

function SharedRecipe({ army, startFolded }: { army: Saved<'army'>; startFolded: boolean }): ReactNode {
  const steps = useRecord('recipe', army.id)?.steps ?? [];
  return (
    <Section
      ruled
      title={`${army.name} recipe`}
      icon="armies"
      count={steps.length}
      startFolded={startFolded}
      testID={`section-army-recipe-${army.id}`}
    >
      {steps.map((step, index) => (
        <StepRow key={step.id} step={step} number={index + 1} />
      ))}
      <Row
        title="Open the army to edit it"
        tone="accent"
        chevron
        onPress={() => router.push(armyLink(army.id, 'recipe'))}
      />
    </Section>
  );
}

/** A unit's own recipe, then those of the armies that field it, newest first. */
export default function UnitRecipes({ unit }: { unit: OwnedUnit }): ReactNode {
  const alike = useRecordsWhere('ownedUnit', 'catalogUnitId', unit.catalogUnitId);
  const armies = useRecordsWhere('army', 'system', unit.system);
  const written = writtenIds(useRecordsWhere('recipe', 'scope', 'army'));
  const sharing = armies.filter((army) => written.has(army.id) && fieldsUnit(army, unit.id, alike)).reverse();
  return (
    <>
      <RecipeSection key={unit.id} target={{ scope: 'unit', targetId: unit.id }} factionId={unit.factionId} />
      {sharing.map((army, index) => (
        <SharedRecipe key={army.id} army={army} startFolded={index > 0} />
      ))}
    </>
  );
}

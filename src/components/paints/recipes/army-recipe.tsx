import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import LockedFeature from '@/components/ui/locked-feature';
import { useRecord } from '@/hooks/use-records';
import { useFeature } from '@/hooks/use-workspace';

import RecipeSection from './recipe-section';

/** The recipe that an army's units share. After a downgrade, one that has steps stays. */
export default function ArmyRecipe({ army }: { army: Saved<'army'> }): ReactNode {
  const unlocked = useFeature('armyRecipes');
  const written = Boolean(useRecord('recipe', army.id)?.steps.length);
  return (
    <>
      <LockedFeature feature="armyRecipes" compact={written} />
      {(unlocked || written) && (
        <RecipeSection
          target={{ scope: 'army', targetId: army.id }}
          factionId={army.factionId}
          locked={!unlocked}
        />
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import PartGate from '@/components/ui/part-gate';
import MissingRecord from '@/components/ui/records/missing-record';
import RecordActions from '@/components/ui/records/record-actions';
import Screen from '@/components/ui/screen';
import { workbenchLink } from '@/components/workbench/links';
import { useEditor } from '@/hooks/use-editor';
import { usePart } from '@/hooks/use-part';
import { useRecord, useRecords } from '@/hooks/use-records';
import { paintLibraryPart } from '@/lib/paints/library';
import { readStep } from '@/lib/paints/recipes';

import PaintDialog from './paint-dialog';
import PaintHero from './paint-hero';
import PaintMatches from './paint-matches';
import UsedInSection from './used-in-section';

const BACK = workbenchLink('paints');

/** Any paint: the user's, the library's, or a deleted one that a recipe remembers. Without `id`, the route's. */
export default function PaintScreen({ id: paneId }: { id?: string }): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const id = paneId ?? params.id;
  const held = useRecord('paint', id);
  const editor = useEditor();
  const { data: library } = usePart(paintLibraryPart);
  const recipes = useRecords('recipe').filter(({ steps }) => steps.some(({ paintId }) => paintId === id));
  const step = recipes[0]?.steps.find(({ paintId }) => paintId === id);
  const listed = library?.paints.find((paint) => paint.id === id);
  const paint = held ?? listed ?? (step && readStep(step, held).paint);

  return (
    <Screen
      title="Paint"
      back={BACK}
      actions={held && <RecordActions type="paint" id={id} noun="paint" back={BACK} onEdit={editor.open} />}
      testID="screen-paint"
    >
      {paint ? (
        <>
          <PaintHero paint={{ ...listed, ...paint }} />
          <PaintMatches paint={paint} />
          {recipes.length > 0 && <UsedInSection recipes={recipes} />}
        </>
      ) : (
        <PartGate part={paintLibraryPart}>{() => <MissingRecord noun="paint" />}</PartGate>
      )}
      {held && editor.isOpen && <PaintDialog paint={held} onClose={editor.close} />}
    </Screen>
  );
}

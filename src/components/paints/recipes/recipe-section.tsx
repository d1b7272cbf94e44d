import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeStep } from '@contract/records/paints.schema';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import IconButton from '@/components/ui/icon-button';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { Paint } from '@/lib/paints/paint';
import { Box } from '@/platform/elements/box';
import { moveStep, type RecipeTarget, saveStep } from '@/repositories/recipes';
import { SPACE } from '@/theme/tokens';

import CopyRecipeDialog from './copy-recipe-dialog';
import StepDialog from './step-dialog';
import StepRow from './step-row';

const PROMPTS = {
  unit: 'Write down each paint in order, so that the next squad matches this one.',
  army: 'Write the scheme once, and every unit in this army shows it.',
};

function MoveButtons({
  number,
  of,
  onMove,
}: {
  number: number;
  of: number;
  onMove: (by: -1 | 1) => void;
}): ReactNode {
  return (
    <>
      <IconButton
        icon="chevron-up"
        label={`Move step ${number} up`}
        disabled={number === 1}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move step ${number} down`}
        disabled={number === of}
        onPress={() => onMove(1)}
      />
    </>
  );
}

/** A unit's or an army's recipe, to read and to edit. */
export default function RecipeSection({
  target,
  factionId,
  locked,
}: {
  target: RecipeTarget;
  factionId: string | null;
  /** The plan lacks it, so it takes no more steps. */
  locked?: boolean;
}): ReactNode {
  const save = useSave();
  const steps = useRecord('recipe', target.targetId)?.steps ?? [];
  const editor = useEditor<RecipeStep>();
  const copier = useEditor();
  const [unlocked, setUnlocked] = useState(false);
  const reordering = unlocked && steps.length > 1;

  const move = (id: string, by: -1 | 1): unknown => save((workspace) => moveStep(workspace, target, id, by));
  const substitute = ({ id, note }: RecipeStep, paint: Paint): unknown =>
    save((workspace) => saveStep(workspace, target, { id, paint, note }), {
      done: `The step now uses ${paint.name}`,
      undo: true,
    });

  return (
    <Section
      ruled
      title="Recipe"
      icon="water-outline"
      count={steps.length || undefined}
      action={
        steps.length > 1 && (
          <Button
            kind="text"
            label={reordering ? 'Done' : 'Reorder'}
            onPress={() => setUnlocked(!reordering)}
            testID="button-reorder-steps"
          />
        )
      }
      testID="section-recipe"
    >
      {steps.map((step, index) => (
        <StepRow
          key={step.id}
          step={step}
          number={index + 1}
          brief={reordering}
          onPress={() => editor.open(step)}
          onSubstitute={(paint) => substitute(step, paint)}
          trailing={
            reordering && (
              <MoveButtons number={index + 1} of={steps.length} onMove={(by) => move(step.id, by)} />
            )
          }
        />
      ))}
      <Box style={styles.foot}>
        {steps.length === 0 && <Text tone="muted">{PROMPTS[target.scope]}</Text>}
        <Cluster>
          {!locked && (
            <Button
              kind="outlined"
              icon="plus"
              label="Add a step"
              onPress={() => editor.open()}
              testID="button-add-step"
            />
          )}
          {steps.length > 0 && (
            <Button
              kind="text"
              icon="content-copy"
              label="Copy to units"
              onPress={() => copier.open()}
              testID="button-copy-recipe"
            />
          )}
        </Cluster>
        {steps.length > 0 && (
          <Text variant="caption" tone="muted">
            Colours are approximate. Paints that you lack are on your shopping list.
          </Text>
        )}
      </Box>
      {editor.isOpen && <StepDialog target={target} step={editor.record} onClose={editor.close} />}
      {copier.isOpen && (
        <CopyRecipeDialog recipeId={target.targetId} factionId={factionId} onClose={copier.close} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ foot: { padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.sm } });

import type { ReactNode } from 'react';

import { STAGES, type Status } from '@contract/vocabulary';

import StatusChoices from '@/components/collection/status-choices';
import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog';
import { STATUS_LABELS } from '@/constants/labels';
import { useEditor } from '@/hooks/use-editor';
import { useUnitActions } from '@/hooks/use-unit-actions';
import { nextStatus } from '@/lib/collection/moves';
import { isOwned, type OwnedUnit } from '@/lib/collection/shown-unit';
import { tallyOf } from '@/lib/collection/tally';
import { sumBy } from '@/lib/lists/sum-by';
import { counted, formatCount } from '@/lib/text/counted';

/** Moves a batch on together: its least advanced models by one stage, or all of them to any. */
export default function BatchMoves({ units }: { units: readonly OwnedUnit[] }): ReactNode {
  const actions = useUnitActions();
  const chooser = useEditor();
  const { stages, models } = tallyOf(units);
  const ids = units.filter(isOwned).map(({ id }) => id);
  const from = STAGES.find((stage) => stages[stage] > 0);
  if (!from) return null;
  const next = nextStatus(from);

  function moveAll(to: Status): void {
    chooser.close();
    const moved = sumBy(STAGES, (stage) => (stage === to ? 0 : stages[stage]));
    void actions.moveAll(counted(moved, 'model'), ids, { to });
  }

  return (
    <>
      {next && (
        <Button
          icon="arrow-right"
          label={`Move ${formatCount(stages[from])} ${STATUS_LABELS[from]} to ${STATUS_LABELS[next]}`}
          onPress={() => actions.moveAll(counted(stages[from], 'model'), ids, { from, to: next })}
          testID="button-advance-batch"
        />
      )}
      <Button
        kind="text"
        label="Move every model to…"
        onPress={() => chooser.open()}
        testID="button-move-batch"
      />
      {chooser.isOpen && (
        <Dialog title={`Move ${counted(models, 'model')}`} dismissLabel="Cancel" onClose={chooser.close}>
          <StatusChoices
            suggested={next}
            isPointless={(to) => to === 'wishlist' || stages[to] === models}
            noteOf={(to) =>
              to !== 'finished' && stages.finished > 0
                ? `Unfinishes ${formatCount(stages.finished)}`
                : undefined
            }
            onChoose={moveAll}
          />
        </Dialog>
      )}
    </>
  );
}

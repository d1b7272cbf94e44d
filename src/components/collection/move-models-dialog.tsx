import { type ReactNode, useState } from 'react';

import { type Stage, STAGES, type Status } from '@contract/vocabulary';

import Chip from '@/components/ui/chip';
import ChoiceChips from '@/components/ui/choice-chips';
import Cluster from '@/components/ui/cluster';
import Dialog from '@/components/ui/dialog';
import Field from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import StageMark from '@/components/ui/stage-mark';
import Stepper from '@/components/ui/stepper';
import { STATUS_LABELS } from '@/constants/labels';
import { useRecord } from '@/hooks/use-records';
import { useUnitActions } from '@/hooks/use-unit-actions';
import { effectOf, type Move, nextStatus } from '@/lib/collection/moves';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { formatCount } from '@/lib/text/counted';

import StatusChoices from './status-choices';

function sourcesOf({ stages }: OwnedUnit): Option<Stage | 'any'>[] {
  const held = STAGES.filter((stage) => stages[stage] > 0).map((stage) => ({
    value: stage,
    label: `${formatCount(stages[stage])} ${STATUS_LABELS[stage]}`,
    leading: <StageMark status={stage} />,
  }));
  return held.length > 1 ? [{ value: 'any', label: 'Any stage' }, ...held] : [];
}

/** Moves one, some or all of a unit's models, and saves. It opens on all of them, so one more tap is enough. */
export default function MoveModelsDialog({
  unitId,
  startFrom,
  onClose,
}: {
  unitId: string;
  startFrom?: Stage;
  onClose: () => void;
}): ReactNode {
  const unit = useRecord('ownedUnit', unitId);
  const actions = useUnitActions();
  const [from, setFrom] = useState(startFrom);
  const [wanted, setWanted] = useState(Infinity);
  if (!unit) return null;

  const sources = sourcesOf(unit);
  const available = from ? unit.stages[from] : unit.models;
  const count = Math.min(wanted, available);
  const moveTo = (to: Status): Move => ({ to, from, count });

  const next = nextStatus(from ?? unit.status);

  const noteOf = (to: Status): string => {
    if (to === 'wishlist') return count < unit.models ? 'Whole unit only' : '';
    const { back } = effectOf(unit, moveTo(to));
    // Where the models stand apart, a move that looks like progress may take some of them back.
    if (back > 0 && sources.length > 0) return `${formatCount(back)} ${back === 1 ? 'goes' : 'go'} back`;
    return unit.stages[to] > 0 ? `${formatCount(unit.stages[to])} here now` : '';
  };

  const isPointless = (to: Status): boolean => {
    const { on, back } = effectOf(unit, moveTo(to));
    return on + back === 0 || (to === 'wishlist' && count < unit.models);
  };

  return (
    <Dialog title={unitName(unit)} onClose={onClose} dismissLabel="Cancel" testID="dialog-move">
      {sources.length > 0 && (
        <ChoiceChips
          label="From"
          options={sources}
          value={from ?? 'any'}
          onChange={(source) => setFrom(source === 'any' ? undefined : source)}
          testID="chips-move-from"
        />
      )}
      {available > 1 && (
        <Field label="Models to move">
          <Cluster>
            <Stepper
              label="models to move"
              value={count}
              min={1}
              max={available}
              onChange={setWanted}
              testID="stepper-move"
            />
            <Chip label="One" onPress={() => setWanted(1)} testID="chip-move-one" />
            {available > 3 && <Chip label="Half" onPress={() => setWanted(Math.floor(available / 2))} />}
            <Chip label="All" onPress={() => setWanted(Infinity)} testID="chip-move-all" />
          </Cluster>
        </Field>
      )}
      <Field label="Move to">
        <StatusChoices
          suggested={next && effectOf(unit, moveTo(next)).back === 0 ? next : undefined}
          noteOf={noteOf}
          isPointless={isPointless}
          onChoose={(to) => {
            onClose();
            void actions.move(unit, moveTo(to));
          }}
        />
      </Field>
    </Dialog>
  );
}

import type { ComponentProps, ReactNode } from 'react';

import NotSyncedPill from '@/components/account/not-synced-pill';
import LazySwipeRow from '@/components/gestures/lazy-swipe-row';
import type { SwipeAction } from '@/components/gestures/swipe-row';
import Thumbnail from '@/components/photos/thumbnail';
import type { CardPosition } from '@/components/ui/card-styles';
import Pill from '@/components/ui/pill';
import { STATUS_LABELS } from '@/constants/labels';
import { useCover } from '@/hooks/use-photos';
import { useRecord } from '@/hooks/use-records';
import { useUnitActions } from '@/hooks/use-unit-actions';
import { onwardMove } from '@/lib/collection/moves';
import { type OwnedUnit, tagFacts } from '@/lib/collection/shown-unit';
import { joinFacts } from '@/lib/text/counted';

import UnitRow from './unit-row';

export type RowParts = Pick<ComponentProps<typeof UnitRow>, 'facts' | 'note' | 'footer' | 'end'>;

/** A row of the user's own collection. Its handlers take the id, so one unit's change redraws only its row. */
export default function EditableUnitRow({
  unit: listed,
  position,
  partsOf,
  needsRepair,
  selected,
  checked,
  onOpen,
  onMove,
  onToggle,
}: {
  unit: OwnedUnit;
  position: CardPosition | undefined;
  partsOf: ((unit: OwnedUnit) => RowParts) | undefined;
  needsRepair: boolean;
  selected: boolean;
  /** Undefined while there is no selection. */
  checked: boolean | undefined;
  onOpen: (id: string) => void;
  onMove: (id: string) => void;
  onToggle: (id: string) => void;
}): ReactNode {
  // Its list is regrouped at low priority, after the row itself has shown the change.
  const unit = useRecord('ownedUnit', listed.id) ?? listed;
  const actions = useUnitActions();
  const cover = useCover(unit.id);
  const selecting = checked !== undefined;
  const onward = onwardMove(unit);
  const swipes: { start?: SwipeAction; end: SwipeAction } = {
    start: onward && {
      label: STATUS_LABELS[onward.to],
      icon: 'arrow-right',
      onSwipe: () => actions.move(unit, onward),
    },
    end: { label: 'Delete', icon: 'delete-outline', tone: 'danger', onSwipe: () => actions.remove(unit) },
  };

  return (
    <LazySwipeRow {...(!selecting && swipes)}>
      <UnitRow
        unit={unit}
        note={joinFacts(unit.location, tagFacts(unit))}
        leading={cover && <Thumbnail photo={cover} />}
        position={position}
        badge={
          <>
            {needsRepair && <Pill label="Repair" icon="wrench-outline" tone="warning" />}
            <NotSyncedPill type="ownedUnit" id={unit.id} />
          </>
        }
        selected={selected}
        checked={checked}
        onPress={() => (selecting ? onToggle(unit.id) : onOpen(unit.id))}
        onLongPress={() => onToggle(unit.id)}
        onMove={selecting ? undefined : () => onMove(unit.id)}
        {...partsOf?.(unit)}
      />
    </LazySwipeRow>
  );
}

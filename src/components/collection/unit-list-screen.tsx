import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, use, useState } from 'react';

import { gesturesPart } from '@/components/gestures/gestures-part';
import type { CardPosition } from '@/components/ui/card-styles';
import IconButton from '@/components/ui/icon-button';
import PartGate from '@/components/ui/part-gate';
import Screen from '@/components/ui/screen';
import SplitView, { DetailPaneContext } from '@/components/ui/split-view';
import { useAwaitingRepair } from '@/hooks/use-awaiting-repair';
import { useLayout } from '@/hooks/use-layout';
import { useRecord } from '@/hooks/use-records';
import { useSelection } from '@/hooks/use-selection';
import type { OwnedUnit } from '@/lib/collection/shown-unit';

import BatchBar from './batch/batch-bar';
import BatchHeader from './batch/batch-header';
import { unitLink } from './links';
import MoveModelsDialog from './move-models-dialog';
import EditableUnitRow, { type RowParts } from './editable-unit-row';
import UnitDetail from './unit/unit-detail';

/** A screen of the user's units, whose rows open, move models, swipe and are selected for batch changes. */
export default function UnitListScreen({
  units,
  partsOf,
  renderList,
  actions,
  fab,
  ...screen
}: Omit<ComponentProps<typeof Screen>, 'children' | 'header' | 'footer' | 'scroll'> & {
  /** What "Select all" selects. */
  units: readonly OwnedUnit[];
  partsOf?: (unit: OwnedUnit) => RowParts;
  renderList: (renderRow: (unit: OwnedUnit, position?: CardPosition) => ReactNode) => ReactNode;
}): ReactNode {
  const selection = useSelection();
  const awaitingRepair = useAwaitingRepair();
  const isBesideList = use(DetailPaneContext);
  const canSplit = !isBesideList && !screen.wide;
  const splits = useLayout().wide && canSplit;
  const [openId, setOpenId] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const shown = useRecord('ownedUnit', openId);
  const shownId = splits ? shown?.id : undefined;
  const open = splits ? setOpenId : openUnitScreen;

  const rows = renderList((unit, position) => (
    <EditableUnitRow
      unit={unit}
      position={position}
      partsOf={partsOf}
      needsRepair={awaitingRepair.has(unit.id)}
      selected={unit.id === shownId}
      checked={selection.active ? selection.ids.has(unit.id) : undefined}
      onOpen={open}
      onMove={setMovingId}
      onToggle={selection.toggle}
    />
  ));

  const list = (
    <Screen
      scroll={false}
      header={selection.active && <BatchHeader selection={selection} listed={units} />}
      actions={
        <>
          {actions}
          {units.length > 0 && (
            <IconButton
              icon="check-circle-outline"
              label="Select units"
              onPress={() => selection.select([])}
              testID="button-select"
            />
          )}
        </>
      }
      fab={!selection.active && fab}
      footer={selection.active && <BatchBar ids={selection.ids} onDone={selection.end} />}
      {...screen}
    >
      <PartGate part={gesturesPart} subject="The list" page>
        {() => rows}
      </PartGate>
      {movingId && <MoveModelsDialog unitId={movingId} onClose={() => setMovingId(undefined)} />}
    </Screen>
  );

  if (!canSplit) return list;
  return (
    <SplitView
      list={list}
      detail={shown && <UnitDetail key={shown.id} unit={shown} />}
      link={shown && unitLink(shown.id)}
      isEmpty={units.length === 0 && !shown}
      hint="Choose a unit to see it here."
    />
  );
}

function openUnitScreen(id: string): void {
  router.navigate(unitLink(id));
}

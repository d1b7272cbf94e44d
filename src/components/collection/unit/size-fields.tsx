import type { ReactNode } from 'react';

import { INPUT_LIMITS } from '@contract/input-limits';

import Field from '@/components/ui/field';
import FieldRow from '@/components/ui/field-row';
import Stepper from '@/components/ui/stepper';
import { useSave } from '@/hooks/use-save';
import { type UnitCount, withQuantity } from '@/lib/collection/resize';
import { type OwnedUnit, sizeFacts } from '@/lib/collection/shown-unit';
import { editUnit } from '@/repositories/units';

export default function SizeFields({ unit }: { unit: OwnedUnit }): ReactNode {
  const save = useSave();
  const { id, quantity, models } = unit;
  const hasRoomForCopy = withQuantity(unit, quantity + 1).models <= INPUT_LIMITS.models;

  function resize(size: UnitCount): void {
    // Models that leave take their progress with them, which stepping back up would not return.
    const notice = size.models < models ? { done: `Now ${sizeFacts(size)}`, undo: true } : undefined;
    void save((workspace) => editUnit(workspace, id, size), notice);
  }

  return (
    <FieldRow>
      <Field label="Quantity" hint="Copies of this unit">
        <Stepper
          label="Quantity"
          value={quantity}
          min={1}
          max={hasRoomForCopy ? INPUT_LIMITS.quantity : quantity}
          onChange={(next) => resize(withQuantity(unit, next))}
          testID="stepper-quantity"
        />
      </Field>
      <Field label="Models" hint="In all copies together">
        <Stepper
          label="Models"
          value={models}
          min={quantity}
          max={INPUT_LIMITS.models}
          onChange={(next) => resize({ quantity, models: next })}
          testID="stepper-models"
        />
      </Field>
    </FieldRow>
  );
}

import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import LiveField from '@/components/ui/form/live-field';
import LockedFeature from '@/components/ui/locked-feature';
import { useSave } from '@/hooks/use-save';
import { useFeature } from '@/hooks/use-workspace';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { optionalTextField } from '@/lib/forms/optional-text-field';
import { editUnit } from '@/repositories/units';

/** After a downgrade a nickname stays, and can still be taken off. */
export default function CustomNameField({ unit: { id, name, customName } }: { unit: OwnedUnit }): ReactNode {
  const save = useSave();
  const isUnlocked = useFeature('nicknames');

  function remove(): void {
    void save((workspace) => editUnit(workspace, id, { customName: null }), {
      done: 'Custom name removed',
      undo: true,
    });
  }

  return (
    <>
      <LockedFeature compact feature="nicknames">
        <LiveField
          label="Custom name"
          placeholder={name}
          autoCapitalize="words"
          value={customName ?? ''}
          schema={optionalTextField}
          onSave={(typed) => save((workspace) => editUnit(workspace, id, { customName: typed }))}
          testID="field-custom-name"
        />
      </LockedFeature>
      {!isUnlocked && customName !== null && (
        <Button kind="outlined" label="Remove custom name" onPress={remove} />
      )}
    </>
  );
}

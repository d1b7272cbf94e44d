import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import LiveField from '@/components/ui/form/live-field';
import LockedFeature from '@/components/ui/locked-feature';
import { useEdit } from '@/hooks/use-edit';
import { useFeature } from '@/hooks/use-workspace';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { optionalTextField } from '@/lib/forms/optional-text-field';

/** After a downgrade a nickname stays, and can still be taken off. */
export default function CustomNameField({ unit: { id, name, customName } }: { unit: OwnedUnit }): ReactNode {
  const edit = useEdit('ownedUnit', id);
  const isUnlocked = useFeature('nicknames');

  return (
    <>
      <LockedFeature compact feature="nicknames">
        <LiveField
          label="Custom name"
          placeholder={name}
          autoCapitalize="words"
          value={customName ?? ''}
          schema={optionalTextField}
          onSave={(typed) => edit({ customName: typed })}
          testID="field-custom-name"
        />
      </LockedFeature>
      {!isUnlocked && customName !== null && (
        <Button
          kind="outlined"
          label="Remove custom name"
          onPress={() => edit({ customName: null }, 'Custom name removed')}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { unitLink } from '@/components/collection/links';
import Button from '@/components/ui/button';
import type { CardPosition } from '@/components/ui/card-styles';
import ControlRow from '@/components/ui/control-row';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { Conversion } from '@/lib/armies/conversions';
import { counted, joinFacts } from '@/lib/text/counted';
import { linkUnit } from '@/repositories/units';

/** Offers the switch only when the whole row is spare, since a unit has one build. */
export default function ConversionRow({
  conversion: { kit, into, models },
  position,
}: {
  conversion: Conversion;
  position: CardPosition | undefined;
}): ReactNode {
  const save = useSave();
  const rival = useRecords('army').find(({ lines }) =>
    lines.some(({ catalogUnitId }) => catalogUnitId === kit.catalogUnitId),
  );

  function switchBuild(): void {
    void save((workspace) => linkUnit(workspace, kit.id, into), {
      done: `${kit.name} switched to ${into.name}`,
      undo: true,
    });
  }

  return (
    <ControlRow
      title={into.name}
      facts={joinFacts(
        `From your ${kit.name}`,
        counted(models, 'unbuilt model'),
        rival && `Listed in ${rival.name}`,
      )}
      trailing={
        models === kit.models && (
          <Button
            kind="text"
            label="Switch"
            accessibleName={`Switch ${kit.name} to ${into.name}`}
            onPress={switchBuild}
          />
        )
      }
      chevron={models < kit.models}
      onPress={() => router.push(unitLink(kit.id))}
      position={position}
      testID={`row-conversion-${kit.id}`}
    />
  );
}

import type { ReactNode } from 'react';

import { MOST_ROLE_TARGET } from '@contract/records/collection.schema';

import ControlRow from '@/components/ui/control-row';
import Dialog from '@/components/ui/dialog';
import Icon from '@/components/ui/icon';
import RowGroup from '@/components/ui/row-group';
import Stepper from '@/components/ui/stepper';
import Text from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/labels';
import { useLargeText } from '@/hooks/use-layout';
import { useSave } from '@/hooks/use-save';
import type { RoleCounter } from '@/lib/collection/role-counters';
import { formatCount } from '@/lib/text/counted';
import { setRoleTarget } from '@/repositories/units';
import { roleGlyph } from '@/theme/glyphs';

export default function RoleTargetsDialog({
  factionId,
  counters,
  onClose,
}: {
  factionId: string;
  counters: readonly RoleCounter[];
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const hasRoomForGlyph = !useLargeText();
  return (
    <Dialog title="Role targets" dismissLabel="Done" onClose={onClose} testID="dialog-role-targets">
      <Text tone="muted">How many units you aim to own in each role. Zero is no target.</Text>
      <RowGroup bleed>
        {counters.map(({ role, owned, target }) => (
          <ControlRow
            key={role}
            title={ROLE_LABELS[role]}
            facts={`You own ${formatCount(owned)}`}
            leading={hasRoomForGlyph && <Icon name={roleGlyph(role)} />}
            trailing={
              <Stepper
                label={`${ROLE_LABELS[role]} target`}
                value={target}
                max={MOST_ROLE_TARGET}
                onChange={(next) => save((workspace) => setRoleTarget(workspace, factionId, role, next))}
                testID={`stepper-target-${role}`}
              />
            }
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}

import { type ReactNode, useState } from 'react';

import type { Status } from '@contract/vocabulary';

import Chip from '@/components/ui/chip';
import { useChipStyles } from '@/components/ui/chip-styles';
import FilterChip from '@/components/ui/filter-chip';
import OptionDialog from '@/components/ui/option-dialog';
import StageMark from '@/components/ui/stage-mark';
import { STATUS_LABELS } from '@/constants/labels';
import { useLegacyToggle } from '@/hooks/use-legacy-toggle';
import { factionName } from '@/lib/catalogue/factions';
import { Box } from '@/platform/elements/box';

import { STATUS_OPTIONS } from './status-options';

/** What Add is showing, and the status that one tap adds as. */
export default function AddChips({
  factionId,
  status,
  onAllFactions,
  onStatus,
}: {
  factionId: string | null;
  status: Status;
  onAllFactions: () => void;
  onStatus: (status: Status) => void;
}): ReactNode {
  const chip = useChipStyles();
  const [showLegacy, setShowLegacy] = useLegacyToggle();
  const [choosing, setChoosing] = useState(false);
  return (
    <Box style={chip.group}>
      {factionId ? (
        <FilterChip label={factionName(factionId)} onRemove={onAllFactions} testID="chip-faction" />
      ) : null}
      <Chip
        label={`Add as ${STATUS_LABELS[status]}`}
        leading={<StageMark status={status} />}
        onPress={() => setChoosing(true)}
        testID="chip-add-as"
      />
      <Chip
        label="Legacy"
        checked={showLegacy}
        onPress={() => setShowLegacy(!showLegacy)}
        testID="chip-legacy"
      />
      {choosing && (
        <OptionDialog
          title="Add as"
          options={STATUS_OPTIONS}
          value={status}
          onChoose={onStatus}
          onClose={() => setChoosing(false)}
        />
      )}
    </Box>
  );
}

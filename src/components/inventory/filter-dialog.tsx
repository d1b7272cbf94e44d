import { type ReactNode, useState } from 'react';

import { STATUSES, TAGS } from '@contract/vocabulary';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog';
import { optionsOf } from '@/components/ui/option';
import RowGroup from '@/components/ui/row-group';
import Select from '@/components/ui/select';
import SwitchRow from '@/components/ui/switch-row';
import ToggleChips from '@/components/ui/toggle-chips';
import { STATUS_LABELS, SYSTEM_LABELS, TAG_LABELS } from '@/constants/labels';
import { useRecords } from '@/hooks/use-records';
import { factionName } from '@/lib/catalogue/factions';
import { byFaction } from '@/lib/collection/grouping';
import { locationsInUse } from '@/lib/collection/locations';
import { keysInForce, type UnitFilter } from '@/lib/collection/unit-filter';
import { counted } from '@/lib/text/counted';

/** Each choice applies at once, and the button counts what is left. */
export default function FilterDialog({
  filter,
  results,
  onChange,
  onClose,
}: {
  filter: UnitFilter;
  results: number;
  onChange: (filter: UnitFilter) => void;
  onClose: () => void;
}): ReactNode {
  const units = useRecords('ownedUnit');
  const [atOpening] = useState(filter);
  const set = (part: UnitFilter): void => onChange({ ...filter, ...part });
  const factions = byFaction(units).map(({ factionId, units: [{ system }] }) => ({
    value: factionId,
    label: factionName(factionId),
    facts: SYSTEM_LABELS[system],
  }));

  function cancel(): void {
    onChange(atOpening);
    onClose();
  }

  return (
    <Dialog
      title="Filter units"
      onClose={cancel}
      secondary={
        keysInForce(filter).length > 0 && <Button kind="text" label="Reset" onPress={() => onChange({})} />
      }
      action={{ label: `See ${counted(results, 'unit')}`, onPress: onClose }}
      testID="dialog-filter"
    >
      <Select
        label="Faction"
        placeholder="Any"
        options={factions}
        value={filter.faction}
        onChange={(faction) => set({ faction })}
        onClear={() => set({ faction: undefined })}
        testID="select-faction"
      />
      <ToggleChips
        label="Status"
        options={optionsOf(STATUSES, STATUS_LABELS)}
        values={filter.status ? [filter.status] : []}
        onChange={(chosen) => set({ status: chosen.at(-1) })}
        testID="chips-status"
      />
      <ToggleChips
        label="Tag"
        options={optionsOf(TAGS, TAG_LABELS)}
        values={filter.tag ? [filter.tag] : []}
        onChange={(chosen) => set({ tag: chosen.at(-1) })}
        testID="chips-tag"
      />
      <Select
        label="Location"
        placeholder="Anywhere"
        options={optionsOf(locationsInUse(units))}
        value={filter.location}
        onChange={(location) => set({ location })}
        onClear={() => set({ location: undefined })}
        testID="select-location"
      />
      <RowGroup bleed>
        <SwitchRow
          title="Only units that need repair"
          value={Boolean(filter.needsRepair)}
          onChange={(needsRepair) => set({ needsRepair })}
        />
      </RowGroup>
    </Dialog>
  );
}

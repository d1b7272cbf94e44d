import type { ReactNode } from 'react';

import PartGate from '@/components/ui/part-gate';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Select from '@/components/ui/select';
import SwitchRow from '@/components/ui/switch-row';
import { useEdit } from '@/hooks/use-edit';
import { cataloguePart } from '@/lib/catalogue/catalogue';
import type { OwnedUnit } from '@/lib/collection/shown-unit';

import { subFactionOptions } from '../unit-options';
import BuildRows from './build-rows';
import CustomNameField from './custom-name-field';

export default function DatasheetSection({ unit }: { unit: OwnedUnit }): ReactNode {
  const edit = useEdit('ownedUnit', unit.id);
  const subFactions = subFactionOptions(unit.factionId);
  return (
    <Section title="Datasheet" icon="file-document-outline" testID="section-datasheet">
      {(unit.catalogUnitId ?? unit.customName) !== null && <CustomNameField unit={unit} />}
      {subFactions.length > 0 && (
        <Select
          label="Sub-faction"
          placeholder="None"
          options={subFactions}
          value={unit.subFactionId}
          onChange={(subFactionId) => edit({ subFactionId })}
          onClear={() => edit({ subFactionId: null })}
          testID="select-sub-faction"
        />
      )}
      <RowGroup bleed>
        <PartGate part={cataloguePart}>
          {(catalogue) => <BuildRows unit={unit} catalogue={catalogue} />}
        </PartGate>
        <SwitchRow
          title="Legacy unit"
          facts="Retired from the game. Settings can leave these out of Stats."
          value={unit.legacy}
          onChange={(legacy) => edit({ legacy })}
          testID="switch-legacy"
        />
      </RowGroup>
    </Section>
  );
}

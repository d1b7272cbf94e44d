import { type ReactNode, useState } from 'react';

import CatalogueUnitPicker from '@/components/catalogue/catalogue-unit-picker';
import Chip from '@/components/ui/chip';
import Cluster from '@/components/ui/cluster';
import Field from '@/components/ui/field';
import RowGroup from '@/components/ui/row-group';
import type { CatalogBox, CatalogUnit } from '@/data/types';
import { type EditedLine, isInHalf } from '@/lib/catalogue/add-forms';
import type { Catalogue } from '@/lib/catalogue/catalogue';

import BoxLineRow from './box-line-row';

/** What a box holds, which unlocks for correcting. */
export default function BoxLines({
  box,
  catalogue,
  lines,
  half,
  error,
  onChange,
}: {
  box: CatalogBox;
  catalogue: Catalogue;
  lines: EditedLine[];
  half: string;
  error?: string;
  onChange: (lines: EditedLine[]) => void;
}): ReactNode {
  const [editing, setEditing] = useState(false);
  const [picking, setPicking] = useState(false);

  function append({ id, minModels }: CatalogUnit): void {
    onChange([...lines, { unitId: id, builds: [id], models: minModels, half: null }]);
  }

  function renderLine(line: EditedLine, index: number): ReactNode {
    const unit = catalogue.unit(line.unitId);
    if (!unit || !isInHalf(line, half)) return null;
    return (
      <BoxLineRow
        key={index}
        unit={unit}
        builds={line.builds.flatMap((id) => catalogue.unit(id) ?? [])}
        models={line.models}
        editing={editing}
        onChange={(patch) => onChange(lines.map((other) => (other === line ? { ...line, ...patch } : other)))}
      />
    );
  }

  return (
    <Field error={error}>
      <RowGroup bleed>{lines.map(renderLine)}</RowGroup>
      <Cluster>
        {editing ? (
          <Chip
            icon="plus"
            label="Add a missing unit"
            onPress={() => setPicking(true)}
            testID="button-missing-unit"
          />
        ) : (
          <Chip
            icon="pencil-outline"
            label="Correct contents"
            onPress={() => setEditing(true)}
            testID="button-correct-contents"
          />
        )}
      </Cluster>
      {picking && (
        <CatalogueUnitPicker
          title="Add a missing unit"
          system={box.system}
          factionId={catalogue.unit(box.lines[0].unitId)?.factionId}
          onPick={append}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
